from django.urls import path

from terazi.health.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
