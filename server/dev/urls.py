from django.urls import include, path

from config.urls import handler400, handler404

__all__ = ["handler400", "handler404", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("", include("dev.account_urls")),
    path("", include("dev.consultation_urls")),
    path("", include("dev.gateway_urls")),
]
