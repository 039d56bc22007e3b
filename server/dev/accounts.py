from nyas.auth.models import User
from nyas.auth.schemas import SignInRead
from nyas.auth.service import describe_account, find_user
from nyas.auth.sessions import create_session
from nyas.core.context import AppContext
from nyas.core.permissions import Role

# The test logins: e-mail address and name.
STAFF_BY_ROLE = {
    Role.SUPER_ADMIN: ("admin@example.org", "Meera Joshi"),
    Role.CONTENT_EDITOR: ("editor@example.org", "Gopal Verma"),
    Role.MODERATOR: ("moderator@example.org", "Arjun Bhatt"),
}


async def sign_in_staff(context: AppContext, role: Role, email: str | None = None) -> SignInRead:
    """Start a session without a code, and create the user first if there is none."""
    default_email, name = STAFF_BY_ROLE[role]
    now = context.get_now()
    async with context.begin_transaction() as session:
        user = await find_user(session, email or default_email)
        if user is None:
            user = User(created_at=now, email=email or default_email, name=name, role=role)
            session.add(user)
            await session.flush()
        token = create_session(
            session, user=user, device_name=None, secret_key=context.settings.secret_key, now=now
        )
    return SignInRead(token=token, user=describe_account(user, context.settings))
