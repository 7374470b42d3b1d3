from sadu.core.errors import ApiError


class CallNotRingingError(ApiError):
    code = "call_not_ringing"


class CallNotActiveError(ApiError):
    code = "call_not_active"


class RoomFullError(ApiError):
    code = "room_full"


class NotInRoomError(ApiError):
    code = "not_in_room"
