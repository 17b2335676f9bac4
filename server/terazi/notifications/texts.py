"""Push texts as (title, body).

Phones and inboxes are shared, so no text names a legal area, a person or any content. Each body
is complete without its title, which an SMS omits.
"""

from terazi.accounts.models import Language
from terazi.notifications.models import NotificationKind

ENGLISH_TEXTS: dict[str, tuple[str, str]] = {
    NotificationKind.REQUEST_SENT: (
        "Request sent",
        "Your Terazi request was sent. We will tell you when it is answered.",
    ),
    NotificationKind.REQUEST_RECEIVED: (
        "New request",
        "A new request is waiting for your answer in Terazi.",
    ),
    NotificationKind.RESCHEDULED: (
        "New time requested",
        "Your Terazi appointment was moved. The new time is waiting for confirmation.",
    ),
    NotificationKind.CONFIRMED: (
        "Appointment confirmed",
        "Your Terazi appointment is confirmed.",
    ),
    NotificationKind.DECLINED: (
        "Request declined",
        "A Terazi request was declined. No fee is charged.",
    ),
    NotificationKind.STARTED: (
        "Appointment started",
        "Your Terazi appointment has started.",
    ),
    NotificationKind.COMPLETED: (
        "Appointment completed",
        "Your Terazi appointment is complete.",
    ),
    NotificationKind.CANCELLED: (
        "Appointment cancelled",
        "Your Terazi appointment was cancelled. Open the app for the details.",
    ),
    NotificationKind.EXPIRED: (
        "Appointment expired",
        "Your Terazi appointment has expired. No fee is charged.",
    ),
    NotificationKind.HOLD_ENDED: (
        "Time released",
        "The time that Terazi held for you was released. No fee is charged.",
    ),
    NotificationKind.CALL_MISSED: (
        "Missed call",
        "You missed a call in Terazi, so you now appear offline.",
    ),
    NotificationKind.PAYMENT_REFUNDED: (
        "Payment refunded",
        "The fee for a Terazi appointment was refunded in full.",
    ),
    NotificationKind.REMINDER_24_HOURS: (
        "Appointment reminder",
        "Your Terazi appointment starts within 24 hours.",
    ),
    NotificationKind.REMINDER_15_MINUTES: (
        "Starting soon",
        "Your Terazi appointment starts within 15 minutes.",
    ),
    NotificationKind.MESSAGE_RECEIVED: (
        "New message",
        "You have a new message in Terazi.",
    ),
    NotificationKind.VERIFICATION_APPROVED: (
        "Application approved",
        "Your Terazi application was approved. Your profile is now listed.",
    ),
    NotificationKind.VERIFICATION_REJECTED: (
        "Application not approved",
        "Your Terazi application was not approved. Open the app to see why.",
    ),
    NotificationKind.VERIFICATION_REVOKED: (
        "Verification withdrawn",
        "Your Terazi verification was withdrawn. Open the app to see why.",
    ),
}

TURKISH_TEXTS: dict[str, tuple[str, str]] = {
    NotificationKind.REQUEST_SENT: (
        "Talebiniz iletildi",
        "Terazi talebiniz iletildi. Yanıtlandığında size haber vereceğiz.",
    ),
    NotificationKind.REQUEST_RECEIVED: (
        "Yeni talep",
        "Terazi'de yanıtınızı bekleyen yeni bir talep var.",
    ),
    NotificationKind.RESCHEDULED: (
        "Yeni saat talep edildi",
        "Terazi randevunuzun saati değişti. Yeni saat onay bekliyor.",
    ),
    NotificationKind.CONFIRMED: (
        "Randevu onaylandı",
        "Terazi randevunuz onaylandı.",
    ),
    NotificationKind.DECLINED: (
        "Talep reddedildi",
        "Bir Terazi talebi reddedildi. Ücret alınmayacak.",
    ),
    NotificationKind.STARTED: (
        "Randevu başladı",
        "Terazi randevunuz başladı.",
    ),
    NotificationKind.COMPLETED: (
        "Randevu tamamlandı",
        "Terazi randevunuz tamamlandı.",
    ),
    NotificationKind.CANCELLED: (
        "Randevu iptal edildi",
        "Terazi randevunuz iptal edildi. Ayrıntılar için uygulamayı açın.",
    ),
    NotificationKind.EXPIRED: (
        "Randevunun süresi doldu",
        "Terazi randevunuzun süresi doldu. Ücret alınmayacak.",
    ),
    NotificationKind.HOLD_ENDED: (
        "Ayrılan saat bırakıldı",
        "Terazi'de sizin için ayrılan saat serbest bırakıldı. Ücret alınmayacak.",
    ),
    NotificationKind.CALL_MISSED: (
        "Cevapsız arama",
        "Terazi'de bir aramayı kaçırdığınız için artık çevrimdışı görünüyorsunuz.",
    ),
    NotificationKind.PAYMENT_REFUNDED: (
        "Ödeme iade edildi",
        "Bir Terazi randevusunun ücreti tümüyle iade edildi.",
    ),
    NotificationKind.REMINDER_24_HOURS: (
        "Randevu hatırlatması",
        "Terazi randevunuz 24 saat içinde başlıyor.",
    ),
    NotificationKind.REMINDER_15_MINUTES: (
        "Birazdan başlıyor",
        "Terazi randevunuz 15 dakika içinde başlıyor.",
    ),
    NotificationKind.MESSAGE_RECEIVED: (
        "Yeni mesaj",
        "Terazi'de yeni bir mesajınız var.",
    ),
    NotificationKind.VERIFICATION_APPROVED: (
        "Başvurunuz onaylandı",
        "Terazi başvurunuz onaylandı. Profiliniz artık listeleniyor.",
    ),
    NotificationKind.VERIFICATION_REJECTED: (
        "Başvurunuz onaylanmadı",
        "Terazi başvurunuz onaylanmadı. Nedenini görmek için uygulamayı açın.",
    ),
    NotificationKind.VERIFICATION_REVOKED: (
        "Doğrulamanız geri alındı",
        "Terazi doğrulamanız geri alındı. Nedenini görmek için uygulamayı açın.",
    ),
}

PUSH_TEXTS: dict[str, dict[str, tuple[str, str]]] = {
    Language.ENGLISH: ENGLISH_TEXTS,
    Language.TURKISH: TURKISH_TEXTS,
}
