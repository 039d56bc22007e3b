"""Routes with which the app's tests control a server on a temporary database."""

from datetime import datetime

from fastapi import APIRouter

from dev.accounts import sign_in_staff
from dev.adapters import FakeAdapters
from dev.database import delete_all_rows
from dev.mailer import get_text
from dev.push_sender import PushMode, SentPush
from dev.seed import seed_demo_trust
from nyas.auth.schemas import SignInRead
from nyas.core.context import Context, Transaction
from nyas.core.permissions import Role
from nyas.core.schemas import ApiModel
from nyas.receipts.service import require_sequence_confirmation
from nyas.scheduler import MINUTELY_JOBS


class SentMail(ApiModel):
    to: str
    subject: str
    text: str


class SessionCreate(ApiModel):
    role: Role
    email: str | None = None


class ClockUpdate(ApiModel):
    now: datetime | None


class MailerUpdate(ApiModel):
    is_available: bool


class PushSenderUpdate(ApiModel):
    mode: PushMode = "deliver"
    delay_seconds: float = 0


def build_control_router(adapters: FakeAdapters) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/reset")
    async def reset_server(context: Context) -> None:
        adapters.reset()
        await delete_all_rows(context)

    @router.post("/seed")
    async def seed_database(context: Context) -> None:
        await seed_demo_trust(context.settings)

    @router.post("/sessions")
    async def create_session(body: SessionCreate, context: Context) -> SignInRead:
        return await sign_in_staff(context, body.role, body.email)

    @router.put("/clock")
    async def set_clock(body: ClockUpdate) -> None:
        adapters.clock.set_time(body.now)

    @router.post("/scheduler")
    async def run_scheduler(context: Context) -> None:
        for job in MINUTELY_JOBS:
            await job(context)

    @router.post("/receipt-sequence/require-confirmation")
    async def pause_receipts(session: Transaction) -> None:
        await require_sequence_confirmation(session)

    @router.get("/mail")
    async def list_mail() -> list[SentMail]:
        return [
            SentMail(to=message["To"], subject=message["Subject"], text=get_text(message))
            for message in adapters.mailer.messages
        ]

    @router.put("/mail")
    async def update_mailer(body: MailerUpdate) -> None:
        adapters.mailer.is_available = body.is_available

    @router.get("/push")
    async def list_pushes() -> list[SentPush]:
        return adapters.push_sender.sent

    @router.put("/push")
    async def update_push_sender(body: PushSenderUpdate) -> None:
        adapters.push_sender.mode = body.mode
        adapters.push_sender.delay_seconds = body.delay_seconds

    return router
