from motoboli.partners.models import PartnerRole
from motoboli.partners.schemas import RegistrationRequest
from motoboli.partners.service import create_account
from tests.support.payloads import build_registration


async def create_operator_account(database, now):
    """Create an operator, which no route can do, and return their address."""
    request = RegistrationRequest.model_validate(build_registration())
    async with database.begin_transaction() as session:
        await create_account(session, request, PartnerRole.OPERATOR, now)
    return request.email
