from nyas.core.context import AppContext


async def delete_unused_uploads(context: AppContext) -> None: ...
