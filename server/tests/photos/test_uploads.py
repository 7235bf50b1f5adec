import io
import struct
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image, TiffTags

from rawan.photos import service
from tests.support.photos import encode_image, post_photo, upload_photo
from tests.support.responses import get_error_code, get_json


@pytest.fixture
def list_stored_files(runtime):
    return lambda: list(runtime.settings.upload_directory.rglob("*.webp"))


@pytest.fixture
async def camera_photo(customer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return get_json(await post_photo(customer, encode_image((4000, 3000), exif=exif)))


async def download_image(user, photo, size):
    response = await user.get(f"/photos/{photo['id']}/{size}")
    return Image.open(io.BytesIO(response.content))


@pytest.mark.parametrize(("size", "expected"), [("full", (1200, 1600)), ("thumbnail", (360, 480))])
async def test_photo_is_upright_and_resized(customer, camera_photo, size, expected):
    assert (await download_image(customer, camera_photo, size)).size == expected


async def test_malformed_tag_does_not_prevent_the_rotation(customer):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    text_tag = struct.pack(">HH", ExifTags.Base.Make, TiffTags.ASCII)
    malformed_tag = struct.pack(">HH", ExifTags.Base.XResolution, TiffTags.ASCII)
    content = encode_image((64, 48), exif=exif.tobytes().replace(text_tag, malformed_tag))

    photo = get_json(await post_photo(customer, content))

    assert (await download_image(customer, photo, "full")).size == (48, 64)


async def test_stored_photo_has_no_tags(customer, camera_photo):
    assert dict((await download_image(customer, camera_photo, "full")).getexif()) == {}


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
async def test_supported_format_is_accepted(customer, image_format, mode):
    response = await post_photo(customer, encode_image(image_format=image_format, mode=mode))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "content",
    [b"<html></html>", encode_image((800, 600))[:2000], encode_image(image_format="GIF"), b""],
    ids=["html", "truncated", "gif", "empty"],
)
async def test_other_content_is_rejected_and_not_stored(customer, list_stored_files, content):
    response = await post_photo(customer, content)

    assert get_error_code(response) == "photo_format"
    assert list_stored_files() == []


async def test_photo_over_fifty_megapixels_is_rejected(customer):
    response = await post_photo(customer, encode_image((10_000, 5_001), "PNG", "1"))

    assert get_error_code(response) == "photo_resolution"


async def test_file_over_ten_megabytes_is_rejected(customer):
    response = await post_photo(customer, bytes(11 * 1024 * 1024))

    assert get_error_code(response) == "upload_too_large"


async def test_uploads_have_a_daily_limit(customer, monkeypatch):
    monkeypatch.setattr(service, "MAX_UPLOADS_PER_DAY", 1)
    await upload_photo(customer)

    assert get_error_code(await post_photo(customer, encode_image())) == "upload_limit"


async def test_unwritable_storage_is_reported(runtime, customer):
    runtime.settings.upload_directory.touch()

    assert get_error_code(await post_photo(customer, encode_image())) == "storage_unavailable"


async def test_full_temporary_directory_does_not_reject_a_small_photo(customer, monkeypatch):
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", Mock(side_effect=OSError))

    assert (await post_photo(customer, encode_image())).status_code == 201


async def test_public_photo_needs_no_token(anonymous, customer):
    photo = await upload_photo(customer)

    response = await anonymous.get(photo["thumbnailUrl"])

    assert Image.open(io.BytesIO(response.content)).format == "WEBP"


async def test_licence_photo_is_outside_the_public_directory(customer, list_stored_files):
    await upload_photo(customer, "licence")

    assert {path.parent.parent.name for path in list_stored_files()} == {"private"}


async def test_licence_photo_is_readable_by_an_admin(customer, admin):
    photo = await upload_photo(customer, "licence")

    assert (await admin.get(photo["url"])).status_code == 200


async def test_private_photo_without_a_file_is_not_found(customer, list_stored_files):
    photo = await upload_photo(customer, "licence")
    for path in list_stored_files():
        path.unlink()

    assert get_error_code(await customer.get(photo["url"])) == "not_found"


async def test_licence_photo_is_hidden_from_other_users(customer, other_user):
    photo = await upload_photo(customer, "licence")

    assert get_error_code(await other_user.get(photo["url"])) == "not_found"


async def test_chat_photo_is_hidden_from_an_admin(customer, admin):
    photo = await upload_photo(customer, "chat")

    assert get_error_code(await admin.get(photo["url"])) == "not_found"


async def test_another_users_upload_cannot_be_attached(customer, other_user):
    photo = await upload_photo(other_user, "profile")

    response = await customer.patch("/users/me", json={"photoId": photo["id"]})

    assert get_error_code(response) == "photo_not_found"


async def test_unattached_upload_is_deleted_after_a_day(
    customer, list_stored_files, run_tasks_after
):
    await upload_photo(customer)

    await run_tasks_after(days=1)

    assert list_stored_files() == []


async def test_attached_upload_is_kept(customer, list_stored_files, run_tasks_after):
    photo = await upload_photo(customer, "profile")
    await customer.patch("/users/me", json={"photoId": photo["id"]})

    await run_tasks_after(days=1)

    assert len(list_stored_files()) == 2


async def test_detached_upload_is_deleted(customer, list_stored_files, run_tasks_after):
    photo = await upload_photo(customer, "profile")
    await customer.patch("/users/me", json={"photoId": photo["id"]})
    await customer.patch("/users/me", json={"photoId": None})

    await run_tasks_after(days=1)

    assert list_stored_files() == []
