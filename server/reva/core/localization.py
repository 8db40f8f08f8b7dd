from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from reva.core.clock import ISRAEL_TIME_ZONE

HEBREW_WEEKDAYS_FROM_MONDAY = ("יום ב׳", "יום ג׳", "יום ד׳", "יום ה׳", "יום ו׳", "שבת", "יום א׳")


class Language(StrEnum):
    ENGLISH = "en"
    HEBREW = "he"


@dataclass(frozen=True)
class LocalizedText:
    en: str
    he: str

    def get_text(self, language: Language) -> str:
        return self.he if language == Language.HEBREW else self.en

    def fill_placeholders(self, values: Mapping[str, "LocalizedText | str"]) -> "LocalizedText":
        """Replace each {name}. Braces inside a value stay text."""
        texts = {
            name: LocalizedText(value, value) if isinstance(value, str) else value
            for name, value in values.items()
        }
        return LocalizedText(
            en=self.en.format_map({name: text.en for name, text in texts.items()}),
            he=self.he.format_map({name: text.he for name, text in texts.items()}),
        )


def isolate_ltr(text: str) -> str:
    """Keep a score, range, phone number or amount left to right inside Hebrew text."""
    return f"\u2066{text}\u2069"


def isolate_name(name: str) -> str:
    """Stop a name in either script from reordering the text around it."""
    return f"\u2068{name}\u2069"


def format_amount(amount_agorot: int) -> str:
    shekels, agorot = divmod(amount_agorot, 100)
    return isolate_ltr(f"₪{shekels:,}.{agorot:02}")


def format_date_time(instant: datetime) -> LocalizedText:
    local = instant.astimezone(ISRAEL_TIME_ZONE)
    hebrew_weekday = HEBREW_WEEKDAYS_FROM_MONDAY[local.weekday()]
    return LocalizedText(
        en=f"{local:%a} {local.day} {local:%b, %H:%M}",
        he=f"{hebrew_weekday} {local.day}.{local.month} בשעה {local:%H:%M}",
    )
