"""The photo, the voice notes and the PDF files of the sample chats, generated in code."""

import io
import math
import struct
import wave

from PIL import Image, ImageDraw

SAMPLE_RATE = 8000
WAVEFORM_LENGTH = 40
TONE_HERTZ = 200


def draw_rack_photo() -> bytes:
    image = Image.new("RGB", (960, 720), "#20262e")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((0, 640, 960, 720), fill="#aab2bb")
    for rack_index in range(4):
        left = 50 + rack_index * 220
        drawing.rectangle((left, 60, left + 200, 670), fill="#0d1013", outline="#59636e", width=4)
        for unit_index in range(11):
            top = 80 + unit_index * 52
            drawing.rectangle((left + 14, top, left + 186, top + 42), fill="#39424d")
            for port_index in range(5):
                port_left = left + 24 + port_index * 22
                drawing.rectangle((port_left, top + 14, port_left + 14, top + 28), fill="#14181d")
            light_color = "#ffb020" if (rack_index * 3 + unit_index) % 7 == 0 else "#3ddc84"
            drawing.ellipse((left + 162, top + 16, left + 172, top + 26), fill=light_color)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def draw_pdf(title: str, lines: list[str]) -> bytes:
    page = Image.new("L", (595, 842), "white")
    drawing = ImageDraw.Draw(page)
    drawing.text((60, 70), title, font_size=24)
    drawing.multiline_text((60, 130), "\n".join(lines), font_size=14, spacing=14)
    output = io.BytesIO()
    page.save(output, "PDF", quality=90)
    return output.getvalue()


def build_waveform(duration_sec: int) -> list[int]:
    """Levels from 15 to 95 that rise and fall like syllables."""
    return [
        15 + round(80 * abs(math.sin(index * 0.9 + duration_sec) * math.sin(index * 0.23 + 1)))
        for index in range(WAVEFORM_LENGTH)
    ]


def synthesize_voice_note(duration_sec: int) -> bytes:
    """A WAV file with a tone whose volume follows `build_waveform`."""
    period_length = SAMPLE_RATE // TONE_HERTZ
    period_count = duration_sec * TONE_HERTZ // WAVEFORM_LENGTH
    output = io.BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(2)
        file.setframerate(SAMPLE_RATE)
        for level in build_waveform(duration_sec):
            samples = (
                round(level * 60 * math.sin(math.tau * index / period_length))
                for index in range(period_length)
            )
            file.writeframes(struct.pack(f"<{period_length}h", *samples) * period_count)
    return output.getvalue()
