"""The pages that an operator publishes at PRIVACY_URL and TERMS_URL."""

from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

router = APIRouter()

TITLES = {"privacy": "Privacy policy", "terms": "Terms of use"}
PAGE_TEMPLATE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{title} · Reva</title>
<body style="font: 16px/1.5 sans-serif; max-width: 36em; margin: auto; padding: 20px">
<h1 style="color: #016630">{title}</h1>
<p>This page belongs to the development server. In production the app opens the address in the
server’s <code>{setting_name}</code> setting.</p>
</html>"""


@router.get("/legal/{document}")
async def get_legal_page(document: Literal["privacy", "terms"]) -> HTMLResponse:
    setting_name = f"{document.upper()}_URL"
    return HTMLResponse(PAGE_TEMPLATE.format(title=TITLES[document], setting_name=setting_name))
