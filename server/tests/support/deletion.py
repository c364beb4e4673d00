async def is_erased(market, partner):
    sql = "SELECT status FROM deletion_requests WHERE partner_id = :id"
    return await market.execute_sql(sql, id=partner.id) == [("done",)]
