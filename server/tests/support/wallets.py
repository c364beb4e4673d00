async def get_wallet_total(market, partner):
    """Read the total from the database, which works for suspended and erased partners too."""
    rows = await market.execute_sql(
        "SELECT total FROM wallets WHERE partner_id = :id", id=partner.id
    )
    return rows[0].total
