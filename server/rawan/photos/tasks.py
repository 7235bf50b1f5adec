from datetime import timedelta

from sqlmodel import col, select

from rawan.photos.models import Photo
from rawan.photos.service import delete_photo
from rawan.runtime.context import Runtime
from rawan.runtime.periodic import PeriodicTask, process_due_rows

UNATTACHED_PHOTO_LIFETIME = timedelta(days=1)


async def delete_unattached_photos(runtime: Runtime) -> None:
    cutoff = runtime.get_time() - UNATTACHED_PHOTO_LIFETIME
    statement = select(Photo).where(Photo.reference_count == 0, Photo.created_at <= cutoff)
    await process_due_rows(runtime, statement, col(Photo.id), delete_photo)


PERIODIC_TASKS = [PeriodicTask(delete_unattached_photos, timedelta(minutes=10))]
