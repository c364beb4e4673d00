import pytest

from tests.support.client import get_error


@pytest.mark.parametrize(
    "search",
    [
        "HONDA",
        "Acti",
        "  Activa   honda ",
        "activa6g",
        "Activa 6 G",
        "Honda Activa. ",
        "honda.activa",
        "Honda-Activa",
        "activa,mumbai",
        "navimumbai",
        "Rider\u2019s",
        "honda\u00a0activa\u200b",
        "Activa \u096cG",
        "2019 activa",
        "%",
    ],
)
async def test_typed_form_finds_the_vehicle(list_makes, search):
    assert await list_makes(search=search) == ["Honda"]


@pytest.mark.parametrize("search", ["classic 350cc", "Classic 350 CC"])
async def test_engine_size_may_have_its_unit(list_makes, search):
    assert await list_makes(search=search) == ["Royal Enfield"]


async def test_search_accepts_devanagari(list_makes):
    assert await list_makes(search="पुणे") == ["Ather"]


async def test_every_word_must_match(list_makes):
    assert await list_makes(search="honda classic") == []


@pytest.mark.parametrize("search", ["h_nda", "h%a", "\\"])
async def test_sql_wildcards_are_plain_text(list_makes, search):
    assert await list_makes(search=search) == []


@pytest.mark.parametrize("search", ["", "  ", "...", "Lot "])
async def test_search_without_a_term_lists_everything(list_makes, search):
    assert len(await list_makes(search=search)) == 3


@pytest.mark.parametrize(
    "template", ["{}", "#{}", "Lot {}", "lot{}", "Lot no. {}", "honda lot #{}"]
)
async def test_lot_number_finds_its_auction(auctions_by_make, list_makes, template):
    search = template.format(auctions_by_make["Honda"]["lotNumber"])

    assert await list_makes(search=search) == ["Honda"]


async def test_number_after_lot_matches_only_the_lot_number(market, auctions_by_make, list_makes):
    lot_number = auctions_by_make["Honda"]["lotNumber"]
    await market.create_auction(
        await market.create_vehicle(make="Kawasaki", model=f"Z{lot_number}")
    )

    assert await list_makes(search=f"Lot {lot_number}") == ["Honda"]


@pytest.mark.parametrize("search", ["9" * 40, "Lot " + "9" * 40])
async def test_huge_number_matches_nothing(list_makes, search):
    assert await list_makes(search=search) == []


@pytest.mark.parametrize("search", ["a" * 81, "hon\0da"])
async def test_invalid_search_is_rejected(operator, search):
    response = await operator.get("/auctions", params={"search": search})

    assert get_error(response) == (422, "validation_failed")
