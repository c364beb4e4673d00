from tests.support.payloads import UTR


async def start_top_up(partner, amount=10_000):
    return await partner.post_json("/top-ups", {"amount": amount})


async def get_top_up(partner, top_up):
    return await partner.get_json(f"/top-ups/{top_up['id']}")


async def send_utr(market, top_up, utr=UTR):
    """Submit the form of the bank transfer checkout page."""
    return await market.create_client().post(top_up["checkoutUrl"], data={"utr": utr})


async def send_transfer_confirmation(operator, top_up, **overrides):
    body = {"utr": UTR, "amount": top_up["amount"]} | overrides
    return await operator.post(f"/bank-transfers/{top_up['id']}/confirm", json=body)


async def send_transfer_decline(operator, top_up, reason="Not on our statement"):
    return await operator.post(f"/bank-transfers/{top_up['id']}/decline", json={"reason": reason})
