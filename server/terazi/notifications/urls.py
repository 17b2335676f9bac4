from django.urls import path

from terazi.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/unread-count", views.UnreadNotificationCountView.as_view()),
    path("notifications/read", views.MarkNotificationsReadView.as_view()),
    path("me/notification-preferences", views.NotificationPreferencesView.as_view()),
]
