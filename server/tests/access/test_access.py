"""Tries every route and socket frame as each kind of user who has no access."""

import json

import pytest

from sadu.auth.logins import disable_user
from sadu.openapi import build_openapi
from tests.support.chat import request_frame
from tests.support.clients import open_websocket
from tests.support.operations import FRAMES, MARKER, ROUTES

REFUSAL_CODES = {"not_found", "forbidden", "not_in_room"}
PROTECTED_ROUTES = [route for route in ROUTES if route.scope != "public"]
# For each user without access: the scopes that must refuse them.
REFUSING_SCOPES = {
    "non-member": {"private", "administrator"},
    "administrator": {"private"},
    "other organization": {"private", "administrator", "organization"},
}


@pytest.fixture(params=REFUSING_SCOPES)
def role(request):
    return request.param


@pytest.fixture
async def unauthorized_client(role, omar, administrator, create_organization, create_user, sign_in):
    if role == "other organization":
        return await sign_in(
            await create_user(organization=await create_organization(), is_administrator=True)
        )
    return omar if role == "non-member" else administrator


def get_error_code(response):
    return response.json()["code"] if response.is_error else None


async def call_routes(client, routes, rows):
    return {route.name: await client.request(**route.build_request(rows)) for route in routes}


async def send_frames(client, frames, rows):
    return {frame.name: await request_frame(client, frame.name, **frame.build_body(rows)) for frame in frames}


async def read_private_state(client, rows):
    routes = [route for route in ROUTES if route.scope == "private" and route.name.startswith("GET")]
    routes += [route for route in ROUTES if route.name in ("GET /time-conflicts", "GET /meeting-rooms")]
    return {name: response.content for name, response in (await call_routes(client, routes, rows)).items()}


def test_every_route_has_an_entry():
    paths = build_openapi()["paths"]
    expected_names = [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]
    assert sorted(route.name for route in ROUTES) == sorted(expected_names)


def test_every_frame_has_an_entry():
    schemas = build_openapi()["components"]["schemas"]
    frame_schemas = [schemas[option["$ref"].rpartition("/")[2]] for option in schemas["ClientFrame"]["oneOf"]]
    expected_names = {schema["properties"]["type"]["const"] for schema in frame_schemas} - {"auth"}
    assert {frame.name for frame in FRAMES} == expected_names


async def test_each_entrys_request_is_valid_for_a_user_with_access(private_rows, sara, administrator):
    """Without this control, a wrong id or body would pass the refusal tests."""
    codes = {}
    for route in PROTECTED_ROUTES:
        if route.scope != "administrator":
            codes[route.name] = get_error_code(await sara.request(**route.build_request(private_rows)))
    assert {name: code for name, code in codes.items() if code in {*REFUSAL_CODES, "invalid_request"}} == {}


async def test_each_administrator_entrys_request_succeeds_for_an_administrator(private_rows, administrator):
    responses = await call_routes(
        administrator, [route for route in ROUTES if route.scope == "administrator"], private_rows
    )
    assert {response.status_code for response in responses.values()} == {204}


async def test_each_entrys_frame_is_valid_for_a_user_with_access(private_rows, sara):
    replies = await send_frames(sara, FRAMES, private_rows)
    assert [
        name for name, reply in replies.items() if reply.get("code") in {*REFUSAL_CODES, "invalid_request"}
    ] == []


async def test_anonymous_request_is_refused(private_rows, anonymous):
    responses = await call_routes(anonymous, PROTECTED_ROUTES, private_rows)
    assert [name for name, response in responses.items() if get_error_code(response) != "invalid_token"] == []


async def test_disabled_owner_is_refused(private_rows, sara, runtime):
    async with runtime.begin() as transaction:
        await disable_user(transaction, await transaction.session.merge(sara.user))
    responses = await call_routes(sara, PROTECTED_ROUTES, private_rows)
    assert [
        name for name, response in responses.items() if get_error_code(response) != "account_disabled"
    ] == []


async def test_owner_with_an_ended_login_is_refused(private_rows, sara):
    (await sara.post("/auth/logout")).raise_for_status()
    responses = await call_routes(sara, PROTECTED_ROUTES, private_rows)
    assert [name for name, response in responses.items() if get_error_code(response) != "login_revoked"] == []


async def test_frame_before_authentication_closes_the_socket(private_rows, server_url):
    for frame in FRAMES:
        async with open_websocket(server_url) as socket:
            await socket.send(json.dumps({"type": frame.name, **frame.build_body(private_rows)}))
            assert [json.loads(event)["type"] async for event in socket] == ["error"], frame.name


async def test_disabled_user_cannot_open_a_socket(create_user, sign_in, server_url):
    client = await sign_in(await create_user(is_disabled=True))
    async with open_websocket(server_url) as socket:
        await socket.send(json.dumps({"type": "auth", "accessToken": await client.get_access_token()}))
        assert [json.loads(event)["code"] async for event in socket] == ["account_disabled"]


async def test_routes_refuse_a_user_without_access(private_rows, unauthorized_client, role):
    routes = [route for route in ROUTES if route.scope in REFUSING_SCOPES[role]]
    responses = await call_routes(unauthorized_client, routes, private_rows)
    assert [
        name for name, response in responses.items() if get_error_code(response) not in REFUSAL_CODES
    ] == []


async def test_frames_refuse_a_user_without_access(private_rows, unauthorized_client, role):
    replies = await send_frames(
        unauthorized_client, [frame for frame in FRAMES if frame.scope in REFUSING_SCOPES[role]], private_rows
    )
    assert [name for name, reply in replies.items() if reply.get("code") not in REFUSAL_CODES] == []


async def test_user_without_access_neither_sees_nor_changes_private_rows(
    private_rows, sara, unauthorized_client, role
):
    scopes = {"own", *REFUSING_SCOPES[role]}
    expected_state = await read_private_state(sara, private_rows)
    await send_frames(unauthorized_client, [frame for frame in FRAMES if frame.scope in scopes], private_rows)
    responses = await call_routes(
        unauthorized_client, [route for route in ROUTES if route.scope in scopes], private_rows
    )
    assert [name for name, response in responses.items() if MARKER in response.text] == []
    assert await read_private_state(sara, private_rows) == expected_state


async def test_availability_omits_another_organizations_users(private_rows, outsider):
    (response,) = (
        await call_routes(
            outsider, [route for route in ROUTES if route.name == "POST /availability"], private_rows
        )
    ).values()
    assert private_rows["user_id"] not in response.raise_for_status().text
