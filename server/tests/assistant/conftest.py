from tests.support.library import library  # noqa: F401
from tests.support.projects import banking, create_project, data_center, khalid, layla, set_members  # noqa: F401
