from datetime import datetime

from motoboli.core.schemas import ApiModel


class Health(ApiModel):
    server_time: datetime
