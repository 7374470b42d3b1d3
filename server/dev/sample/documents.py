from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from pathlib import Path

from dev.sample.context import Sample
from sadu.attachments.uploads import detect_mime
from sadu.documents import access, administration, routing, service
from sadu.documents.extraction import extract_text
from sadu.documents.models import DocumentVersion, Folder
from sadu.documents.schemas import DocumentApproval, DocumentRejection, FolderGrant
from sadu.documents.tasks import save_text

DATA_DIRECTORY = Path(__file__).parent / "documents_data"
# Operations is granted user by user, so that majed has an empty library.
STAFF = ("Technology", "المشتريات", "المالية", "الموارد البشرية", "الشؤون القانونية", "khalid", "abdullah")


@dataclass(frozen=True)
class SampleFolder:
    """`readers` and `writers` are usernames or department names."""

    name: str
    parent: str | None = None
    readers: tuple[str, ...] = ()
    writers: tuple[str, ...] = ()
    approvers: tuple[str, ...] = ()


@dataclass(frozen=True)
class SampleDocument:
    """`approvals` are the comments of the first approvers, and `rejection` that of the next one."""

    name: str
    source: str
    folder: str
    uploader: str
    age_hours: int
    approvers: tuple[str, ...] = ()
    approvals: tuple[str, ...] = ()
    rejection: str = ""


FOLDERS = [
    SampleFolder("الموارد البشرية", readers=STAFF, writers=("الموارد البشرية",)),
    SampleFolder("Finance", readers=STAFF, writers=("المالية",)),
    SampleFolder("Invoices", "Finance", writers=("Technology",), approvers=("layla", "reem")),
    SampleFolder("طلبات الشراء", "Finance", writers=("Technology",), approvers=("fahad", "reem")),
    SampleFolder("العقود", writers=("المشتريات", "الشؤون القانونية", "khalid")),
    SampleFolder("Technology", writers=("Technology", "khalid")),
    SampleFolder("Mobile Banking", "Technology"),
    SampleFolder("بوابة الموظفين", "Technology"),
]

DOCUMENTS = [
    SampleDocument("Expense Guide.docx", "expense-guide.docx", "Finance", "reem", 400),
    SampleDocument("Office floor plan.png", "floor-plan.png", "Technology", "khalid", 170),
    SampleDocument("Leave Policy.pdf", "leave-policy-en.pdf", "الموارد البشرية", "maha", 27),
    SampleDocument("سياسة الإجازات.pdf", "leave-policy-ar.pdf", "الموارد البشرية", "maha", 26),
    SampleDocument(
        "Test devices invoice.pdf",
        "invoice-en.pdf",
        "Invoices",
        "sara",
        75,
        approvals=("Matches the order.",),
    ),
    SampleDocument(
        "طلب شراء تراخيص.pdf",
        "purchase-request-ar.pdf",
        "طلبات الشراء",
        "noura",
        100,
        rejection="نحتاج إلى ثلاثة عروض أسعار قبل الاعتماد.",
    ),
    SampleDocument(
        "Cloud hosting agreement.pdf",
        "cloud-agreement-en.pdf",
        "العقود",
        "khalid",
        3,
        approvers=("layla", "sara", "reem"),
        approvals=("The service level fits our launch plan.",),
    ),
    SampleDocument(
        "عقد الصيانة السنوي.pdf",
        "maintenance-contract-ar.pdf",
        "العقود",
        "fahad",
        2,
        approvers=("turki", "noura", "reem"),
        approvals=("البنود مطابقة للنموذج المعتمد.",),
    ),
]

# Browser tests load the sample many times in one process.
extract_cached_text = cache(extract_text)


def build_grant(sample: Sample, grantee: str, can_write: bool) -> FolderGrant:
    if grantee in sample.users:
        return FolderGrant(user_id=sample.users[grantee].id, can_write=can_write)
    return FolderGrant(department_id=sample.departments[grantee].id, can_write=can_write)


async def load_folders(sample: Sample) -> dict[str, Folder]:
    administrator = sample.users["abdullah"]
    folders: dict[str, Folder] = {}
    async with sample.begin(timedelta(days=90)) as transaction:
        for item in FOLDERS:
            parent_id = folders[item.parent].id if item.parent else None
            folder = await administration.create_folder(transaction, administrator, parent_id, item.name)
            folders[item.name] = folder
            for grantee in {*item.readers, *item.writers}:
                grant = build_grant(sample, grantee, grantee in item.writers)
                await administration.grant_permission(transaction, administrator, folder.id, grant)
            if item.approvers:
                approver_ids = [sample.users[username].id for username in item.approvers]
                await administration.set_folder_route(transaction, administrator, folder.id, approver_ids)
    return folders


async def upload_document(sample: Sample, item: SampleDocument, folder: Folder) -> DocumentVersion:
    path = DATA_DIRECTORY / item.source
    stored_file = await sample.runtime.storage.save_bytes(path.read_bytes())
    file = service.IncomingFile(stored_file, item.name, detect_mime(None, item.name))
    async with sample.begin(timedelta(hours=item.age_hours)) as transaction:
        document = await service.add_document(transaction, sample.users[item.uploader], folder.id, file)
        version = await access.get_current_version(transaction, document)
        await save_text(transaction, version.id, extract_cached_text(path, item.source))
        if item.approvers:
            approver_ids = [sample.users[username].id for username in item.approvers]
            await administration.set_document_route(
                transaction, sample.users["abdullah"], document.id, approver_ids
            )
    return version


async def record_decisions(sample: Sample, item: SampleDocument, version: DocumentVersion) -> None:
    usernames = item.approvers or next(folder.approvers for folder in FOLDERS if folder.name == item.folder)
    approvers = (sample.users[username] for username in usernames)
    async with sample.begin(timedelta(hours=item.age_hours, minutes=-50)) as transaction:
        for comment in item.approvals:
            approval = DocumentApproval(version=version.number, sha256=version.sha256, comment=comment)
            await routing.approve_document(transaction, next(approvers), version.document_id, approval)
        if item.rejection:
            rejection = DocumentRejection(
                version=version.number, sha256=version.sha256, comment=item.rejection
            )
            await routing.reject_document(transaction, next(approvers), version.document_id, rejection)


async def load_documents(sample: Sample) -> None:
    folders = await load_folders(sample)
    for item in DOCUMENTS:
        await record_decisions(sample, item, await upload_document(sample, item, folders[item.folder]))
