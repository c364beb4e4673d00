"""Every router, with the most requested first, because routes are matched in order."""

from motoboli.auctions.router import router as auctions
from motoboli.auth.router import router as auth
from motoboli.bank_transfers.checkout_router import router as bank_transfer_checkout
from motoboli.bank_transfers.router import router as bank_transfers
from motoboli.bids.router import router as bids
from motoboli.deletion.router import router as deletion
from motoboli.health.router import router as health
from motoboli.listings.router import router as listings
from motoboli.media.router import router as media
from motoboli.notifications.router import router as notifications
from motoboli.operator_queues.router import router as operator_queues
from motoboli.partners.router import router as partners
from motoboli.payments.router import router as payments
from motoboli.realtime.router import router as realtime
from motoboli.sales.router import router as sales
from motoboli.vehicles.router import router as vehicles
from motoboli.verification.router import router as verification
from motoboli.wallets.router import router as wallets
from motoboli.watchlist.router import router as watchlist
from motoboli.withdrawals.router import router as withdrawals

ROUTERS = (
    health,
    auctions,
    bids,
    media,
    wallets,
    notifications,
    watchlist,
    sales,
    realtime,
    auth,
    partners,
    payments,
    withdrawals,
    deletion,
    listings,
    vehicles,
    verification,
    operator_queues,
    bank_transfers,
    bank_transfer_checkout,
)
