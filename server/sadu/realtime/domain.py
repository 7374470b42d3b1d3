from collections.abc import Sequence
from dataclasses import dataclass

from fastapi import APIRouter

from sadu.core.jobs import PeriodicJob
from sadu.core.schemas import Schema
from sadu.realtime.frames import AnyFrameRoute


@dataclass(frozen=True)
class Domain:
    """Everything that a package exposes to clients and to the scheduler."""

    routers: Sequence[APIRouter] = ()
    frame_routes: Sequence[AnyFrameRoute] = ()
    events: Sequence[type[Schema]] = ()
    jobs: Sequence[PeriodicJob] = ()
