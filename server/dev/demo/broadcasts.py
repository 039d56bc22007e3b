from dev.demo.context import Demo


async def create_demo_data(demo: Demo) -> None: ...
