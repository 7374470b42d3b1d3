import io

from PIL import Image

from sadu.attachments.models import Attachment


async def upload_file(client, content=b"content", name="notes.txt", mime="text/plain", **fields):
    return await client.post("/attachments", files={"file": (name, content, mime)}, data=fields)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def load_attachment(runtime, response):
    async with runtime.begin() as transaction:
        return await transaction.session.get_one(Attachment, response.json()["id"])


async def read_stored_bytes(runtime, response, key_name="storage_key"):
    return runtime.storage.get_path(getattr(await load_attachment(runtime, response), key_name)).read_bytes()


async def open_stored_image(runtime, response, key_name="storage_key"):
    return Image.open(io.BytesIO(await read_stored_bytes(runtime, response, key_name)))
