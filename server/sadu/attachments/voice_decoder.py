"""`python voice_decoder.py MAX_SECONDS < FILE` prints the seconds of audio, and stops past MAX_SECONDS.

It is a process of its own, because FFmpeg allocates what a header declares: gigabytes for an MP4 of 1 KB.
"""

import io
import resource
import sys
from collections.abc import Iterator
from contextlib import suppress

import av

MAX_MEMORY_BYTES = 192 * 1024 * 1024
MAX_CPU_SECONDS = 10
# FFmpeg's other formats include playlists, which would make it open the files and URLs that they name.
ACCEPTED_FORMATS = ("mp4", "webm", "ogg", "mp3", "wav")
ACCEPTED_CODECS = ("aac", "opus", "mp3float", "pcm_s16le")
FFMPEG_OPTIONS = {
    "format_whitelist": ",".join(ACCEPTED_FORMATS),
    "codec_whitelist": ",".join(ACCEPTED_CODECS),
}


def limit_resources() -> None:
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_CPU_SECONDS, MAX_CPU_SECONDS))
    # Only on Linux does RLIMIT_DATA cover memory that is allocated with mmap.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))


def count_seconds(content: bytes, max_seconds: float) -> float:
    seconds = 0.0
    # A file that is cut off counts up to the cut.
    with suppress(av.FFmpegError, MemoryError):
        for frame in decode_frames(content):
            seconds += frame.samples / frame.sample_rate
            if seconds > max_seconds:
                break
    return seconds


def decode_frames(content: bytes) -> Iterator[av.AudioFrame]:
    """Yield nothing unless `content` has exactly one audio stream, of an accepted codec."""
    with av.open(io.BytesIO(content), "r", container_options=FFMPEG_OPTIONS) as container:
        if len(container.streams.audio) != 1:
            return
        [stream] = container.streams.audio
        if stream.codec_context is None or stream.codec_context.name not in ACCEPTED_CODECS:
            return
        for packet in container.demux(stream):
            # Players skip a damaged packet too.
            with suppress(av.InvalidDataError):
                yield from stream.decode(packet)


if __name__ == "__main__":
    limit_resources()
    print(count_seconds(sys.stdin.buffer.read(), float(sys.argv[1])))
