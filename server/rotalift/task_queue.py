"""Celery configuration, shared by the worker and by code that enqueues tasks."""

from celery import Celery

from rotalift.settings import WorkerSettings


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("rotalift", broker=str(settings.redis_url))
    app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:celery:"},
        task_ignore_result=True,
    )
    return app
