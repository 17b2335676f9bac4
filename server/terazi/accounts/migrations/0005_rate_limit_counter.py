from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0004_token_expiry_index")]

    operations = [
        migrations.CreateModel(
            name="RateLimitCounter",
            fields=[
                ("key", models.CharField(max_length=64, primary_key=True, serialize=False)),
                ("count", models.PositiveIntegerField()),
                ("expires_at", models.DateTimeField()),
            ],
        ),
        # An increment then waits for no disk write. A PostgreSQL crash resets the counters.
        migrations.RunSQL(
            "ALTER TABLE accounts_ratelimitcounter SET UNLOGGED", migrations.RunSQL.noop
        ),
    ]
