from typing import Annotated
from zoneinfo import available_timezones

from babel.dates import get_day_names
from fastapi import APIRouter, Response
from pydantic import BaseModel, Field, field_validator

from sadu.admin.context import CurrentContext
from sadu.admin.forms import apply_changes
from sadu.admin.translation import Message
from sadu.audit.service import record_audit_entry
from sadu.core.schemas import Title
from sadu.users.cities import CITIES

# Other names are aliases or fixed offsets, which the app's date formatting may not know.
REGIONS = ("Africa/", "America/", "Asia/", "Atlantic/", "Australia/", "Europe/", "Indian/", "Pacific/", "UTC")
TIME_ZONES = sorted(name for name in available_timezones() if name.startswith(REGIONS))

router = APIRouter(prefix="/settings")


class OrganizationForm(BaseModel):
    name: Title
    time_zone: str
    week_start: Annotated[int, Field(ge=0, le=6)]
    city: str
    requires_one_time_code: bool = False

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in TIME_ZONES:
            raise ValueError("not an IANA time zone")
        return time_zone

    @field_validator("city")
    @classmethod
    def check_city(cls, city: str) -> str:
        if city not in CITIES:
            raise ValueError("not a key of CITIES")
        return city


@router.get("")
async def show_settings(context: CurrentContext) -> Response:
    cities = [
        (city.key, city.arabic_name if context.language == "ar" else city.english_name)
        for city in CITIES.values()
    ]
    # Babel counts days from Monday, and `week_start` from Sunday.
    day_names = get_day_names(locale=context.language)
    weekdays = [(index, day_names[(index - 1) % 7]) for index in range(7)]
    time_zones = [(name, name) for name in TIME_ZONES]
    return context.render("settings.html", time_zones=time_zones, weekdays=weekdays, cities=cities)


@router.post("")
async def save_settings(context: CurrentContext) -> Response:
    transaction, organization = context.transaction, context.organization
    async with context.capture_refusal(transaction):
        if changes := apply_changes(organization, context.parse_form(OrganizationForm)):
            record_audit_entry(
                transaction, context.administrator, "organization.update", organization.name, **changes
            )
            transaction.publish_change([organization.id], "account")
            transaction.publish_change([organization.id], "timesheets")
        return context.redirect("/settings", Message("Changes saved."))
    return await show_settings(context)
