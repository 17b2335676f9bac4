from django.urls import path

from terazi.legal import views

urlpatterns = [
    path("legal/privacy", views.render_legal_document, {"document": "privacy"}),
    path("legal/terms", views.render_legal_document, {"document": "terms"}),
    path("legal/operator", views.OperatorView.as_view()),
]
