from motoboli.context import AppContext
from motoboli.deletion.erasure import erase_account
from motoboli.deletion.queries import list_erasable_partner_ids
from motoboli.wallets.service import lock_wallet


async def erase_due_accounts(context: AppContext) -> None:
    async with context.database.open_read_session() as session:
        partner_ids = await list_erasable_partner_ids(session, context.clock.now())
    for partner_id in partner_ids:
        async with context.database.begin_transaction() as session:
            await lock_wallet(session, partner_id)
            # A payment, a cancellation or another worker may have held the lock first.
            if partner_id in await list_erasable_partner_ids(session, context.clock.now()):
                await erase_account(session, context.signer, partner_id)
