import unicodedata
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT_AGOROT = 10_000_000
MAX_NAME_LENGTH = 40
ZERO_WIDTH_JOINER = "\u200d"


class Schema(BaseModel):
    """The base of every JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """A request body. An unknown field is an error, so that a misspelt one is never ignored."""

    model_config = ConfigDict(extra="forbid", allow_inf_nan=False, from_attributes=False)


def normalize_name(value: str) -> str:
    """Collapse white space, and drop control characters and direction marks."""
    visible_text = "".join(
        character
        for character in " ".join(value.split())
        if character == ZERO_WIDTH_JOINER or unicodedata.category(character) not in ("Cc", "Cf")
    ).strip(f" {ZERO_WIDTH_JOINER}")
    if not visible_text:
        raise ValueError("must contain a visible character")
    return visible_text


Agorot = Annotated[int, Field(ge=0, le=MAX_AMOUNT_AGOROT)]
LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)
]
# PostgreSQL cannot store the NUL character.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
