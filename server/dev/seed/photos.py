"""Photos for sample data."""

from functools import cache
from pathlib import Path
from uuid import UUID

from rawan.accounts.models import User
from rawan.photos.encoding import encode_photo
from rawan.photos.models import Photo, PhotoPurpose
from rawan.photos.schemas import PhotoSize
from rawan.photos.storage import write_photo_files
from rawan.runtime.transaction import Transaction

PICTURES_DIRECTORY = Path(__file__).parent / "pictures"


async def create_seed_photo(
    transaction: Transaction,
    owner: User,
    purpose: PhotoPurpose,
    picture_name: str,
    photo_directory: Path | None,
) -> UUID:
    """A file `<picture_name>.jpg` under `photo_directory` replaces the bundled picture."""
    contents = _load_contents(picture_name, photo_directory)
    return await store_photo(transaction, owner, purpose, contents)


async def store_photo(
    transaction: Transaction, owner: User, purpose: PhotoPurpose, contents: dict[PhotoSize, bytes]
) -> UUID:
    """Store an unattached photo. Unlike an upload, this does not commit the transaction."""
    photo = Photo(owner_id=owner.id, purpose=purpose, created_at=transaction.now)
    transaction.session.add(photo)
    await transaction.session.flush()
    await write_photo_files(transaction.runtime.settings, photo, contents)
    return photo.id


@cache
def _load_contents(picture_name: str, photo_directory: Path | None) -> dict[PhotoSize, bytes]:
    if photo_directory and (path := next(photo_directory.rglob(f"{picture_name}.jpg"), None)):
        with path.open("rb") as file:
            return encode_photo(file)

    # A bundled picture is already a small WebP file, so it serves as both sizes.
    (picture_path,) = PICTURES_DIRECTORY.rglob(f"{picture_name}.webp")
    return dict.fromkeys(PhotoSize, picture_path.read_bytes())
