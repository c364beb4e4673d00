import pytest

from tests.support.auctions import list_ids


async def list_partner_ids(operator, **parameters):
    return list_ids(await operator.list_items("/partners", **parameters))


@pytest.mark.usefixtures("partner")
async def test_default_list_has_pending_partners_oldest_first(market, operator):
    older_partner = await market.register_partner()
    market.advance_clock(minutes=1)
    newer_partner = await market.register_partner()

    assert await list_partner_ids(operator) == [older_partner.id, newer_partner.id]


async def test_verified_list_is_newest_first_and_has_no_operator(market, operator, partner):
    market.advance_clock(minutes=1)
    newer_partner = await market.create_partner()

    assert await list_partner_ids(operator, status="verified") == [newer_partner.id, partner.id]


async def test_list_shows_whether_an_address_is_confirmed(market, operator):
    unconfirmed_partner = await market.register_partner()
    confirmed_partner = await market.sign_in((await market.register_partner()).email)

    items = await operator.list_items("/partners")

    assert {item["id"]: item["isEmailConfirmed"] for item in items} == {
        unconfirmed_partner.id: False,
        confirmed_partner.id: True,
    }


@pytest.mark.parametrize(
    "search",
    [
        "asha",
        "  D'SOUZA  asha ",
        "D\u2019Souza",
        "dsouza",
        "सह्याद्री",
        "nashik",
        "Owner@Example.org",
        "tl-2024",
        "TL/2024/00871",
        "98765 43210",
        "+91-98765-43210",
        "43210",
    ],
)
async def test_search_finds_a_partner(market, operator, search):
    await market.register_partner()
    partner = await market.register_partner(
        fullName="Asha D'Souza",
        businessName="सह्याद्री मोटर्स",
        city="Nashik",
        email="owner@example.org",
        phone="9876543210",
        licenceNo="TL-2024-00871",
    )

    assert await list_partner_ids(operator, search=search) == [partner.id]


@pytest.mark.parametrize("search", ["%", "_", "\\", "dealer nashik"])
async def test_search_needs_a_literal_match_of_every_word(market, operator, search):
    await market.register_partner(city="Pune")

    assert await list_partner_ids(operator, search=search) == []


async def test_next_page_skips_nobody_after_a_decision_on_the_first(market, operator):
    partner_ids = [(await market.register_partner()).id for _ in range(4)]
    first_page = await operator.get_json("/partners", limit=2)
    await operator.post_json(f"/partners/{first_page['items'][0]['id']}/verify")

    last_page = await operator.get_json("/partners", limit=2, cursor=first_page["nextCursor"])

    listed_ids = list_ids(first_page["items"] + last_page["items"])
    assert sorted(listed_ids) == sorted(partner_ids)
    assert last_page["nextCursor"] is None
