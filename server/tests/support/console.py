import html
import io
import re

import httpx
from openpyxl import load_workbook

from sadu.admin.context import SESSION_COOKIE
from sadu.admin.sessions import build_csrf_token, start_session


class ConsoleClient(httpx.AsyncClient):
    """A browser that reads the console in English."""

    def __init__(self, runtime, server_url):
        super().__init__(
            base_url=f"{server_url}/admin",
            headers={"Accept-Language": "en"},
            follow_redirects=True,
            verify=False,
            timeout=60,
        )
        self.runtime = runtime

    async def start_session(self, user):
        async with self.runtime.begin() as transaction:
            session_token = await start_session(transaction, user, "127.0.0.1")
        self.cookies.set(SESSION_COOKIE, session_token, domain="127.0.0.1", path="/admin")

    async def submit(self, path, files=None, **fields):
        if SESSION_COOKIE not in self.cookies:
            await self.get("/sign-in")
        csrf_token = build_csrf_token(self.runtime, self.cookies[SESSION_COOKIE])
        return await self.post(path, data={"csrf_token": csrf_token, **fields}, files=files)

    async def read_page(self, path, **parameters):
        return get_text((await self.get(path, params=parameters or None)).raise_for_status())


def get_text(response):
    """The visible text of the page's main element."""
    markup = response.text.partition("<main")[2].partition("</main>")[0]
    text = re.sub(r"<[^>]*>", " ", re.sub("[\u2068\u2069]", "", markup))
    return " ".join(html.unescape(text).split())


def get_path(response):
    return response.url.path.removeprefix("/admin")


def get_field_value(response, name):
    return html.unescape(re.search(rf'name="{name}"[^>]*value="([^"]*)"', response.text).group(1))


def read_sheet(response):
    return load_workbook(io.BytesIO(response.raise_for_status().content)).active
