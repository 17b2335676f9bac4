from django.urls import path

from terazi.documents import views

urlpatterns = [
    path("consultations/<uuid:consultation_id>/documents", views.DocumentListView.as_view()),
    path("documents", views.DocumentUploadView.as_view()),
    path("documents/<uuid:document_id>", views.DocumentContentView.as_view()),
]
