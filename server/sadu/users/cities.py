"""The values of `Organization.city`. The app computes prayer times from the coordinates."""

from sadu.core.schemas import Schema


class City(Schema):
    key: str
    english_name: str
    arabic_name: str
    latitude: float
    longitude: float


CITY_ROWS = [
    ("riyadh", "Riyadh", "الرياض", 24.7136, 46.6753),
    ("jeddah", "Jeddah", "جدة", 21.5433, 39.1728),
    ("makkah", "Makkah", "مكة المكرمة", 21.4225, 39.8262),
    ("madinah", "Madinah", "المدينة المنورة", 24.4672, 39.6111),
    ("dammam", "Dammam", "الدمام", 26.4207, 50.0888),
    ("khobar", "Al Khobar", "الخبر", 26.2794, 50.2083),
    ("dhahran", "Dhahran", "الظهران", 26.2886, 50.1140),
    ("jubail", "Jubail", "الجبيل", 27.0046, 49.6460),
    ("hofuf", "Al Hofuf", "الهفوف", 25.3647, 49.5856),
    ("hafar_al_batin", "Hafar Al Batin", "حفر الباطن", 28.4328, 45.9708),
    ("taif", "Taif", "الطائف", 21.2703, 40.4158),
    ("yanbu", "Yanbu", "ينبع", 24.0895, 38.0618),
    ("alula", "AlUla", "العلا", 26.6085, 37.9232),
    ("tabuk", "Tabuk", "تبوك", 28.3835, 36.5662),
    ("buraydah", "Buraydah", "بريدة", 26.3260, 43.9750),
    ("hail", "Hail", "حائل", 27.5219, 41.6907),
    ("abha", "Abha", "أبها", 18.2164, 42.5053),
    ("khamis_mushait", "Khamis Mushait", "خميس مشيط", 18.3000, 42.7333),
    ("jazan", "Jazan", "جازان", 16.8892, 42.5511),
    ("najran", "Najran", "نجران", 17.4924, 44.1277),
    ("baha", "Al Baha", "الباحة", 20.0129, 41.4677),
    ("sakaka", "Sakaka", "سكاكا", 29.9697, 40.2064),
    ("arar", "Arar", "عرعر", 30.9753, 41.0381),
]

CITIES = {
    key: City(key=key, english_name=english, arabic_name=arabic, latitude=latitude, longitude=longitude)
    for key, english, arabic, latitude, longitude in CITY_ROWS
}
