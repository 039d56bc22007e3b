from nyas.core.context import AppContext


async def send_due_broadcasts(context: AppContext) -> None: ...
