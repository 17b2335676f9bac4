from django.db import migrations


class Migration(migrations.Migration):
    """Knox does not index `expiry`, by which `delete_expired_credentials` filters."""

    dependencies = [
        ("accounts", "0003_confirmation_codes"),
        ("knox", "0009_extend_authtoken_field"),
    ]

    operations = [
        migrations.RunSQL(
            "CREATE INDEX token_expiry ON knox_authtoken (expiry)",
            reverse_sql="DROP INDEX token_expiry",
        )
    ]
