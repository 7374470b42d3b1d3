from tests.support.projects import (  # noqa: F401
    banking,
    create_project,
    data_center,
    khalid,
    layla,
    set_members,
)
