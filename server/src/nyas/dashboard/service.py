from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import User
from nyas.broadcasts.summary import get_broadcast_summary
from nyas.comments.summary import count_pending_comments
from nyas.core.permissions import STAFF_ROLES, Actor, Permission
from nyas.dashboard.schemas import DashboardRead, SetupProgress
from nyas.donations.models import Donation
from nyas.donations.summary import get_donation_summary
from nyas.events.summary import get_event_summary
from nyas.impact.summary import count_pending_testimonials
from nyas.inquiries.summary import count_unread_inquiries
from nyas.receipts.summary import get_trust_name
from nyas.registrations.summary import count_new_registrations
from nyas.volunteers.summary import count_pending_volunteers


async def get_dashboard(session: AsyncSession, *, actor: Actor, now: datetime) -> DashboardRead:
    dashboard = DashboardRead(trust_name=await get_trust_name(session))
    if actor.has_permission(Permission.DONATIONS):
        dashboard.donations = await get_donation_summary(session, now.date())
        dashboard.setup = await _get_setup_progress(session, actor, dashboard.trust_name)
    if actor.has_permission(Permission.EVENTS):
        dashboard.events = await get_event_summary(session, now)
    if actor.has_permission(Permission.BROADCASTS):
        dashboard.broadcasts = await get_broadcast_summary(session, now)
    if actor.has_permission(Permission.INBOX):
        dashboard.unread_inquiries = await count_unread_inquiries(session)
    if actor.has_permission(Permission.VOLUNTEERS):
        dashboard.pending_volunteers = await count_pending_volunteers(session)
    if actor.has_permission(Permission.REGISTRATIONS):
        dashboard.new_registrations = await count_new_registrations(session)
    if actor.has_permission(Permission.COMMENTS):
        dashboard.pending_comments = await count_pending_comments(session)
    if actor.has_permission(Permission.TESTIMONIALS):
        dashboard.pending_testimonials = await count_pending_testimonials(session)
    return dashboard


async def _get_setup_progress(
    session: AsyncSession, actor: Actor, trust_name: str | None
) -> SetupProgress:
    statement = select(
        exists().where(User.role.in_(STAFF_ROLES), User.id != actor.user_id),
        exists().select_from(Donation),
    )
    has_other_staff, has_donation = (await session.execute(statement)).one()
    return SetupProgress(
        has_trust_details=trust_name is not None,
        has_other_staff=has_other_staff,
        has_donation=has_donation,
    )
