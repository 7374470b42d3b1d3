"""No input causes a server error or a response outside the OpenAPI file."""

import asyncio
import json
import os

import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis.specs.openapi.checks import response_schema_conformance

from sadu.openapi import build_openapi
from tests.support.chat import get_socket
from tests.support.operations import FRAMES, ROUTES

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "4"))
PLACEHOLDER = "<bad value>"
# JSON text, because no encoder writes some of these.
BAD_JSON_VALUES = [
    '"a\\u0000b"',
    '"\\ud800"',
    '"0001-01-01T00:00:00+14:00"',
    '"9999-12-31"',
    "9" * 30,
    "-1e999",
    "null",
    "[" * 5000 + "]" * 5000,
]
BAD_URL_VALUES = ["a%00b", "%ED%A0%80", "9" * 30, "-1", "9999-12-31", "WyJcdTAwMDAiLDFd"]


def list_bad_bodies(body):
    """`body` with one field at a time replaced by each bad value."""
    return [
        json.dumps(body | {name: PLACEHOLDER}).replace(json.dumps(PLACEHOLDER), value)
        for name in body
        for value in BAD_JSON_VALUES
    ]


async def test_bad_json_values_cause_no_server_error(private_rows, sara):
    failures = []
    for route in (route for route in ROUTES if route.body):
        request = route.build_request(private_rows)
        for content in list_bad_bodies(request.pop("json")):
            response = await sara.request(
                **request, content=content, headers={"Content-Type": "application/json"}
            )
            if response.is_server_error:
                failures.append((route.name, content[:300]))
    assert failures == []


async def test_bad_url_values_cause_no_server_error(private_rows, sara):
    failures, paths = [], build_openapi()["paths"]
    for route in (route for route in ROUTES if route.name.startswith("GET")):
        path = route.name.removeprefix("GET ")
        valid_query = "&".join(f"{name}={value}" for name, value in route.query.items())
        for parameter in paths[path]["get"].get("parameters", []):
            for value in BAD_URL_VALUES:
                url = f"{path.format(**private_rows | {parameter['name']: value})}?{valid_query}"
                if (await sara.get(f"{url}&{parameter['name']}={value}")).is_server_error:
                    failures.append((path, parameter["name"], value))
    assert failures == []


async def test_bad_frames_cause_no_server_error_and_keep_the_socket(private_rows, sara):
    socket = await get_socket(sara)
    for frame in FRAMES:
        for text in list_bad_bodies({"type": frame.name, **frame.build_body(private_rows)}):
            await socket.connection.send(text)
    assert (await socket.request("ping"))["type"] == "ack"
    assert [event for event in socket.events if event.get("code") == "internal_error"] == []


def check_generated_requests(operation, rows, server_url, access_token):
    @given(operation.as_strategy())
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def check_case(case):
        # Random ids would all end at the first lookup.
        case.path_parameters = {
            name: rows[name] if name.endswith("_id") else value
            for name, value in case.path_parameters.items()
        }
        case.call_and_validate(
            base_url=server_url,
            headers={"Authorization": f"Bearer {access_token}"},
            checks=[schemathesis.checks.not_a_server_error, response_schema_conformance],
            timeout=60,
        )

    check_case()


async def test_generated_requests_get_responses_within_the_schema(private_rows, sara, server_url):
    schema = schemathesis.openapi.from_dict(build_openapi())
    access_token = await sara.get_access_token()
    for route in ROUTES:
        method, path = route.name.split()
        await asyncio.to_thread(
            check_generated_requests, schema[path][method], private_rows, server_url, access_token
        )
