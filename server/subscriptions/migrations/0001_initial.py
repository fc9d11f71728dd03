import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Purchase",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                (
                    "store",
                    models.CharField(
                        choices=[("app_store", "App Store"), ("google_play", "Google Play")], max_length=20
                    ),
                ),
                (
                    "store_purchase_id",
                    models.CharField(
                        help_text="The App Store's original transaction id, or Google Play's purchase token.",
                        max_length=2000,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[("none", "None"), ("trial", "Trial"), ("active", "Active"), ("expired", "Expired")],
                        default="expired",
                        max_length=20,
                    ),
                ),
                ("product_id", models.CharField(blank=True, max_length=100)),
                ("expires_at", models.DateTimeField(db_index=True, null=True)),
                ("trial_started_at", models.DateTimeField(null=True)),
                ("reported_at", models.DateTimeField(help_text="When the store reported the state in this row.")),
                (
                    "is_replaced",
                    models.BooleanField(default=False, help_text="A newer purchase has permanently replaced this one."),
                ),
                ("quota_date", models.DateField(help_text="The UTC date that quota_used_count refers to.", null=True)),
                ("quota_used_count", models.PositiveIntegerField(default=0)),
                (
                    "account",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="purchases",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("store", "store_purchase_id"), name="purchase_unique_in_store"),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("status", "expired"),
                            models.Q(
                                ("expires_at__isnull", False),
                                ("is_replaced", False),
                                ("status__in", ["trial", "active"]),
                            ),
                            _connector="OR",
                        ),
                        name="purchase_entitlement_is_valid",
                    ),
                ],
            },
        ),
    ]
