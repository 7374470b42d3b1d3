import json
from datetime import timedelta

from dev.sample.context import Sample
from dev.settings import PROJECT_DIRECTORY
from sadu.core.schemas import Language
from sadu.users.service import create_user, get_or_create_department

LOGINS = json.loads((PROJECT_DIRECTORY / "dev" / "logins.json").read_text())

STAFF: list[tuple[str, str, str, str, Language]] = [
    ("sara", "Sara Alharbi", "Product Engineer", "Technology", "en"),
    ("omar", "Omar Haddad", "Mobile Engineer", "Technology", "en"),
    ("noura", "نورة القحطاني", "محللة أعمال", "Technology", "ar"),
    ("layla", "Layla Mansour", "Engineering Lead", "Technology", "en"),
    ("fahad", "فهد العتيبي", "مدير المشتريات", "المشتريات", "ar"),
    ("khalid", "Khalid Alsubaie", "Infrastructure Lead", "Operations", "en"),
    ("reem", "ريم الدوسري", "محاسبة أولى", "المالية", "ar"),
    ("abdullah", "عبدالله الشهري", "مسؤول النظام", "Operations", "ar"),
    ("maha", "مها الغامدي", "أخصائية موارد بشرية", "الموارد البشرية", "ar"),
    ("yousef", "Yousef Alzahrani", "Network Engineer", "Operations", "en"),
    ("hessa", "حصة المطيري", "مصممة تجربة المستخدم", "Technology", "ar"),
    ("turki", "تركي الحربي", "مستشار قانوني", "الشؤون القانونية", "ar"),
    ("priya", "Priya Raman", "Quality Engineer", "Technology", "en"),
    ("nasser", "Nasser Alqarni", "Support Engineer", "Operations", "en"),
    ("majed", "Majed Alotaibi", "Graduate Trainee", "Operations", "en"),
]


async def load_staff(sample: Sample, suffix: str) -> None:
    passwords = {login["username"]: login["password"] for login in LOGINS}
    async with sample.begin(timedelta(days=400)) as transaction:
        for username, display_name, title, department_name, locale in STAFF:
            department = await get_or_create_department(transaction, sample.organization, department_name)
            sample.departments[department_name] = department
            sample.users[username] = await create_user(
                transaction,
                sample.organization,
                username=f"{username}{suffix}",
                email=f"{username}{suffix}@alnakheel.example",
                display_name=display_name,
                title=title,
                department=department,
                locale=locale,
                password=passwords.get(username),
                is_administrator=username == "abdullah",
            )
        sample.users["maha"].requires_one_time_code = True
        sample.users["nasser"].must_change_password = True
        sample.users["yousef"].is_disabled = True
