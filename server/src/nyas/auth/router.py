from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from nyas.auth import challenges, service, sessions
from nyas.auth.dependencies import StaffActor
from nyas.auth.models import User
from nyas.auth.schemas import (
    AccountRead,
    ChallengeRead,
    CodeRequest,
    CodeVerification,
    ProfileUpdate,
    SessionRead,
    SignInRead,
)
from nyas.core.context import Context, Now, Transaction
from nyas.core.database import get_record
from nyas.core.errors import MailUnavailableError
from nyas.core.pagination import Page, PageQuery
from nyas.core.rate_limits import enforce_rate_limit, get_client_address

CODE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_CLIENT = 60
MAX_CODES_PER_CLIENT_AND_EMAIL = 10

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request")
async def request_code(
    body: CodeRequest, request: Request, context: Context, now: Now
) -> ChallengeRead:
    client_key = f"sign-in:{get_client_address(request)}"
    for key, limit in [
        (f"{client_key}:{body.email}", MAX_CODES_PER_CLIENT_AND_EMAIL),
        (client_key, MAX_CODES_PER_CLIENT),
    ]:
        await enforce_rate_limit(context, key=key, limit=limit, window=CODE_LIMIT_WINDOW)
    async with context.begin_transaction() as session:
        challenge, code = await challenges.create_challenge(
            session, email=body.email, secret_key=context.settings.secret_key, now=now
        )
    try:
        await context.adapters.mailer.send(challenges.build_code_message(body.email, code))
    except MailUnavailableError as error:
        # The challenge stays open for a code from `nyas create-sign-in-code`.
        error.params.update(challenge_id=str(challenge.id), code_length=challenge.code_length)
        raise
    return ChallengeRead(challenge_id=challenge.id, code_length=challenge.code_length)


@router.post("/verify")
async def verify_code(body: CodeVerification, context: Context) -> SignInRead:
    email = await challenges.redeem_code(context, challenge_id=body.challenge_id, code=body.code)
    return await service.sign_in(context, email=email, device_name=body.device_name)


@router.get("/me")
async def get_account(
    actor: StaffActor, session: Transaction, context: Context, now: Now
) -> AccountRead:
    await sessions.record_activity(session, actor=actor, now=now)
    user = await get_record(session, User, actor.user_id)
    return service.describe_account(user, context.settings)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, actor: StaffActor, session: Transaction, context: Context, now: Now
) -> AccountRead:
    user = await get_record(session, User, actor.user_id, for_update=True)
    changes = body.get_changes()
    await service.change_user(session, user=user, changes=changes, actor_id=user.id, now=now)
    return service.describe_account(user, context.settings)


@router.post("/sign-out", status_code=204)
async def sign_out(actor: StaffActor, session: Transaction) -> None:
    await sessions.revoke_session(session, session_id=actor.session_id, actor=actor)


@router.get("/sessions")
async def list_sessions(
    query: Annotated[PageQuery, Query()], actor: StaffActor, session: Transaction, now: Now
) -> Page[SessionRead]:
    return await sessions.list_sessions(session, query=query, actor=actor, now=now)


@router.delete("/sessions", status_code=204)
async def revoke_other_sessions(actor: StaffActor, session: Transaction) -> None:
    await sessions.revoke_user_sessions(
        session, user_id=actor.user_id, kept_session_id=actor.session_id
    )


@router.delete("/sessions/{id}", status_code=204)
async def revoke_session(id: UUID, actor: StaffActor, session: Transaction) -> None:
    await sessions.revoke_session(session, session_id=id, actor=actor)
