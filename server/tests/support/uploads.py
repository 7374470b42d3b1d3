import io

import av
from PIL import Image

from sadu.attachments.models import Attachment

SAMPLE_RATE = 8000
MEBIBYTE = 1024 * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="data.bin"\r\n\r\n'
FINAL_BOUNDARY = b"\r\n--boundary--\r\n"


async def upload_file(client, content=b"content", name="notes.txt", mime="text/plain", **fields):
    return await client.post("/attachments", files={"file": (name, content, mime)}, data=fields)


async def upload_stream(client, size_bytes, path="/attachments"):
    async def generate_body():
        yield PART_HEADER
        for offset in range(0, size_bytes, MEBIBYTE):
            yield bytes(min(MEBIBYTE, size_bytes - offset))
        yield FINAL_BOUNDARY

    return await client.post(path, content=generate_body(), headers=MULTIPART_HEADERS)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def encode_silence(seconds, container_format="mp4", codec="aac", **container_options):
    output = io.BytesIO()
    with av.open(output, "w", container_format, container_options=container_options) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        for _ in range(seconds):
            frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
            frame.sample_rate = SAMPLE_RATE
            frame.planes[0].update(bytes(frame.planes[0].buffer_size))
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


async def load_attachment(runtime, response):
    async with runtime.begin() as transaction:
        return await transaction.session.get_one(Attachment, response.json()["id"])


async def read_stored_bytes(runtime, response, key_name="storage_key"):
    return runtime.storage.get_path(getattr(await load_attachment(runtime, response), key_name)).read_bytes()


async def open_stored_image(runtime, response, key_name="storage_key"):
    return Image.open(io.BytesIO(await read_stored_bytes(runtime, response, key_name)))
