from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

Language = Literal["ar", "en"]

# PostgreSQL's text type cannot hold NUL. The pattern check also refuses lone surrogates.
NO_NUL_PATTERN = r"^[^\x00]*$"


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Constraints for any user-supplied string: `Annotated[str, constrain_text(200)]`."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=NO_NUL_PATTERN
    )


Title = Annotated[str, constrain_text(200)]
SearchQuery = Annotated[str, constrain_text(200)]


class Schema(BaseModel):
    """Base of every request, response and socket frame: camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorBody(Schema):
    code: str
    message: str
