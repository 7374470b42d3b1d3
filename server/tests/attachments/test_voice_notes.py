import struct
import sys

import pytest

from tests.support.uploads import encode_silence, read_stored_bytes, upload_file


async def upload_voice_note(client, content, **fields):
    return await upload_file(client, content, "voice-note.m4a", "audio/mp4", kind="voice", **fields)


def declare_packet_count(packet_count):
    """A short MP4 whose stsz and stsc boxes declare `packet_count` packets of the first one's size."""
    content = bytearray(encode_silence(1))
    sizes_offset, chunks_offset = content.index(b"stsz"), content.index(b"stsc")
    [packet_size] = struct.unpack_from(">I", content, sizes_offset + 16)
    struct.pack_into(">II", content, sizes_offset + 8, packet_size, packet_count)
    struct.pack_into(">I", content, chunks_offset + 16, packet_count)
    return bytes(content)


async def test_voice_note_keeps_its_bytes_and_levels(sara, runtime):
    content = encode_silence(2)

    response = await upload_voice_note(sara, content, waveform=[0, 55, 100])

    assert (response.json()["waveform"], await read_stored_bytes(runtime, response)) == (
        [0, 55, 100],
        content,
    )


@pytest.mark.parametrize(
    ("container_format", "codec", "container_options"),
    [
        ("mp4", "aac", {}),
        # As a browser records it: with no length in the header.
        ("webm", "libopus", {"live": "1"}),
        ("ogg", "libopus", {}),
        ("mp3", "libmp3lame", {}),
        ("wav", "pcm_s16le", {}),
    ],
)
async def test_length_is_measured_and_not_taken_from_the_client(
    sara, container_format, codec, container_options
):
    content = encode_silence(7, container_format, codec, **container_options)

    response = await upload_voice_note(sara, content, durationSec=100)

    assert response.json()["durationSec"] == 7


async def test_recording_that_stopped_just_after_the_limit_is_accepted(sara):
    response = await upload_voice_note(sara, encode_silence(301))

    assert response.json()["durationSec"] == 300


async def test_voice_note_over_five_minutes_is_refused_whatever_it_declares(sara):
    response = await upload_voice_note(sara, encode_silence(310), durationSec=10)

    assert response.json()["code"] == "voice_note_too_long"


@pytest.mark.parametrize(
    "content",
    [
        b"not audio",
        encode_silence(2)[:100],
        encode_silence(2, "flac", "flac"),
        encode_silence(2, "wav", "pcm_u8"),
    ],
    ids=["text", "cut before any audio", "other format", "other codec"],
)
async def test_file_without_accepted_audio_is_refused(sara, content):
    response = await upload_voice_note(sara, content)

    assert response.json()["code"] == "invalid_request"


async def test_playlist_is_refused_although_it_names_valid_audio(sara, tmp_path, monkeypatch):
    (tmp_path / "other.m4a").write_bytes(encode_silence(2))
    monkeypatch.chdir(tmp_path)

    response = await upload_voice_note(sara, b"ffconcat version 1.0\nfile other.m4a\n")

    assert response.json()["code"] == "invalid_request"


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux limits the decoder's memory")
@pytest.mark.parametrize(("packet_count", "expected_code"), [(1000, None), (20_000_000, "invalid_request")])
async def test_header_is_refused_if_it_needs_too_much_memory(sara, packet_count, expected_code):
    response = await upload_voice_note(sara, declare_packet_count(packet_count))

    assert response.json().get("code") == expected_code
