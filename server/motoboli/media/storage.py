import os
import shutil
from pathlib import Path
from typing import Protocol


class MediaStorage(Protocol):
    """Stores files under names that the server generates. Writing and deleting block."""

    def save_file(self, source_path: Path) -> None:
        """Durably copy source_path into the storage, under its file name."""

    def delete_file(self, file_name: str) -> None: ...

    def get_path(self, file_name: str) -> Path: ...


class DirectoryMediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save_file(self, source_path: Path) -> None:
        target_path = self.get_path(source_path.name)
        target_path.parent.mkdir(parents=True, exist_ok=True)
        shutil.copyfile(source_path, target_path)
        with target_path.open("rb") as target:
            os.fsync(target)

    def delete_file(self, file_name: str) -> None:
        self.get_path(file_name).unlink(missing_ok=True)

    def get_path(self, file_name: str) -> Path:
        """Spread the files over subdirectories by the first two characters of their names."""
        return self._root_directory / file_name[:2] / file_name
