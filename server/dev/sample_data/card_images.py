from django.core.files.base import ContentFile
from PIL import Image, ImageDraw

from terazi.lawyers.images import encode_jpeg
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.search import fold_text
from terazi.verification.models import VerificationFileKind

TITLE_AND_COLOR_BY_KIND = {
    VerificationFileKind.ID_CARD: ("SAMPLE IDENTITY CARD", "#8c2f39"),
    VerificationFileKind.BAR_CARD: ("SAMPLE BAR CARD", "#1f3a68"),
}


def draw_card_image(profile: LawyerProfile, kind: VerificationFileKind) -> ContentFile:
    """Return a JPEG of a plainly fictional card."""
    title, color = TITLE_AND_COLOR_BY_KIND[kind]
    lines = [profile.display_name]
    if kind == VerificationFileKind.BAR_CARD:
        lines += [profile.bar_association, f"No. {profile.registry_no}"]
    # Pillow's built-in font has no Turkish letters.
    details = fold_text("\n".join(lines)).upper()

    image = Image.new("RGB", (1000, 630), "#f1efe8")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 1000, 130), fill=color)
    draw.text((60, 40), title, fill="white", font_size=46)
    draw.rounded_rectangle((60, 190, 340, 560), radius=20, fill="#d5d2c8")
    draw.ellipse((140, 250, 260, 380), fill="#9b988e")
    draw.pieslice((90, 400, 310, 720), start=180, end=360, fill="#9b988e")
    draw.multiline_text((390, 220), details, fill="#22252b", font_size=48, spacing=36)
    return ContentFile(encode_jpeg(image))
