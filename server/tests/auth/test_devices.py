import pytest


@pytest.fixture
async def tablet(sara, sign_in):
    return await sign_in(sara.user)


async def list_devices(client):
    return {item["id"]: item["isCurrent"] for item in (await client.get("/auth/devices")).json()["items"]}


async def test_list_marks_the_current_device(sara, tablet, omar):
    assert await list_devices(sara) == {str(sara.login_id): True, str(tablet.login_id): False}


async def test_remote_sign_out_closes_the_socket(sara, tablet):
    socket = await tablet.connect()

    await sara.delete(f"/auth/devices/{tablet.login_id}")

    assert (await socket.receive("login.ended"))["code"] == "login_revoked"


async def test_signing_out_the_others_keeps_this_device(sara, tablet):
    await sara.delete("/auth/devices")

    assert await list_devices(sara) == {str(sara.login_id): True}


async def test_device_of_another_user_is_not_found(sara, omar):
    assert (await sara.delete(f"/auth/devices/{omar.login_id}")).status_code == 404
