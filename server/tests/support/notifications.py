async def list_notifications(partner, **expected_fields):
    """List the partner's notifications that have expected_fields, newest first."""
    notifications = await partner.list_items("/notifications")
    return [item for item in notifications if expected_fields.items() <= item.items()]
