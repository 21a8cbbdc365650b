"""Deletes media files whose row was never committed, as after a rollback or a crash."""

from datetime import timedelta
from pathlib import PurePosixPath
from uuid import UUID

import fsspec
from sqlalchemy import select

from danji.core.clock import get_now
from danji.core.database import db
from danji.media.models import MediaFile
from danji.media.storage import get_directory_url

# A file is written before its row, whose transaction may still be open.
MIN_ORPHAN_AGE = timedelta(days=1)


def delete_orphaned_files(shop_id: UUID) -> None:
    media_ids = set(map(str, db.session.scalars(select(MediaFile.id).filter_by(shop_id=shop_id))))
    cutoff = get_now() - MIN_ORPHAN_AGE
    file_system, directory = fsspec.url_to_fs(get_directory_url(shop_id))
    for path in file_system.find(directory):
        media_id = PurePosixPath(path).stem.removesuffix("-thumbnail")
        if media_id not in media_ids and file_system.modified(path) <= cutoff:
            file_system.rm(path)
