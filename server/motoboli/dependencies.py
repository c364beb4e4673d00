from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from motoboli.context import AppContext
from motoboli.media.urls import MediaUrlBuilder


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_request_time(context: Context) -> datetime:
    return context.clock.now()


async def create_media_url_builder(context: Context) -> MediaUrlBuilder:
    return MediaUrlBuilder(context.signer, context.clock.now())


async def open_read_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.open_read_session() as session:
        yield session


async def begin_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.begin_transaction() as session:
        yield session


MediaUrls = Annotated[MediaUrlBuilder, Depends(create_media_url_builder)]
# A rule that depends on a deadline takes the Clock instead, and reads it after its row lock.
RequestTime = Annotated[datetime, Depends(get_request_time)]
# The function scope ends the session, and so commits, before the response is sent.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
