from datetime import timedelta
from typing import NamedTuple

from dev.sample.context import Sample
from dev.sample.projects_time import load_time
from sadu.projects.models import Project, Task, TaskStatus
from sadu.projects.schemas import TaskCreationInput
from sadu.projects.service import create_project, set_project_members
from sadu.projects.task_service import create_task, set_task_status


class SampleTask(NamedTuple):
    title: str
    assignee: str | None
    status: TaskStatus
    due_in_days: int | None = None
    description: str = ""


class SampleProject(NamedTuple):
    name: str
    description: str
    lead: str
    members: list[str]
    tasks: list[SampleTask]


PROJECTS = {
    "banking": SampleProject(
        "Mobile Banking",
        "Transfers, bill payments and cards in the retail app.",
        "layla",
        ["sara", "omar", "priya", "hessa"],
        [
            SampleTask(
                "Review transfer limits",
                "sara",
                "todo",
                3,
                "Compare the daily and per-transfer limits with the latest compliance circular, "
                "and list the screens that show them.",
            ),
            SampleTask(
                "Fix the OTP resend timer",
                "sara",
                "in_progress",
                -2,
                "The countdown restarts when the app returns from the background.",
            ),
            SampleTask("Biometric sign-in", "sara", "done", -12),
            SampleTask("Bill payment receipts", "omar", "in_progress", 5),
            SampleTask("Card freeze and unfreeze", "omar", "done", -20),
            SampleTask("Regression pass on build 412", "priya", "done", -1),
            SampleTask("Store listing screenshots", None, "todo"),
        ],
    ),
    "data_center": SampleProject(
        "Riyadh Data Center",
        "Moving production to the new hall before the summer freeze.",
        "khalid",
        ["sara", "omar", "noura", "fahad"],
        [
            SampleTask("Write the failover runbook", "sara", "in_progress", 0),
            SampleTask("Inventory the legacy racks", "sara", "done", -25),
            SampleTask("Load test the new gateway", "omar", "todo", 9),
            SampleTask("توريد وحدات التبريد", "fahad", "in_progress", 14),
        ],
    ),
    "portal": SampleProject(
        "بوابة الموظفين",
        "الإجازات والرواتب والخطابات في مكان واحد.",
        "layla",
        ["sara", "noura", "hessa", "maha"],
        [
            SampleTask(
                "مراجعة نموذج طلب الإجازة",
                "noura",
                "todo",
                2,
                "مطابقة الحقول مع سياسة الإجازات المحدّثة، وتدوين ملاحظات الموارد البشرية.",
            ),
            SampleTask("توثيق متطلبات قسيمة الراتب", "noura", "in_progress", -3),
            SampleTask("مقابلات المستخدمين", "noura", "done", -15),
            SampleTask("تصميم الصفحة الرئيسية", "hessa", "done", -8),
            SampleTask("Single sign-on for the portal", "sara", "in_progress"),
        ],
    ),
    "transformation": SampleProject(
        "التحول الرقمي",
        "أتمتة إجراءات المشتريات والمالية.",
        "khalid",
        ["noura", "fahad", "reem", "turki"],
        [
            SampleTask("رسم مسار اعتماد الفواتير", "noura", "in_progress", 1),
            SampleTask("حصر النماذج الورقية", "noura", "done", -30),
            SampleTask("ربط الفوترة الإلكترونية", "reem", "in_progress", 20),
            SampleTask("مراجعة عقد التوقيع الرقمي", "turki", "done", -6),
        ],
    ),
}


async def load_projects(sample: Sample) -> None:
    projects: dict[str, Project] = {}
    tasks: list[Task] = []
    today = sample.now.astimezone(sample.organization.zone_info).date()
    async with sample.begin(timedelta(hours=5)) as transaction:
        for key, definition in PROJECTS.items():
            lead = sample.users[definition.lead]
            project = await create_project(transaction, lead, definition.name, definition.description)
            member_ids = [sample.users[username].id for username in definition.members]
            await set_project_members(transaction, lead, project, member_ids, [lead.id])
            projects[key] = project
            for title, assignee, status, due_in_days, description in definition.tasks:
                fields = TaskCreationInput(
                    title=title,
                    description=description,
                    assignee_id=sample.users[assignee].id if assignee else None,
                    due_date=None if due_in_days is None else today + timedelta(days=due_in_days),
                )
                # Members add their own work; the lead assigns only what has not been started.
                creator = sample.users[assignee] if assignee and status != "todo" else lead
                tasks.append(await create_task(transaction, creator, project, fields))
                await set_task_status(transaction, tasks[-1], status)
    await load_time(sample, projects, tasks)
