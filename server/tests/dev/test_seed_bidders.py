from dev.seed.accounts import COMPETING_PARTNERS
from dev.seed.auctions import seed_auction
from dev.seed.listings import read_seed_listings
from motoboli.partners.models import Partner


async def test_seed_skips_suspended_and_missing_accounts(market):
    active_account, suspended_account, _missing_account = COMPETING_PARTNERS
    active_partner = await market.create_partner(email=active_account.email)
    await market.suspend_partner(await market.create_partner(email=suspended_account.email))
    listing = next(item for item in read_seed_listings() if item.main_partner == "proxy")

    async with market.context.database.begin_transaction() as session:
        operator = await session.get_one(Partner, market.operator.id)
        await seed_auction(session, market.context, operator, listing)

    [auction] = await active_partner.list_items("/auctions")
    assert (auction["bidCount"], auction["myBidStatus"]) == (1, "leading")
