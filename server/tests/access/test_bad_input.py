"""No input causes a server error or a response outside the OpenAPI file."""

import asyncio
import json
import os
from urllib.parse import unquote_to_bytes, urlencode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis.specs.openapi.checks import response_schema_conformance

from sadu.attachments.schemas import AttachmentUpload
from sadu.core.pagination import encode_cursor
from sadu.documents.schemas import DocumentUpload
from sadu.openapi import build_openapi
from tests.support.chat import get_socket
from tests.support.operations import FRAMES, NEW_ID, ROUTES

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
BAD_CURSORS = [
    encode_cursor(sort_key) for sort_key in [("\0", NEW_ID), ("0001-01-01T00:00:00+14:00", NEW_ID), (10**30,)]
]
BAD_URL_VALUES = ["a%00b", "%ED%A0%80", "9" * 30, "-1", "9999-12-31", *BAD_CURSORS]
FORM_FIELD_NAMES = sorted(
    {field.alias for form in (AttachmentUpload, DocumentUpload) for field in form.model_fields.values()}
)


def list_variants(value):
    """`value` with one part at a time, at any depth, replaced by PLACEHOLDER."""
    variants = [PLACEHOLDER]
    if isinstance(value, dict):
        variants += [value | {name: variant} for name in value for variant in list_variants(value[name])]
    elif isinstance(value, list):
        variants += [[variant, *value[1:]] for variant in list_variants(value[0])]
    return variants


def list_bad_bodies(body):
    return [
        json.dumps(variant).replace(json.dumps(PLACEHOLDER), value)
        for variant in list_variants(body)
        for value in BAD_JSON_VALUES
    ]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(build_openapi())


def get_operation(schema, route):
    method, path = route.name.split()
    return schema[path][method]


def is_conforming(operation, response):
    # Schemathesis reads the request's body, which httpx streams if it is multipart.
    response.request.read()
    return not response.is_server_error and operation.is_valid_response(response)


async def test_bad_json_values_get_responses_within_the_schema(private_rows, sara, schema):
    failures = []
    for route in (route for route in ROUTES if route.body):
        request = route.build_request(private_rows)
        for content in list_bad_bodies(request.pop("json")):
            response = await sara.request(
                **request, content=content, headers={"Content-Type": "application/json"}
            )
            if not is_conforming(get_operation(schema, route), response):
                failures.append((route.name, content[:300]))
    assert failures == []


async def test_bad_url_values_get_responses_within_the_schema(private_rows, sara, schema):
    failures = []
    for route in ROUTES:
        operation, request = get_operation(schema, route), route.build_request(private_rows)
        valid_query = urlencode(request.pop("params"))
        for parameter in operation.definition.raw.get("parameters", []):
            for value in BAD_URL_VALUES:
                path = operation.path.format(**private_rows | {parameter["name"]: value})
                url = f"{path}?{valid_query}&{parameter['name']}={value}"
                if not is_conforming(operation, await sara.request(**request | {"url": url})):
                    failures.append((route.name, parameter["name"], value))
    assert failures == []


async def test_bad_form_values_get_responses_within_the_schema(private_rows, sara, schema):
    failures = []
    for route in (route for route in ROUTES if route.has_file):
        request = route.build_request(private_rows)
        for name in FORM_FIELD_NAMES:
            for value in map(unquote_to_bytes, BAD_URL_VALUES):
                if not is_conforming(
                    get_operation(schema, route), await sara.request(**request, data={name: value})
                ):
                    failures.append((route.name, name, value))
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


async def test_generated_requests_get_responses_within_the_schema(private_rows, sara, server_url, schema):
    access_token = await sara.get_access_token()
    for route in ROUTES:
        await asyncio.to_thread(
            check_generated_requests, get_operation(schema, route), private_rows, server_url, access_token
        )
