from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.comments.models import Comment, CommentStatus


async def count_pending_comments(session: AsyncSession) -> int:
    statement = select(func.count()).where(Comment.status == CommentStatus.PENDING)
    return (await session.execute(statement)).scalar_one()
