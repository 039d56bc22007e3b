"""Parameter types with which a route declares who may call it."""

from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from nyas.auth.sessions import authenticate_token
from nyas.core.context import Transaction, get_context
from nyas.core.errors import ForbiddenError, UnauthenticatedError
from nyas.core.permissions import Actor, Permission

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_permission(permission: Permission | None) -> Any:
    """Build the dependency that admits holders of `permission`, or all staff for None."""

    async def get_actor(request: Request, credentials: Credentials, session: Transaction) -> Actor:
        if credentials is None:
            raise UnauthenticatedError("The Authorization header has no bearer token")
        context = await get_context(request)
        actor = await authenticate_token(
            session,
            token=credentials.credentials,
            secret_key=context.settings.secret_key,
            now=context.get_now(),
        )
        if permission is not None and not actor.has_permission(permission):
            raise ForbiddenError(f"Role {actor.role} lacks permission {permission}")
        return actor

    return Depends(get_actor)


StaffActor = Annotated[Actor, require_permission(None)]
UsersActor = Annotated[Actor, require_permission(Permission.USERS)]
DonationsActor = Annotated[Actor, require_permission(Permission.DONATIONS)]
AuditActor = Annotated[Actor, require_permission(Permission.AUDIT)]
ImpactCountersActor = Annotated[Actor, require_permission(Permission.IMPACT_COUNTERS)]
EventsActor = Annotated[Actor, require_permission(Permission.EVENTS)]
BroadcastsActor = Annotated[Actor, require_permission(Permission.BROADCASTS)]
PublishingActor = Annotated[Actor, require_permission(Permission.PUBLISHING)]
CommentsActor = Annotated[Actor, require_permission(Permission.COMMENTS)]
TestimonialsActor = Annotated[Actor, require_permission(Permission.TESTIMONIALS)]
InboxActor = Annotated[Actor, require_permission(Permission.INBOX)]
RegistrationsActor = Annotated[Actor, require_permission(Permission.REGISTRATIONS)]
VolunteersActor = Annotated[Actor, require_permission(Permission.VOLUNTEERS)]
