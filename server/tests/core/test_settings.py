import pytest

from reva.core.settings import Settings, load_settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "PAYMENT_GATEWAY_URL"])
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(Settings)
