from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from reva.app_links.previews import UNAVAILABLE_PREVIEW, LinkPreview
from reva.core.localization import Language, LocalizedText
from reva.core.settings import APP_SCHEME, Settings

TEMPLATES = Environment(loader=PackageLoader("reva", "app_links"), autoescape=True)
TEXTS = {
    "app_name": LocalizedText("Reva", "רבע"),
    "tagline": LocalizedText(
        "Book the court. Pay only your share.", "מזמינים מגרש. משלמים רק את החלק שלכם."
    ),
    "open_app": LocalizedText("Open in Reva", "פתיחה ברבע"),
    "install_hint": LocalizedText(
        "New to Reva? Install the app, then open this link again.",
        "עוד אין לך רבע? מתקינים את האפליקציה ופותחים שוב את הקישור.",
    ),
}
# Older Android versions call Hebrew "iw".
HEBREW_LANGUAGE_TAGS = ("he", "iw")
# The address can hold an invitation token, so it stays out of caches and Referer headers.
RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; img-src *; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def select_language(request: Request) -> Language:
    """Follow `?lang=`, then the browser's first language. A crawler with neither gets Hebrew."""
    language_tag = request.query_params.get("lang") or request.headers.get("accept-language", "he")
    is_hebrew = language_tag.lower().startswith(HEBREW_LANGUAGE_TAGS)
    return Language.HEBREW if is_hebrew else Language.ENGLISH


def render_landing_page(
    request: Request, settings: Settings, preview: LinkPreview | None
) -> HTMLResponse:
    """A `preview` of None gives the 404 page, which opens the app at Home."""
    language = select_language(request)
    content = preview or UNAVAILABLE_PREVIEW
    path = request.url.path if preview else "/"
    html = TEMPLATES.get_template("landing_page.html").render(
        language=language,
        text={key: text.get_text(language) for key, text in TEXTS.items()},
        title=content.title.get_text(language),
        details=[detail.get_text(language) for detail in content.details],
        highlight=content.highlight and content.highlight.get_text(language),
        photo_url=content.photo_url,
        page_url=f"{settings.public_url}{path}",
        app_url=f"{APP_SCHEME}://{path.removeprefix('/')}",
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )
    return HTMLResponse(html, 200 if preview else 404, RESPONSE_HEADERS)
