from tests.support.auctions import list_ids
from tests.support.payloads import OTHER_UTR, UTR
from tests.support.top_ups import send_transfer_confirmation, start_top_up


async def list_transfer_ids(operator, **parameters):
    return list_ids(await operator.list_items("/bank-transfers", **parameters))


async def test_queue_lists_only_reported_transfers(operator, partner, reported_top_up):
    await start_top_up(partner)

    assert await list_transfer_ids(operator) == [reported_top_up["id"]]


async def test_queue_count_includes_only_reported_transfers(operator, partner, reported_top_up):
    await start_top_up(partner)

    assert (await operator.get_json("/queue-counts"))["bankTransfers"] == 1


async def test_queue_item_has_the_partners_phone(operator, partner, reported_top_up):
    [item] = await operator.list_items("/bank-transfers")

    assert item["partner"]["phone"] == partner.profile["phone"]


async def test_confirmed_transfer_leaves_the_queue(operator, reported_top_up):
    await send_transfer_confirmation(operator, reported_top_up)

    assert await list_transfer_ids(operator) == []


async def test_search_finds_an_unreported_transfer_by_its_reference(market, operator, top_up):
    [(reference,)] = await market.execute_sql("SELECT payment_reference FROM top_ups")

    assert await list_transfer_ids(operator, search=f" {reference.lower()} ") == [top_up["id"]]


async def test_search_finds_a_transfer_by_its_reported_utr(operator, reported_top_up):
    assert await list_transfer_ids(operator, search=UTR) == [reported_top_up["id"]]


async def test_search_finds_a_transfer_by_its_confirmed_utr(operator, reported_top_up):
    await send_transfer_confirmation(operator, reported_top_up, utr=OTHER_UTR)

    assert await list_transfer_ids(operator, search=OTHER_UTR) == [reported_top_up["id"]]
