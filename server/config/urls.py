from django.urls import include, path

urlpatterns = [
    path("", include("terazi.accounts.urls")),
    path("", include("terazi.lawyers.urls")),
    path("", include("terazi.payments.urls")),
    path("", include("terazi.encryption.urls")),
    path("", include("terazi.notifications.urls")),
    path("", include("terazi.consultations.urls")),
    path("", include("terazi.lawyer_directory.urls")),
    path("", include("terazi.verification.urls")),
    path("", include("terazi.messaging.urls")),
    path("", include("terazi.documents.urls")),
    path("", include("terazi.calls.urls")),
    path("", include("terazi.user_data.urls")),
    path("", include("terazi.legal.urls")),
    path("", include("terazi.health.urls")),
]

handler400 = "terazi.core.errors.render_bad_request"
handler404 = "terazi.core.errors.render_not_found"
