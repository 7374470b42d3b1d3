from datetime import timedelta
from typing import Literal
from urllib.parse import urlsplit, urlunsplit

from fastapi import APIRouter, Response
from pydantic import BaseModel

from sadu.admin.context import CONSOLE_PATH, LANGUAGE_COOKIE, THEME_COOKIE, AnonymousContext
from sadu.core.schemas import Language

COOKIE_LIFETIME_SECONDS = int(timedelta(days=365).total_seconds())

router = APIRouter()


class PreferencesForm(BaseModel):
    language: Language | None = None
    theme: Literal["system", "light", "dark"] | None = None
    return_path: str = "/"


@router.post("/preferences")
async def save_preferences(context: AnonymousContext) -> Response:
    form = context.parse_form(PreferencesForm)
    url = urlsplit(form.return_path)
    path = "/" + url.path.removeprefix(CONSOLE_PATH).lstrip("/")
    response = context.redirect(urlunsplit(("", "", path, url.query, "")))
    for name, value in ((LANGUAGE_COOKIE, form.language), (THEME_COOKIE, form.theme)):
        if value:
            context.set_cookie(response, name, value, COOKIE_LIFETIME_SECONDS)
    return response
