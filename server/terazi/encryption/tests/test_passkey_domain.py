def test_apple_file_lists_the_configured_apps(client, settings):
    settings.PASSKEY_APPLE_APP_IDS = ["TEAMID1234.app.terazi"]

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["TEAMID1234.app.terazi"]}}


def test_android_file_shares_credentials_with_the_configured_certificates(client, settings):
    settings.PASSKEY_ANDROID_CERT_FINGERPRINTS = ["AB:CD"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.terazi",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
