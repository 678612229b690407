"""The Celery entry point: `celery -A rotalift.worker worker` and `... beat`."""

from celery import Celery

from rotalift.assistant import tasks as assistant_tasks
from rotalift.deletion import tasks as deletion_tasks
from rotalift.settings import WorkerSettings
from rotalift.task_queue import create_celery_app

app: Celery = create_celery_app(WorkerSettings())
app.conf.beat_schedule = deletion_tasks.BEAT_SCHEDULE | assistant_tasks.BEAT_SCHEDULE
