from datetime import timedelta
from typing import Literal
from urllib.parse import urlsplit, urlunsplit

from fastapi import APIRouter, Response
from pydantic import BaseModel

from sadu.admin.context import CONSOLE_PATH, LANGUAGE_COOKIE, THEME_COOKIE, AnonymousVisit
from sadu.core.schemas import Language

COOKIE_LIFETIME_SECONDS = int(timedelta(days=365).total_seconds())

router = APIRouter()


class PreferencesForm(BaseModel):
    language: Language | None = None
    theme: Literal["system", "light", "dark"] | None = None
    return_path: str = "/"


@router.post("/preferences")
async def save_preferences(visit: AnonymousVisit) -> Response:
    form = visit.parse_form(PreferencesForm)
    url = urlsplit(form.return_path)
    path = "/" + url.path.removeprefix(CONSOLE_PATH).lstrip("/")
    response = visit.redirect(urlunsplit(("", "", path, url.query, "")))
    for name, value in ((LANGUAGE_COOKIE, form.language), (THEME_COOKIE, form.theme)):
        if value:
            visit.set_cookie(response, name, value, COOKIE_LIFETIME_SECONDS)
    return response
