import json
from pathlib import Path

from reva.openapi import build_openapi_document
from reva.routers import ROUTERS

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_openapi_document(ROUTERS), indent=2) + "\n")
