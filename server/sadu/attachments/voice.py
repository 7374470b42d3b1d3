"""The length of a voice note. It is decoded, because a header can omit the length or misstate it."""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import BinaryIO

from fastapi import UploadFile

from sadu.attachments.errors import VoiceNoteTooLongError
from sadu.core.errors import InvalidRequestError

MAX_VOICE_SECONDS = 5 * 60
# A phone stops its recorder a moment after the limit.
MAX_DECODED_SECONDS = MAX_VOICE_SECONDS + 5
# Five minutes of uncompressed 48 kHz mono audio.
MAX_VOICE_BYTES = 30 * 1024 * 1024
# -P keeps this package's modules from shadowing the decoder's imports.
DECODER_COMMAND = (sys.executable, "-P", str(Path(__file__).with_name("voice_decoder.py")))

# The worker count bounds the number of decoder processes.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="voice")


async def measure_voice_note(file: UploadFile) -> int:
    """Return the length in seconds, from 1 to MAX_VOICE_SECONDS, and rewind `file`."""
    if (file.size or 0) > MAX_VOICE_BYTES:
        raise VoiceNoteTooLongError(f"Voice note exceeds {MAX_VOICE_BYTES} bytes")
    seconds = await asyncio.get_running_loop().run_in_executor(executor, run_decoder, file.file)
    await file.seek(0)
    if seconds > MAX_DECODED_SECONDS:
        raise VoiceNoteTooLongError(f"Voice note exceeds {MAX_VOICE_SECONDS} seconds")
    if seconds == 0:
        raise InvalidRequestError("file: a voice note must be AAC, Opus, MP3 or 16-bit WAV audio")
    return min(max(round(seconds), 1), MAX_VOICE_SECONDS)


def run_decoder(source: BinaryIO) -> float:
    """Return the decoded seconds, or 0 if `source` crashed the decoder or exceeded its CPU time."""
    command = [*DECODER_COMMAND, str(MAX_DECODED_SECONDS)]
    result = subprocess.run(command, input=source.read(), capture_output=True)
    has_ended_by_signal = result.returncode < 0
    if has_ended_by_signal:
        return 0
    result.check_returncode()
    return float(result.stdout)
