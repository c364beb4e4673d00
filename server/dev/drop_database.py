"""Drops the database at DATABASE_URL, with its media files and clock offset."""

import shutil

from dev.database import drop_database
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = DevSettings()
    drop_database(settings.database_url)
    shutil.rmtree(settings.data_directory, ignore_errors=True)
