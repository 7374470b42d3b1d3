from sadu.app import create_app
from sadu.realtime.presence import find_online_user_ids
from tests.support.server import serve_app


async def subscribe_to_presence(client, *users):
    """Return the socket and the initial state."""
    socket = await client.connect()
    await socket.request("presence.subscribe", userIds=[user.id for user in users])
    return socket, await socket.receive("presence")


async def test_subscription_is_answered_with_the_current_state(sara, omar, noura):
    await omar.connect()

    _, event = await subscribe_to_presence(sara, omar, noura)

    assert (event["onlineUserIds"], event["offlineUserIds"]) == ([omar.id], [noura.id])


async def test_subscriber_sees_a_user_connect_and_disconnect(sara, omar):
    socket, _ = await subscribe_to_presence(sara, omar)

    await (await omar.connect()).connection.close()

    assert (await socket.receive("presence"))["onlineUserIds"] == [omar.id]
    assert (await socket.receive("presence"))["offlineUserIds"] == [omar.id]


async def test_socket_in_another_instance_keeps_a_user_online(sara, omar, settings, clock, mailer):
    async with serve_app(create_app(settings, clock, mailer)) as second_url:
        socket, _ = await subscribe_to_presence(sara, omar)
        await omar.connect(second_url)

        await (await omar.connect()).connection.close()

        events = [await socket.receive("presence") for _ in range(3)]
    assert [event["onlineUserIds"] for event in events] == [[omar.id]] * 3


async def test_another_organization_appears_offline(sara, outsider):
    await sara.connect()

    _, event = await subscribe_to_presence(outsider, sara)

    assert event["onlineUserIds"] == []


async def test_renewal_restores_what_redis_lost(sara, runtime, app):
    await sara.connect()
    await runtime.redis.delete(*await runtime.redis.keys(runtime.build_redis_key("presence*")))

    await app.state.hub.renew_connections()

    assert await find_online_user_ids(runtime, sara.user.organization_id, [sara.user.id]) == {sara.user.id}
