"""A level is a number such as 3.6 in the API, and integer tenths everywhere else."""

from typing import Annotated

from pydantic import Field

Level = Annotated[float, Field(ge=1, le=7)]


def convert_to_tenths(level: float) -> int:
    return round(level * 10)


def convert_to_level(level_tenths: int) -> float:
    return level_tenths / 10
