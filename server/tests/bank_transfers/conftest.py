import pytest

from motoboli.bank_transfers.gateway import BankTransferGateway
from tests.support.top_ups import send_utr, start_top_up


@pytest.fixture
def bank_transfer_gateway(market, monkeypatch):
    """Replaces the fake gateway. Request any fixture that funds a wallet before this one."""
    gateway = BankTransferGateway(market.settings, market.context.signer)
    monkeypatch.setattr(market.context, "payment_gateway", gateway)


@pytest.fixture
async def top_up(bank_transfer_gateway, partner):
    """A pending top-up of 10,000 into partner's empty wallet."""
    return await start_top_up(partner, 10_000)


@pytest.fixture
async def reported_top_up(market, top_up):
    await send_utr(market, top_up)
    return top_up
