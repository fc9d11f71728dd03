from config.celery import app


def test_every_scheduled_task_is_registered():
    app.autodiscover_tasks(["accounts", "subscriptions"], force=True)

    scheduled_task_names = {entry["task"] for entry in app.conf.beat_schedule.values()}

    assert len(scheduled_task_names) == 4
    assert scheduled_task_names <= app.tasks.keys()
