from django.urls import path

from terazi.lawyer_directory import views

urlpatterns = [
    path("lawyers", views.LawyerListView.as_view()),
    path("lawyers/<uuid:lawyer_id>", views.LawyerView.as_view()),
    path("lawyers/<uuid:lawyer_id>/slots", views.SlotListView.as_view()),
]
