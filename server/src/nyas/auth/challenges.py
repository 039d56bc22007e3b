"""One-time sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta
from email.message import EmailMessage
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.errors import CodeExpiredError, CodeIncorrectError
from nyas.auth.models import RecoveryCode, SignInChallenge
from nyas.core.context import AppContext

CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_ATTEMPTS = 5
SHORT_CODE_LENGTH = 6
LONG_CODE_LENGTH = 10
# An address gets long codes after this many wrong attempts in `GUESSING_WINDOW`, or with this
# many open challenges, which an attacker could otherwise collect before the first guess.
GUESSING_THRESHOLD = 20
GUESSING_WINDOW = timedelta(days=1)


async def create_challenge(
    session: AsyncSession, *, email: str, secret_key: SecretStr, now: datetime
) -> tuple[SignInChallenge, str]:
    """Return a new challenge and its code, of which only the hash is stored."""
    code = _generate_code(await _get_code_length(session, email, now))
    challenge = SignInChallenge(
        created_at=now,
        email=email,
        code_hash=_hash_code(secret_key, email, code),
        code_length=len(code),
        expires_at=now + CODE_LIFETIME,
    )
    session.add(challenge)
    return challenge, code


async def create_recovery_code(
    session: AsyncSession, *, email: str, secret_key: SecretStr, now: datetime
) -> str:
    """Return a code as long as the one that the app is waiting for."""
    open_code_length = await session.scalar(
        select(SignInChallenge.code_length)
        .where(SignInChallenge.email == email, _is_open(now))
        .order_by(SignInChallenge.created_at.desc())
        .limit(1)
    )
    code = _generate_code(open_code_length or await _get_code_length(session, email, now))
    code_hash = _hash_code(secret_key, email, code)
    await session.merge(
        RecoveryCode(email=email, code_hash=code_hash, expires_at=now + CODE_LIFETIME)
    )
    return code


async def redeem_code(context: AppContext, *, challenge_id: UUID, code: str) -> str:
    """Use up the challenge and return its e-mail address. A wrong attempt commits, then raises."""
    now = context.get_now()
    async with context.begin_transaction() as session:
        challenge = await session.scalar(
            select(SignInChallenge)
            .where(SignInChallenge.id == challenge_id, _is_open(now))
            .with_for_update()
        )
        if challenge is None:
            raise CodeExpiredError(f"challengeId {challenge_id} is unknown, used or expired")
        code_hash = _hash_code(context.settings.secret_key, challenge.email, code)
        if hmac.compare_digest(code_hash, challenge.code_hash) or await _redeem_recovery_code(
            session, challenge.email, code_hash, now
        ):
            challenge.is_used = True
            return challenge.email
        challenge.wrong_attempt_count += 1
    remaining_attempts = MAX_WRONG_ATTEMPTS - challenge.wrong_attempt_count
    raise CodeIncorrectError(
        "code does not match challengeId", remaining_attempts=remaining_attempts
    )


def build_code_message(email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = "Your Nyas sign-in code"
    message.set_content(
        f"Your Nyas sign-in code is {code}\n\n"
        "It works once, for 10 minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    )
    return message


async def delete_expired_challenges(context: AppContext) -> None:
    now = context.get_now()
    async with context.begin_transaction() as session:
        await session.execute(
            delete(SignInChallenge).where(SignInChallenge.expires_at < now - GUESSING_WINDOW)
        )
        await session.execute(delete(RecoveryCode).where(RecoveryCode.expires_at < now))


def _is_open(now: datetime) -> ColumnElement[bool]:
    return and_(
        ~SignInChallenge.is_used,
        SignInChallenge.expires_at > now,
        SignInChallenge.wrong_attempt_count < MAX_WRONG_ATTEMPTS,
    )


async def _get_code_length(session: AsyncSession, email: str, now: datetime) -> int:
    statement = select(
        func.coalesce(func.sum(SignInChallenge.wrong_attempt_count), 0),
        func.count().filter(_is_open(now)),
    ).where(SignInChallenge.email == email, SignInChallenge.created_at > now - GUESSING_WINDOW)
    wrong_attempt_count, open_challenge_count = (await session.execute(statement)).one()
    is_under_attack = max(wrong_attempt_count, open_challenge_count) >= GUESSING_THRESHOLD
    return LONG_CODE_LENGTH if is_under_attack else SHORT_CODE_LENGTH


async def _redeem_recovery_code(
    session: AsyncSession, email: str, code_hash: bytes, now: datetime
) -> bool:
    deleted_email = await session.scalar(
        delete(RecoveryCode)
        .where(
            RecoveryCode.email == email,
            RecoveryCode.code_hash == code_hash,
            RecoveryCode.expires_at > now,
        )
        .returning(RecoveryCode.email)
    )
    return deleted_email is not None


def _generate_code(length: int) -> str:
    return str(secrets.randbelow(10**length)).zfill(length)


def _hash_code(secret_key: SecretStr, email: str, code: str) -> bytes:
    return hmac.digest(secret_key.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256")
