async def deliver_queued_mail(market, partner):
    """Run the jobs and return only the mail that they send to partner."""
    market.mail_sender.deliveries.clear()
    await market.run_jobs()
    return market.mail_sender.list_mail(partner.email)


async def test_verification_is_mailed_to_an_unconfirmed_address(market, operator, pending_partner):
    await operator.post_json(f"/partners/{pending_partner.id}/verify")

    (mail,) = await deliver_queued_mail(market, pending_partner)

    assert mail.subject == "Your MotoBoli account is verified"


async def test_rejection_mail_states_the_reason(market, operator, pending_partner):
    await operator.post_json(f"/partners/{pending_partner.id}/reject", {"reason": "No licence"})

    (mail,) = await deliver_queued_mail(market, pending_partner)

    assert "Reason: No licence" in mail.body


async def test_suspension_mail_states_the_reason(market, partner):
    await market.run_jobs()
    await market.suspend_partner(partner, "Two unpaid wins")

    (mail,) = await deliver_queued_mail(market, partner)

    assert "Reason: Two unpaid wins" in mail.body


async def test_reinstatement_is_mailed(market, operator, partner):
    await market.suspend_partner(partner)
    await market.run_jobs()
    await operator.post_json(f"/partners/{partner.id}/reinstate")

    (mail,) = await deliver_queued_mail(market, partner)

    assert mail.subject == "Your MotoBoli account is active again"


async def test_unconfirmed_address_gets_no_other_mail(
    market, operator, pending_partner, live_auction
):
    await operator.post_json(f"/partners/{pending_partner.id}/verify")
    await market.run_jobs()

    await market.fund_wallet(pending_partner, 10_000)
    await pending_partner.place_bid(live_auction, 50_000)
    await market.suspend_partner(pending_partner)
    market.advance_clock(hours=1)

    assert await deliver_queued_mail(market, pending_partner) == []
