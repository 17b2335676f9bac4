from django.urls import path

from terazi.encryption import views
from terazi.encryption.passkey_domain import (
    serve_android_asset_links,
    serve_apple_app_site_association,
)

urlpatterns = [
    path("me/keys", views.KeyListView.as_view()),
    path("me/key-backups", views.KeyBackupListView.as_view()),
    path("me/key-backups/<uuid:backup_id>/remove", views.KeyBackupRemovalView.as_view()),
    path("me/key-transfers", views.KeyTransferListView.as_view()),
    path("me/key-transfers/<uuid:transfer_id>", views.KeyTransferView.as_view()),
    path("me/key-transfers/<uuid:transfer_id>/approve", views.KeyTransferApprovalView.as_view()),
    path(".well-known/apple-app-site-association", serve_apple_app_site_association),
    path(".well-known/assetlinks.json", serve_android_asset_links),
]
