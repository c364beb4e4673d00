import pytest

from tests.support.payloads import build_vehicle


@pytest.fixture
def send_update(operator, vehicle):
    async def send_vehicle_update(**fields):
        return await operator.put(f"/vehicles/{vehicle['id']}", json=build_vehicle(**fields))

    return send_vehicle_update
