from tests.support.payloads import UTR, build_withdrawal


async def send_withdrawal(partner, **fields):
    return await partner.post("/withdrawals", json=build_withdrawal(**fields))


async def request_withdrawal(partner, **fields):
    return await partner.post_json("/withdrawals", build_withdrawal(**fields))


async def send_full_withdrawal(operator, partner, **fields):
    body = build_withdrawal(**fields)
    del body["amount"]
    return await operator.post(f"/partners/{partner.id}/withdrawals", json=body)


async def send_withdrawal_completion(operator, withdrawal, utr=UTR):
    return await operator.post(f"/withdrawals/{withdrawal['id']}/complete", json={"utr": utr})


async def send_withdrawal_decline(operator, withdrawal, reason="The account is closed"):
    return await operator.post(f"/withdrawals/{withdrawal['id']}/decline", json={"reason": reason})
