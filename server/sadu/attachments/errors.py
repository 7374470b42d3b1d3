from sadu.core.errors import ApiError


class VoiceNoteTooLongError(ApiError):
    code = "voice_note_too_long"
    status_code = 422
