import uuid

from sadu.activity.content import ActivityContent
from sadu.activity.service import add_activity_items


class SampleNotification(ActivityContent):
    kind = "test.notification"
    ref_type = "document"

    name: str = "Budget"

    def render_title(self, language):
        return f"{language} title {self.name}"

    def render_body(self, language):
        return f"{language} body"


class SampleAction(SampleNotification):
    kind = "test.action"
    type = "action"
    channel = "approvals"


async def add_item(client, content):
    """Add an Activity item for the user of `client`, and return its `ref_id`."""
    ref_id = uuid.uuid4()
    async with client.runtime.begin() as transaction:
        await add_activity_items(transaction, [client.user.id], content, ref_id)
    return ref_id


async def list_items(client, item_type="notification", **options):
    return (await client.get("/activity", params={"type": item_type}, **options)).json()["items"]
