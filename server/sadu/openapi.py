"""Prints the OpenAPI document, with the socket frames and error codes among its schemas."""

import json
from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from sadu.core.errors import list_error_codes
from sadu.core.schemas import ErrorBody, Schema
from sadu.domains import EVENTS, FRAME_ROUTES, ROUTERS
from sadu.realtime.frames import AuthFrame

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_union_schemas(name: str, models: Sequence[type[Schema]], mode: JsonSchemaMode) -> dict[str, Any]:
    references, document = models_json_schema(
        [(model, mode) for model in models], ref_template=REFERENCE_TEMPLATE
    )
    return {**document["$defs"], name: {"oneOf": list(references.values())}}


def build_openapi() -> dict[str, Any]:
    error_response = {"model": ErrorBody, "description": "A refusal; `code` is an ErrorCode"}
    app = FastAPI(
        title="Sadu",
        version="1.0.0",
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": error_response, "5XX": error_response},
    )
    for router in ROUTERS:
        app.include_router(router)
    document = app.openapi()
    frames: list[type[Schema]] = [AuthFrame, *(route.schema for route in FRAME_ROUTES)]
    document["components"]["schemas"] = {
        **build_union_schemas("ClientFrame", frames, "validation"),
        **build_union_schemas("ServerEvent", EVENTS, "serialization"),
        **document["components"]["schemas"],
        "ErrorCode": {"type": "string", "enum": list_error_codes()},
    }
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi(), indent=2, ensure_ascii=False, sort_keys=True))
