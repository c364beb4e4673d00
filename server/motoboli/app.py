from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from motoboli.context import Adapters, AppContext
from motoboli.core.error_handlers import add_error_handlers
from motoboli.core.errors import ErrorBody
from motoboli.core.middleware import BodyLimitMiddleware, NoStoreMiddleware
from motoboli.core.settings import Settings
from motoboli.realtime.listener import EventListener
from motoboli.routers import ROUTERS
from motoboli.scheduler import JobScheduler


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    context = AppContext(settings, adapters)
    scheduler = JobScheduler(context)

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        listener = EventListener(settings.database_url, context.event_hub)
        async with listener.run_in_background(), scheduler.run_in_background():
            yield
        await context.database.close()

    app = FastAPI(
        title="MotoBoli API",
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={
            "4XX": {"model": ErrorBody, "description": "The request was refused"},
            503: {"model": ErrorBody, "description": "The database is unavailable"},
        },
        # The built-in documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # Spans would record signed URLs.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.context = context
    app.state.scheduler = scheduler
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
