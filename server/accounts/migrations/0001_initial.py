import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Account",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "tokens_expire_at",
                    models.DateTimeField(db_index=True, help_text="The expiry of the newest refresh token."),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
