from dev.sample.chat import load_chat
from dev.sample.context import Sample
from dev.sample.staff import load_staff
from dev.stand_ins import AdjustableClock
from tests.support.chat import list_items


async def test_sample_leaves_sara_an_unread_mention(runtime, organization, sign_in):
    runtime.clock = AdjustableClock()
    sample = Sample(runtime, runtime.clock, runtime.clock.now(), organization)
    await load_staff(sample, "-copy1")

    await load_chat(sample)

    group, *_ = await list_items(await sign_in(sample.users["sara"]), "/conversations")
    assert (group["title"], group["unreadCount"], group["hasUnreadMention"]) == ("Mobile Banking", 4, True)
