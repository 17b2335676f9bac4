"""Mail and SMS texts, as (subject, body) by language."""

from terazi.accounts.models import Language
from terazi.core.senders import send_mail_or_sms

LocalizedText = dict[str, tuple[str, str]]

SIGN_UP_CODE: LocalizedText = {
    Language.TURKISH: (
        "Terazi doğrulama kodunuz",
        "Terazi hesabınızı açmak için kodunuz: {code}\n"
        "Kod {minutes} dakika geçerlidir. Kimseyle paylaşmayın.",
    ),
    Language.ENGLISH: (
        "Your Terazi code",
        "Your code to create a Terazi account: {code}\n"
        "It is valid for {minutes} minutes. Do not share it with anyone.",
    ),
}
PASSWORD_RESET_CODE: LocalizedText = {
    Language.TURKISH: (
        "Terazi şifrenizi yenileyin",
        "Terazi şifrenizi yenilemek için kodunuz: {code}\n"
        "Kod {minutes} dakika geçerlidir. Kimseyle paylaşmayın.",
    ),
    Language.ENGLISH: (
        "Reset your Terazi password",
        "Your code to reset your Terazi password: {code}\n"
        "It is valid for {minutes} minutes. Do not share it with anyone.",
    ),
}
REAUTHENTICATION_CODE: LocalizedText = {
    Language.TURKISH: (
        "Terazi güvenlik kodunuz",
        "Terazi güvenlik ayarlarınızı değiştirmek için kodunuz: {code}\n"
        "Kod {minutes} dakika geçerlidir. Bunu siz istemediyseniz şifrenizi değiştirin.",
    ),
    Language.ENGLISH: (
        "Your Terazi security code",
        "Your code to change your Terazi security settings: {code}\n"
        "It is valid for {minutes} minutes. If you did not ask for it, change your password.",
    ),
}
CONTACT_CHANGE_CODE: LocalizedText = {
    Language.TURKISH: (
        "Terazi doğrulama kodunuz",
        "Terazi'deki yeni giriş bilginizi doğrulamak için kodunuz: {code}\n"
        "Kod {minutes} dakika geçerlidir. Kimseyle paylaşmayın.",
    ),
    Language.ENGLISH: (
        "Your Terazi code",
        "Your code to confirm your new Terazi sign-in details: {code}\n"
        "It is valid for {minutes} minutes. Do not share it with anyone.",
    ),
}
ACCOUNT_EXISTS: LocalizedText = {
    Language.TURKISH: (
        "Zaten bir Terazi hesabınız var",
        "Zaten bir Terazi hesabınız olduğu için kod göndermedik. Giriş yapabilir veya şifrenizi "
        "yenileyebilirsiniz.",
    ),
    Language.ENGLISH: (
        "You already have a Terazi account",
        "We sent no code because you already have a Terazi account. You can sign in or reset your "
        "password.",
    ),
}
PASSWORD_CHANGED: LocalizedText = {
    Language.TURKISH: (
        "Terazi şifreniz değişti",
        "Terazi şifreniz değiştirildi. Bunu siz yapmadıysanız uygulamadan şifrenizi hemen "
        "yenileyin.",
    ),
    Language.ENGLISH: (
        "Your Terazi password was changed",
        "Your Terazi password was changed. If this was not you, reset it in the app now.",
    ),
}


def send_text(text: LocalizedText, *, email_or_phone: str, language: str, **values: object) -> None:
    subject, body = text[language]
    send_mail_or_sms(email_or_phone=email_or_phone, subject=subject, body=body.format(**values))
