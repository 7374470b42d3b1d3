import pytest

from dev.settings import PROJECT_DIRECTORY
from sadu.assistant.answers.passages import MAX_CANDIDATES
from sadu.documents import administration
from sadu.documents.tasks import extract_document_text
from tests.support.assistant import (
    add_text_document,
    ask_question,
    list_questions,
    list_titles,
    post_announcement,
)
from tests.support.documents import post_decision, upload_document
from tests.support.projects import log_time, submit_week

SAMPLE_DIRECTORY = PROJECT_DIRECTORY / "server" / "dev" / "sample" / "documents_data"
LEAVE_QUESTION = "How many days of annual leave do I get?"
LEAVE_POLICY = (
    "Annual leave\nEvery employee gets 21 days a year.\nSick leave\nThe first 30 days are paid in full."
)


@pytest.fixture
async def folder_id(library, sara):
    return await library.create_folder(writers=[sara])


@pytest.fixture
async def routed_contract(library, sara, omar, layla):
    folder_id = await library.create_folder("Routed", writers=[sara], approvers=[omar, layla])
    return await upload_document(sara, folder_id, "Maintenance contract.txt")


@pytest.fixture
async def arabic_policy(sara, folder_id):
    await upload_document(
        sara, folder_id, "سياسة.pdf", (SAMPLE_DIRECTORY / "leave-policy-ar.pdf").read_bytes()
    )
    await extract_document_text(sara.runtime)


async def test_approvals_pending_counts_documents_and_timesheets(omar, layla, banking, routed_contract):
    await post_decision(omar, routed_contract)
    await log_time(omar, banking)
    await submit_week(omar)

    turn = await ask_question(layla, "what needs my approval")

    assert (turn["emphasis"], [source["type"] for source in turn["sources"]]) == (
        "2 requests",
        ["document", "timesheet"],
    )


async def test_approvals_pending_leaves_out_a_later_step(layla, routed_contract):
    assert (await ask_question(layla, "what needs my approval"))[
        "answerText"
    ] == "Nothing is waiting for your approval."


async def test_document_status_names_the_next_approver(sara, omar, routed_contract):
    await post_decision(omar, routed_contract)

    turn = await ask_question(sara, "has the maintenance contract been approved")

    assert turn["answerText"] == "Maintenance contract.txt is waiting for Layla (step 2 of 2)."


async def test_document_status_gives_the_reason_for_a_rejection(sara, omar, routed_contract):
    await post_decision(omar, routed_contract, "reject", comment="Wrong total")

    assert (await ask_question(sara, "وش صار على عقد الصيانة"))["answerText"].endswith("مرفوض، Wrong total")


async def test_document_search_prefers_the_name(sara, folder_id):
    await add_text_document(sara, folder_id, "Travel budget.txt", "Figures")
    await add_text_document(sara, folder_id, "Minutes.txt", "We discussed the travel budget.")

    assert list_titles(await ask_question(sara, "find the travel budget file")) == ["Travel budget.txt"]


async def test_document_search_falls_back_to_the_text(sara, folder_id):
    await add_text_document(sara, folder_id, "Minutes.txt", "We discussed the generators.")

    assert list_titles(await ask_question(sara, "find a document about generators")) == ["Minutes.txt"]


@pytest.mark.parametrize(
    ("question", "expected_quote"),
    [
        (LEAVE_QUESTION, "Every employee gets 21 days a year."),
        ("how many sick days am I allowed", "The first 30 days are paid in full."),
        ("كم يوم اجازتي السنوية", "Every employee gets 21 days a year."),
        ("how many days of maternity leave do I get", None),
    ],
)
async def test_passage_search_quotes_only_a_passage_on_the_subject(sara, folder_id, question, expected_quote):
    await add_text_document(sara, folder_id, "Handbook.txt", LEAVE_POLICY)

    assert (await ask_question(sara, question))["quote"] == expected_quote


async def test_passage_from_an_arabic_pdf_has_the_printed_numbers(sara, arabic_policy):
    assert (
        "مدتها ٢١ يومًا، وتزاد إلى ٣٠ يومًا"
        in (await ask_question(sara, "كم عدد أيام الإجازة السنوية؟"))["quote"]
    )


async def test_passage_cites_its_page(sara, arabic_policy):
    [source] = (await ask_question(sara, "كم مدة إجازة الحج؟"))["sources"]

    assert (source["title"], source["page"]) == ("سياسة.pdf", 2)


async def test_passage_search_finds_a_well_named_document_among_many_matches(sara, folder_id):
    for index in range(MAX_CANDIDATES + 1):
        await upload_document(sara, folder_id, f"Memo {index}.txt", b"Annual party.\nLeave early.\nTwo days.")
    await add_text_document(sara, folder_id, "Leave policy.txt", LEAVE_POLICY)
    await extract_document_text(sara.runtime)

    assert (await ask_question(sara, LEAVE_QUESTION))["quote"] == "Every employee gets 21 days a year."


async def test_passage_search_covers_announcements(sara, administrator):
    await post_announcement(administrator, "Ramadan hours", "The office is open 10:00–16:00.")

    assert (await ask_question(sara, "what are the working hours in Ramadan"))[
        "quote"
    ] == "The office is open 10:00–16:00."


@pytest.fixture
async def revoked_reader(library, sara, omar, folder_id):
    """Omar, who was quoted the handbook and then lost access to it."""
    await add_text_document(sara, folder_id, "Handbook.txt", LEAVE_POLICY)
    permission = await library.grant(folder_id, user_id=omar.id)
    assert (await ask_question(omar, LEAVE_QUESTION))["quote"] is not None
    await library.run(administration.revoke_permission, permission.id)
    return omar


async def test_revoked_document_is_no_longer_quoted(revoked_reader):
    assert (await ask_question(revoked_reader, LEAVE_QUESTION))["quote"] is None


async def test_history_drops_a_turn_that_quoted_a_revoked_document(revoked_reader):
    assert await list_questions(revoked_reader) == []
