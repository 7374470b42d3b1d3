"""The length of a voice note. It is decoded, because a header can omit the length or misstate it."""

import asyncio
from collections.abc import Iterator
from contextlib import suppress
from typing import BinaryIO

import av
from fastapi import UploadFile

from sadu.attachments.errors import VoiceNoteTooLongError
from sadu.core.errors import InvalidRequestError

MAX_VOICE_SECONDS = 5 * 60
# A phone stops its recorder a moment after the limit.
MAX_DECODED_SECONDS = MAX_VOICE_SECONDS + 5
# Five minutes of uncompressed 48 kHz mono audio.
MAX_VOICE_BYTES = 30 * 1024 * 1024
# FFmpeg's other formats include playlists, which would make it open the files and URLs that they name.
ACCEPTED_FORMATS = ("mp4", "webm", "ogg", "mp3", "wav")
ACCEPTED_CODECS = ("aac", "opus", "mp3float", "pcm_s16le")
FFMPEG_OPTIONS = {
    "format_whitelist": ",".join(ACCEPTED_FORMATS),
    "codec_whitelist": ",".join(ACCEPTED_CODECS),
}


async def measure_voice_note(file: UploadFile) -> int:
    """Return the length in seconds, from 1 to MAX_VOICE_SECONDS, and rewind `file`."""
    if (file.size or 0) > MAX_VOICE_BYTES:
        raise VoiceNoteTooLongError(f"Voice note exceeds {MAX_VOICE_BYTES} bytes")
    seconds = await asyncio.to_thread(count_seconds, file.file)
    await file.seek(0)
    if seconds == 0:
        raise InvalidRequestError("file: a voice note must be AAC, Opus, MP3 or 16-bit WAV audio")
    return min(max(round(seconds), 1), MAX_VOICE_SECONDS)


def count_seconds(source: BinaryIO) -> float:
    seconds = 0.0
    # A file that is cut off counts up to the cut.
    with suppress(av.FFmpegError):
        for frame in decode_frames(source):
            seconds += frame.samples / frame.sample_rate
            if seconds > MAX_DECODED_SECONDS:
                raise VoiceNoteTooLongError(f"Voice note exceeds {MAX_VOICE_SECONDS} seconds")
    return seconds


def decode_frames(source: BinaryIO) -> Iterator[av.AudioFrame]:
    """Yield nothing unless `source` has exactly one audio stream, of an accepted codec."""
    with av.open(source, "r", container_options=FFMPEG_OPTIONS) as container:
        if len(container.streams.audio) != 1:
            return
        [stream] = container.streams.audio
        if stream.codec_context is None or stream.codec_context.name not in ACCEPTED_CODECS:
            return
        for packet in container.demux(stream):
            # Players skip a damaged packet too.
            with suppress(av.InvalidDataError):
                yield from stream.decode(packet)
