from pathlib import Path

import pytest

from reva.core.settings import Settings, load_settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "PAYMENT_GATEWAY_URL"])
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(Settings)


def test_every_setting_is_documented():
    manual = (Path(__file__).parents[3] / "docs" / "operations.md").read_text(encoding="utf-8")

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in manual] == []
