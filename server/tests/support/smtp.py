import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from tests.support.processes import find_free_port


class SmtpServer:
    """An SMTP listener on loopback, which can stop and start again on the same port."""

    def __init__(self):
        self.port = find_free_port()
        self.settings = {"smtp_host": "127.0.0.1", "smtp_port": self.port, "smtp_starttls": False}
        self.listener = None
        self.messages = []
        self.reply = "250 OK"

    async def start(self):
        loop = asyncio.get_running_loop()
        self.listener = await loop.create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.port
        )

    def stop(self):
        if self.listener:
            self.listener.close()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply
