from django.urls import path

from terazi.user_data import views

urlpatterns = [
    path("me", views.CurrentUserView.as_view()),
    path("me/export", views.ExportView.as_view()),
]
