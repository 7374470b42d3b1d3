import asyncio

import asyncpg
import pytest
from alembic import command

from dev.database import create_missing_database, drop_database
from dev.settings import add_database_suffix
from sadu.migration import build_alembic_config

ROW_ID = "'00000000-0000-4000-8000-000000000001'"
REVISION_0003_ROWS = f"""
    INSERT INTO organizations (id, name, time_zone, week_start, city, requires_one_time_code, created_at)
    VALUES ({ROW_ID}, 'Test', 'Asia/Riyadh', 0, 'riyadh', false, now());
    INSERT INTO users (id, organization_id, username, email, display_name, title, search_text, locale,
        must_change_password, requires_one_time_code, receives_unseen_mail, is_administrator, is_disabled,
        created_at)
    VALUES ({ROW_ID}, {ROW_ID}, 'sara', 'sara@example.com', 'Sara', '', 'sara', 'en',
        false, false, true, true, false, now());
    INSERT INTO projects (id, organization_id, name, description, is_archived, created_at)
    VALUES ({ROW_ID}, {ROW_ID}, 'Portal', '', false, now());
    INSERT INTO project_members (project_id, user_id, is_lead) VALUES ({ROW_ID}, {ROW_ID}, true);
    INSERT INTO folders (id, organization_id, name, name_key, search_text, approver_ids)
    VALUES ({ROW_ID}, {ROW_ID}, 'a', 'a', 'a', '{{}}');
    INSERT INTO documents (id, organization_id, folder_id, name, name_key, search_text, version_number,
        approver_ids, updated_at)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, 'a', 'a', 'a', 1, '{{}}', now());
    INSERT INTO document_versions (id, document_id, number, storage_key, extension, mime, size_bytes, sha256,
        uploader_id, created_at, extraction_attempt_count)
    VALUES ({ROW_ID}, {ROW_ID}, 1, 'a', '', 'text/plain', 1, 'a', {ROW_ID}, now(), 0);
    INSERT INTO approval_routes (id, document_id, version_id, submitter_id, state, is_current, active_order,
        step_count, created_at)
    VALUES ({ROW_ID}, {ROW_ID}, {ROW_ID}, {ROW_ID}, 'pending', true, 1, 1, now());
    INSERT INTO audit_entries (organization_id, actor_id, action, subject, details, created_at)
    VALUES ({ROW_ID}, {ROW_ID}, 'document.upload', 'عقد الصيانة', '{{}}', now());
"""


@pytest.fixture
async def empty_database_url(settings):
    database_url = add_database_suffix(settings.database_url, "migration")
    await drop_database(database_url)
    await create_missing_database(database_url)
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def connection(empty_database_url):
    connection = await asyncpg.connect(empty_database_url)
    yield connection
    await connection.close()


async def upgrade_database(database_url, revision):
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), revision)


async def test_revision_0004_keeps_the_rows_of_the_tables_that_it_indexes(empty_database_url, connection):
    query = "SELECT * FROM project_members, approval_routes, audit_entries"
    await upgrade_database(empty_database_url, "0003")
    await connection.execute(REVISION_0003_ROWS)
    [expected_row] = await connection.fetch(query)

    await upgrade_database(empty_database_url, "0004")

    assert await connection.fetch(query) == [expected_row]
