from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from reva.chat.models import Message
from reva.chat.queries import require_chat_access
from reva.core.errors import NotFoundError
from reva.core.rate_limits import RateLimit, enforce_rate_limit
from reva.moderation.accounts import require_other_player
from reva.moderation.models import Report
from reva.moderation.schemas import ReportRequest
from reva.users.models import User
from reva.users.players import is_blocked

REPORTS_PER_USER = RateLimit("reports_per_user", 20, timedelta(days=1))


async def get_visible_message_text(
    session: AsyncSession, viewer_id: UUID, author_id: UUID, message_id: UUID
) -> str:
    message = await session.scalar(select(Message).filter_by(id=message_id, author_id=author_id))
    if message is None or await is_blocked(session, viewer_id, author_id):
        raise NotFoundError(f"Message {message_id} does not exist")
    await require_chat_access(session, viewer_id, message.booking_id)
    return message.text


async def create_report(
    session: AsyncSession, reporter_id: UUID, request: ReportRequest, now: datetime
) -> None:
    await require_other_player(session, reporter_id, request.user_id)
    await enforce_rate_limit(session, REPORTS_PER_USER, str(reporter_id), now)
    report = Report(
        reporter_id=reporter_id,
        reported_user_id=request.user_id,
        reason=request.reason,
        details=request.details,
        created_at=now,
    )
    if request.message_id:
        report.message_text = await get_visible_message_text(
            session, reporter_id, request.user_id, request.message_id
        )
    session.add(report)


async def list_reports(
    session: AsyncSession, include_resolved: bool
) -> list[tuple[Report, User, User]]:
    """Return each report with its reported user and its reporter, oldest first."""
    reporter = aliased(User)
    statement = (
        select(Report, User, reporter)
        .join(User, User.id == Report.reported_user_id)
        .join(reporter, reporter.id == Report.reporter_id)
        .order_by(Report.created_at)
    )
    if not include_resolved:
        statement = statement.where(Report.resolved_at.is_(None))
    return list(await session.execute(statement))


async def resolve_report(session: AsyncSession, report_id: UUID, note: str, now: datetime) -> None:
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    report.resolved_at = now
    report.resolution_note = note
