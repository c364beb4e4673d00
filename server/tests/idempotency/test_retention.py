import pytest


@pytest.mark.parametrize(("extra_seconds", "is_repeat"), [(0, True), (1, False)])
async def test_key_is_kept_for_thirty_days(market, partner, extra_seconds, is_repeat):
    body = {"amount": 10_000, "idempotencyKey": "top-up-1"}
    first_top_up = await partner.post_json("/top-ups", body)
    await market.run_jobs_after(days=30, seconds=extra_seconds)
    client = await market.sign_in(partner.email)

    second_top_up = await client.post_json("/top-ups", body)

    assert (second_top_up["id"] == first_top_up["id"]) == is_repeat
