import gc

from sqlalchemy import BindParameter


def count_parameters_in_memory(value):
    gc.collect()
    return sum(type(item) is BindParameter and item.value == value for item in gc.get_objects())


async def test_search_text_is_not_retained_after_its_request(operator):
    # SQLAlchemy's own cache keeps the first statement of each shape, with its parameters.
    await operator.list_items("/partners", search="asha")

    await operator.list_items("/partners", search="qureshi")

    assert count_parameters_in_memory("qureshi") == 0
