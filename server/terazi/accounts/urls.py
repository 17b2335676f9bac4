from django.urls import path

from terazi.accounts.views import account, auth

urlpatterns = [
    path("auth/signup", auth.SignUpView.as_view()),
    path("auth/signup/confirm", auth.ConfirmSignUpView.as_view()),
    path("auth/codes/<uuid:code_id>/resend", auth.ResendCodeView.as_view()),
    path("auth/login", auth.SignInView.as_view()),
    path("auth/logout", auth.SignOutView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", auth.ConfirmPasswordResetView.as_view()),
    path("auth/reauthentication", auth.ReauthenticationView.as_view()),
    path("me/consent", account.ConsentView.as_view()),
    path("me/password", account.PasswordChangeView.as_view()),
    path("me/contact", account.ContactChangeView.as_view()),
    path("me/contact/confirm", account.ConfirmContactChangeView.as_view()),
    path("me/devices", account.DeviceListView.as_view()),
    path("me/devices/<uuid:device_id>", account.DeviceDetailView.as_view()),
]
