"""The development entry point: the production app with stand-ins handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.ai_provider import create_scripted_ai_client
from dev.mailer import ConsoleMailer
from dev.settings import load_dev_settings
from rotalift.app import create_app
from rotalift.settings import Settings


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    app = create_app(settings or load_dev_settings(), ConsoleMailer(), create_scripted_ai_client())
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
