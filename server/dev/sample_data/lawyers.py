"""Fictional lawyers for the directory. The generator is seeded, so each load is identical."""

from datetime import UTC, datetime
from random import Random
from typing import Any

from dev.sample_data.schedules import TYPICAL_SCHEDULES
from terazi.lawyers.choices import Area, LateCancellationPolicy

MAIN_LAWYER_FIELDS = {
    "areas": [Area.TENANCY, Area.FAMILY],
    "city": "İstanbul",
    "languages": ["tr", "en"],
    "registry_no": "90001",
    "admitted_year": 2014,
    "video_fee_kurus": 150_000,
    "voice_fee_kurus": 120_000,
    "message_fee_kurus": 80_000,
}

LAWYER_NAMES = (
    "Murat Özdemir", "Zeynep Şahin", "Ayşe Nur Korkmaz", "Emre Çetin", "Gizem Aksoy",
    "Hakan Erdem", "İpek Yalçın", "Kerem Bozkurt", "Leyla Güneş", "Mehmet Ali Tunç",
    "Nazlı Ergün", "Onur Kaplan", "Özge Durmaz", "Serkan Işık", "Şebnem Uysal",
    "Tolga Akın", "Yasemin Çakır", "Barış Keskin", "Ceren Bulut", "Cem Sarıkaya",
    "Derya Ünal", "Engin Taşkın", "Esra Karagöz", "Ferhat Demirtaş", "Gamze Önal",
    "Gökhan Tekin", "Hande Soylu", "İlker Başaran", "Melis Erkan", "Levent Doğru",
    "Merve Altıntaş", "Oğuz Kurtuluş", "Pınar Gündoğdu", "Rojda Ekinci", "Sinan Toprak",
    "Sevgi Özkan", "Tarık Yavuz", "Tuğba Eren", "Uğur Çiftçi", "Ülkü Sezer",
    "Volkan Ateş", "Aslı Küçükoğlu", "Berk Yücel", "Büşra Kılıçarslan", "Çağlar Dinç",
    "Dilan Acar", "Eda Türkmen", "Fatih Gürbüz", "Feride Alkan", "Halil İbrahim Koçak",
    "İrem Bayraktar", "Kaan Ersoy", "Meltem Özer", "Nihat Balcı", "Nilüfer Hacıosmanoğlu",
    "Orhan Sevinç", "Seda Akbulut", "Selim Karabulut", "Yeliz Coşkun",
)  # fmt: skip

CITY_WEIGHTS = {
    "İstanbul": 9, "Ankara": 5, "İzmir": 4, "Bursa": 2, "Antalya": 2, "Adana": 1, "Konya": 1,
    "Gaziantep": 1, "Diyarbakır": 1, "Eskişehir": 1, "Trabzon": 1, "Kahramanmaraş": 1,
}  # fmt: skip
LANGUAGE_SETS = (
    ["tr"], ["tr"], ["tr", "en"], ["tr", "en"], ["tr", "de"], ["tr", "ku"], ["tr", "en", "ar"],
    ["tr", "en", "fr"], ["tr", "ru"],
)  # fmt: skip
ONLINE_LAWYER_INTERVAL = 3
# No device sends heartbeats for these lawyers, so theirs is set to a time that never expires.
PERMANENT_LAST_SEEN = datetime(2100, 1, 1, tzinfo=UTC)


def generate_profile_fields(index: int) -> dict[str, Any]:
    """Return the arguments of `create_lawyer_profile` for LAWYER_NAMES[index]."""
    random = Random(index)
    main_area = Area.values[index % len(Area)]
    other_areas = [area for area in Area.values if area != main_area]
    video_fee_kurus = random.randrange(150_000, 600_001, 25_000)
    return {
        "areas": [main_area, *random.sample(other_areas, random.randint(0, 2))],
        "city": random.choices(list(CITY_WEIGHTS), list(CITY_WEIGHTS.values()))[0],
        "languages": random.choice(LANGUAGE_SETS),
        "registry_no": str(90_100 + index),
        "admitted_year": random.randint(1999, 2023),
        "video_fee_kurus": video_fee_kurus,
        "voice_fee_kurus": video_fee_kurus - random.choice((0, 25_000, 50_000)),
        "message_fee_kurus": video_fee_kurus - 50_000 if random.random() < 0.8 else None,
        "late_cancellation_policy": random.choices(LateCancellationPolicy.values, (3, 1))[0],
        "blocks": random.choice(TYPICAL_SCHEDULES),
        "online": index % ONLINE_LAWYER_INTERVAL == 0,
        "last_seen": PERMANENT_LAST_SEEN,
    }
