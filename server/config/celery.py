"""The Celery application. Only the worker and the scheduler load it, because no request enqueues a task."""

import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("tarn")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in {
        "subscriptions.tasks.enqueue_google_play_refreshes": crontab(minute=0),
        "subscriptions.tasks.expire_lapsed_purchases": crontab(minute=30),
        "accounts.tasks.delete_unreachable_accounts": crontab(hour=3, minute=10),
        "subscriptions.tasks.delete_orphaned_purchases": crontab(hour=3, minute=20),
    }.items()
}
