"""Invariants in plain SQL, independent of the product's queries. Each selects its violations."""

VIOLATION_QUERIES = {
    "A wallet equals the sum of its transactions": """
        SELECT w.* FROM wallets w, LATERAL (
            SELECT coalesce(sum(CASE
                       WHEN type IN ('topup', 'refund') AND status = 'success' THEN amount
                       WHEN type IN ('settle', 'withdrawal') AND status <> 'failed' THEN -amount
                   END), 0) AS total,
                   coalesce(sum(CASE
                       WHEN type = 'hold' THEN amount
                       WHEN type IN ('release', 'settle') THEN -amount
                   END), 0) AS held
            FROM wallet_transactions WHERE partner_id = w.partner_id
        ) expected
        WHERE (w.total, w.held) <> (expected.total, expected.held)
    """,
    "A wallet holds exactly the deposits of the live auctions that it leads": """
        SELECT w.* FROM wallets w WHERE w.held <> (
            SELECT coalesce(sum(
                greatest(2000, ceil(coalesce(leader_maximum, highest_bid) / 10.0))
            ), 0)
            FROM auctions WHERE status = 'live' AND highest_bidder_id = w.partner_id
        )
    """,
    "An auction's price and leader are those of its leading or winning bid": """
        SELECT a.id FROM auctions a
        LEFT JOIN bids b ON b.auction_id = a.id AND b.status IN ('leading', 'won')
        WHERE (a.highest_bid, a.highest_bidder_id) IS DISTINCT FROM (b.amount, b.partner_id)
    """,
    "An auction's bid count is its number of bids": """
        SELECT a.id FROM auctions a
        WHERE a.bid_count <> (SELECT count(*) FROM bids WHERE auction_id = a.id)
    """,
    "A bid agrees with its auction's status, price and times": """
        SELECT b.* FROM bids b JOIN auctions a ON a.id = b.auction_id
        WHERE b.amount > a.highest_bid OR b.placed_at >= a.end_at OR (a.status, b.status) NOT IN (
            ('live', 'leading'), ('live', 'outbid'), ('closed', 'won'), ('closed', 'lost'),
            ('cancelled', 'void')
        )
    """,
    "A closed auction with bids has a winner, a settlement and a sale, and no other has": """
        SELECT a.id FROM auctions a
        LEFT JOIN sales s ON s.auction_id = a.id
        LEFT JOIN wallet_transactions t ON t.ref_id = a.id AND t.type = 'settle',
        LATERAL (SELECT CASE WHEN a.status = 'closed' THEN a.highest_bidder_id END AS id) winner
        WHERE (a.winner_id, s.partner_id, t.partner_id)
            IS DISTINCT FROM (winner.id, winner.id, winner.id)
    """,
}
