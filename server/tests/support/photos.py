import io

from PIL import Image

from tests.support.responses import get_json


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


async def post_photo(user, content, purpose="listing"):
    return await user.post(
        "/photos", data={"purpose": purpose}, files={"file": ("photo.jpg", content, "image/jpeg")}
    )


async def upload_photo(user, purpose="listing"):
    return get_json(await post_photo(user, encode_image(), purpose))
