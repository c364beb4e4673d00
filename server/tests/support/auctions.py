"""Arranges and inspects auctions and their bids."""

import asyncio
from datetime import datetime, timedelta


def get_time(resource, field_name):
    return datetime.fromisoformat(resource[field_name])


def list_ids(resources):
    return [resource["id"] for resource in resources]


def set_time_left(market, auction, **duration):
    """Set the clock to duration before the auction's endAt, without running the jobs."""
    market.clock.time = get_time(auction, "endAt") - timedelta(**duration)


async def create_auctions(market, count, **terms):
    return await asyncio.gather(*(market.create_auction(**terms) for _ in range(count)))


async def create_scheduled_auction(market, vehicle=None):
    """Return an auction that starts in one hour."""
    return await market.create_auction(vehicle, start_delay=timedelta(hours=1))


async def cancel_auction(market, auction, reason=None):
    return await market.operator.post_json(f"/auctions/{auction['id']}/cancel", {"reason": reason})


async def watch_auction(partner, auction):
    await partner.put_json(f"/auctions/{auction['id']}/watch")


async def list_stored_bids(market, auction):
    """Return (amount, status) of each bid, oldest first. No response shows every status."""
    sql = "SELECT amount, status FROM bids WHERE auction_id = :id ORDER BY sequence_number"
    return await market.execute_sql(sql, id=auction["id"])


async def list_deposit_transactions(partner, auction):
    """Return (type, amount) of the partner's transactions for auction, oldest first."""
    transactions = reversed((await partner.get_wallet())["transactions"])
    return [
        (item["type"], item["amount"]) for item in transactions if item["refId"] == auction["id"]
    ]


async def list_pages(client, path, **parameters):
    """Follow nextCursor to the last page, and return the items of each page."""
    page = await client.get_json(path, **parameters)
    pages = [page["items"]]
    while page["nextCursor"]:
        page = await client.get_json(path, **parameters, cursor=page["nextCursor"])
        pages.append(page["items"])
    return pages
