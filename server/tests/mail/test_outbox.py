import asyncio
from unittest.mock import AsyncMock

import pytest

from motoboli.mail.jobs import deliver_outbox
from motoboli.mail.sender import MailDeliveryError

DELIVERY_ERROR = MailDeliveryError("SMTPConnectError")


@pytest.fixture
def enqueue_mail(market, monkeypatch):
    """Queue one verification mail for each of count partners, and return the mocked send_mail."""

    async def enqueue_verification_mail(count, send_results=None):
        for _ in range(count):
            await market.create_partner()
        send_mail = AsyncMock(side_effect=send_results)
        monkeypatch.setattr(market.mail_sender, "send_mail", send_mail)
        return send_mail

    return enqueue_verification_mail


async def test_failed_mail_is_retried_until_it_is_delivered(market, enqueue_mail):
    send_mail = await enqueue_mail(1, [DELIVERY_ERROR, DELIVERY_ERROR, None])

    for _ in range(5):
        await deliver_outbox(market.context)
        market.advance_clock(hours=1)

    assert send_mail.await_count == 3


async def test_retry_delay_doubles_up_to_an_hour(market, enqueue_mail):
    send_mail = await enqueue_mail(1, DELIVERY_ERROR)
    attempt_minutes = []

    for minute in range(190):
        send_mail.reset_mock()
        await deliver_outbox(market.context)
        if send_mail.await_count:
            attempt_minutes.append(minute)
        market.advance_clock(minutes=1)

    assert attempt_minutes == [0, 2, 6, 14, 30, 62, 122, 182]


async def test_failed_mail_does_not_block_later_mail(market, enqueue_mail):
    send_mail = await enqueue_mail(3, [DELIVERY_ERROR, None, None])

    await deliver_outbox(market.context)

    assert len({call.args[0] for call in send_mail.await_args_list}) == 3


async def test_concurrent_workers_send_each_mail_once(market, enqueue_mail):
    send_mail = await enqueue_mail(8)

    await asyncio.gather(*(deliver_outbox(market.context) for _ in range(4)))

    recipients = [call.args[0] for call in send_mail.await_args_list]
    assert len(recipients) == len(set(recipients)) == 8


async def test_retries_end_after_seven_days(market, enqueue_mail):
    send_mail = await enqueue_mail(1, DELIVERY_ERROR)
    await market.run_jobs_after(days=7, seconds=1)
    market.advance_clock(hours=2)

    await market.run_jobs()

    assert send_mail.await_count == 1
