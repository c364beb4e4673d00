"""Who may call each route. A new route needs a row here."""

CALLERS = ("anonymous", "pending", "rejected", "suspended", "verified", "operator")

FORBIDDEN = (403, "forbidden")
NOT_VERIFIED = (403, "not_verified")
NOT_SIGNED_IN = {"anonymous": (401, "unauthenticated"), "suspended": (401, "account_suspended")}

# The error that each kind of caller gets. A caller who is not named is admitted.
ERRORS_BY_AUDIENCE = {
    "anyone": {},
    "signature holders": dict.fromkeys(CALLERS, FORBIDDEN),
    "payment provider": dict.fromkeys(CALLERS, (401, "unauthenticated")),
    "accounts": NOT_SIGNED_IN,
    "verified accounts": NOT_SIGNED_IN | dict.fromkeys(["pending", "rejected"], NOT_VERIFIED),
    "verified partners": (
        NOT_SIGNED_IN | dict.fromkeys(["pending", "rejected", "operator"], NOT_VERIFIED)
    ),
    "operators": NOT_SIGNED_IN | dict.fromkeys(["pending", "rejected", "verified"], FORBIDDEN),
}

ROUTES_BY_AUDIENCE = {
    "anyone": [
        "GET /health",
        "GET /health/ready",
        "GET /openapi.json",
        "GET /realtime",
        "POST /auth/code",
        "POST /auth/verify",
        "POST /partners",
        "GET /checkout/return",
        "GET /checkout/fonts/inter-{weight}.woff2",
        # These two need no token, and answer 404 unless the URL is signed.
        "GET /checkout/bank-transfer/{top_up_id}",
        "POST /checkout/bank-transfer/{top_up_id}",
    ],
    "signature holders": ["GET /media/{file_name}"],
    "payment provider": ["POST /payments/callback"],
    "accounts": [
        "GET /me",
        "PUT /me",
        "PUT /me/email",
        "POST /deletion-requests",
        "DELETE /deletion-requests/mine",
        # Last, because it revokes the callers' tokens.
        "POST /auth/sign-out",
    ],
    "verified accounts": [
        "GET /auctions",
        "GET /auction-filters",
        "GET /auctions/{auction_id}",
        "GET /auctions/{auction_id}/bids",
        "GET /auctions/{auction_id}/sold-prices",
    ],
    "verified partners": [
        "POST /auctions/{auction_id}/bids",
        "PUT /auctions/{auction_id}/proxy-bid",
        "DELETE /auctions/{auction_id}/proxy-bid",
        "GET /bids/mine",
        "GET /bids/mine/counts",
        "PUT /auctions/{auction_id}/watch",
        "DELETE /auctions/{auction_id}/watch",
        "GET /watchlist",
        "GET /watchlist/count",
        "GET /notifications",
        "GET /notifications/unread-count",
        "POST /notifications/read",
        "POST /notifications/{notification_id}/read",
        "GET /notifications/mail-preferences",
        "PUT /notifications/mail-preferences",
        "GET /wallet",
        "GET /wallet/transactions",
        "POST /wallet/statements",
        "POST /top-ups",
        "GET /top-ups/{top_up_id}",
        "POST /withdrawals",
        "GET /withdrawals/saved-account",
        "GET /sales/{auction_id}",
    ],
    "operators": [
        "GET /queue-counts",
        "GET /partners",
        "POST /partners/{partner_id}/verify",
        "POST /partners/{partner_id}/reject",
        "POST /partners/{partner_id}/suspend",
        "POST /partners/{partner_id}/reinstate",
        "PUT /partners/{partner_id}/email",
        "POST /partners/{partner_id}/withdrawals",
        "POST /partners/{partner_id}/deletion-requests",
        "GET /deletion-requests",
        "POST /vehicles",
        "GET /vehicles/{vehicle_id}",
        "PUT /vehicles/{vehicle_id}",
        "POST /vehicles/{vehicle_id}/media",
        "DELETE /vehicles/{vehicle_id}/media/{media_id}",
        "POST /vehicles/{vehicle_id}/media/{media_id}/cover",
        "GET /listings",
        "POST /auctions",
        "PUT /auctions/{auction_id}",
        "POST /auctions/{auction_id}/cancel",
        "GET /bank-transfers",
        "POST /bank-transfers/{top_up_id}/confirm",
        "POST /bank-transfers/{top_up_id}/decline",
        "GET /withdrawals",
        "POST /withdrawals/{withdrawal_id}/complete",
        "POST /withdrawals/{withdrawal_id}/decline",
        "GET /sales",
        "POST /sales/{auction_id}/status",
    ],
}
AUDIENCES_BY_ROUTE = {
    route: audience for audience, routes in ROUTES_BY_AUDIENCE.items() for route in routes
}

SOCKET_ROUTE = "WEBSOCKET /realtime"
SOCKET_CALLERS = {"verified", "operator"}
