from django.urls import path

from terazi.calls.views import CallJoinListView

urlpatterns = [
    path("consultations/<uuid:consultation_id>/call-joins", CallJoinListView.as_view()),
]
