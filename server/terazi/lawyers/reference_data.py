"""The values that a profile's city, bar association and languages are chosen from."""

# The 81 provinces of ISO 3166-2:TR, in Turkish alphabetical order.
CITIES = (
    "Adana", "Adıyaman", "Afyonkarahisar", "Ağrı", "Aksaray", "Amasya", "Ankara", "Antalya",
    "Ardahan", "Artvin", "Aydın", "Balıkesir", "Bartın", "Batman", "Bayburt", "Bilecik",
    "Bingöl", "Bitlis", "Bolu", "Burdur", "Bursa", "Çanakkale", "Çankırı", "Çorum", "Denizli",
    "Diyarbakır", "Düzce", "Edirne", "Elazığ", "Erzincan", "Erzurum", "Eskişehir", "Gaziantep",
    "Giresun", "Gümüşhane", "Hakkari", "Hatay", "Iğdır", "Isparta", "İstanbul", "İzmir",
    "Kahramanmaraş", "Karabük", "Karaman", "Kars", "Kastamonu", "Kayseri", "Kırıkkale",
    "Kırklareli", "Kırşehir", "Kilis", "Kocaeli", "Konya", "Kütahya", "Malatya", "Manisa",
    "Mardin", "Mersin", "Muğla", "Muş", "Nevşehir", "Niğde", "Ordu", "Osmaniye", "Rize",
    "Sakarya", "Samsun", "Siirt", "Sinop", "Sivas", "Şanlıurfa", "Şırnak", "Tekirdağ", "Tokat",
    "Trabzon", "Tunceli", "Uşak", "Van", "Yalova", "Yozgat", "Zonguldak",
)  # fmt: skip

CITIES_WITH_SECOND_BAR = ("Ankara", "İstanbul")


def list_bar_associations(city: str) -> list[str]:
    if city in CITIES_WITH_SECOND_BAR:
        return [f"{city} Barosu", f"{city} 2 No'lu Barosu"]
    return [f"{city} Barosu"]


BAR_ASSOCIATIONS = tuple(name for city in CITIES for name in list_bar_associations(city))

# ISO 639-1 codes.
LANGUAGES = (
    "tr", "en", "ku", "ar", "de", "fr", "ru", "fa", "az", "uk", "es", "it", "nl", "bg", "el", "zh",
)  # fmt: skip
