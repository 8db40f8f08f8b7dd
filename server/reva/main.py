"""The production entry point, which `reva serve` runs."""

import gc

from fastapi import FastAPI

from reva.app import create_app
from reva.core.clock import SystemClock
from reva.core.logging import configure_logging
from reva.core.settings import Settings, load_settings
from reva.integrations.http import create_http_client
from reva.integrations.services import create_services


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(Settings)
    app = create_app(settings, create_services(settings, SystemClock(), create_http_client()))
    # What exists now lives until the exit. Each full collection would pause requests to scan it.
    gc.collect()
    gc.freeze()
    return app
