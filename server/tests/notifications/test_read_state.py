import pytest

from tests.support.auctions import get_time, list_pages
from tests.support.client import get_error


@pytest.fixture
async def notifications(market, partner):
    """The partner's three unread notifications."""
    for _ in range(3):
        market.advance_clock(minutes=1)
        await market.fund_wallet(partner, 1_000)
    return await partner.list_items("/notifications")


async def count_unread(partner):
    return (await partner.get_json("/notifications/unread-count"))["count"]


async def test_notifications_are_paged_newest_first(notifications, partner):
    first_page, second_page = await list_pages(partner, "/notifications", limit=2)

    expected_items = sorted(notifications, key=lambda item: get_time(item, "createdAt"))[::-1]
    assert first_page + second_page == expected_items


async def test_one_notification_can_be_marked_read(notifications, partner):
    await partner.post_json(f"/notifications/{notifications[1]['id']}/read")

    items = await partner.list_items("/notifications")
    assert [item["isRead"] for item in items] == [False, True, False]
    assert await count_unread(partner) == 2


@pytest.mark.usefixtures("notifications")
async def test_mark_all_read_affects_only_the_caller(partner, first_bidder):
    await partner.post_json("/notifications/read")

    assert await count_unread(partner) == 0
    assert await count_unread(first_bidder) == 1


async def test_notification_of_another_partner_is_not_found(notifications, partner, first_bidder):
    response = await first_bidder.post(f"/notifications/{notifications[0]['id']}/read")

    assert get_error(response) == (404, "not_found")
    assert await count_unread(partner) == 3
