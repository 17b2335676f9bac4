from django.urls import path

from terazi.messaging import views

urlpatterns = [
    path("consultations/<uuid:consultation_id>/messages", views.MessageListView.as_view()),
    path("me/unread-messages", views.UnreadThreadListView.as_view()),
]
