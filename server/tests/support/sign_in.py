"""The steps of signing in, for tests that examine them one by one."""


async def request_code(market, email):
    return await market.create_client().post("/auth/code", json={"email": email})


async def receive_code(market, email):
    """Request a code for a registered address and return it from the mail."""
    await market.create_client().post_json("/auth/code", {"email": email})
    return market.mail_sender.get_last_code(email)


async def submit_code(market, email, code):
    return await market.create_client().post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def submit_wrong_codes(market, email, count):
    """Submit count wrong codes, five for each code that is requested."""
    for index in range(count):
        if index % 5 == 0:
            code = await receive_code(market, email)
            market.advance_clock(seconds=30)
        await submit_code(market, email, build_wrong_code(code))
