from typing import Literal


class LoginNameTakenError(Exception):
    """Only the console and the command line name accounts, so this is not an error of the API."""

    def __init__(self, field_name: Literal["username", "email"], value: str) -> None:
        super().__init__(f"{field_name}: {value} belongs to another account")
        self.field_name = field_name
