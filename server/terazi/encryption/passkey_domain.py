"""The files with which iOS and Android let the app use the passkeys of PASSKEY_DOMAIN."""

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def serve_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"webcredentials": {"apps": settings.PASSKEY_APPLE_APP_IDS}})


@require_safe
def serve_android_asset_links(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.PASSKEY_ANDROID_PACKAGE,
            "sha256_cert_fingerprints": settings.PASSKEY_ANDROID_CERT_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
