from datetime import datetime, timedelta

from dev.demo.context import Demo
from dev.push_sender import PushMode
from nyas.broadcasts.delivery import send_due_broadcasts

TOPIC_LABELS = {
    "daily-arti": "Daily arti",
    "festivals": "Festivals",
    "satsang": "सत्संग",
    "seva": "Seva and volunteering",
}
HISTORY_DAY_COUNT = 6


async def create_demo_data(demo: Demo) -> None:
    today = demo.now.replace(hour=0, minute=0, second=0, microsecond=0)

    def get_time(day_offset: int, hour: float) -> datetime:
        return today + timedelta(days=day_offset, hours=hour)

    demo.set_age(timedelta(days=HISTORY_DAY_COUNT + 2))
    for key, label in TOPIC_LABELS.items():
        await demo.post("/topics", key=key, label=label)

    await demo.post(
        "/broadcasts",
        title="Morning darshan",
        body="Doors open at 5:45. Arti begins at 6.",
        topic="daily-arti",
        sendAt=get_time(-HISTORY_DAY_COUNT, 5.5).isoformat(),
        repeat="daily",
    )
    await demo.post(
        "/broadcasts",
        title="Kitchen seva this weekend",
        body="We need ten more hands for the annadanam. Tell the office if you can come.",
        topic="seva",
        sendAt=get_time(-1, 17).isoformat(),
    )
    for day_offset in range(-HISTORY_DAY_COUNT, 0):
        run_at = get_time(day_offset, 5.5)
        await run_delivery(demo, run_at, "fail" if day_offset == -2 else "deliver")
        await run_delivery(demo, run_at + timedelta(minutes=1))
    for minute in range(4):
        await run_delivery(demo, get_time(-1, 17) + timedelta(minutes=minute), "fail")
    await run_delivery(demo, min(get_time(0, 5.5), demo.now))

    demo.set_age(timedelta(0))
    await create_upcoming_broadcasts(demo, tomorrow=get_time(1, 0))


async def create_upcoming_broadcasts(demo: Demo, *, tomorrow: datetime) -> None:
    await demo.post(
        "/broadcasts",
        title="Prasad counter has moved",
        body="From today, collect prasad at the east gate, beside the book stall.",
        topic="festivals",
    )
    await demo.post(
        "/broadcasts",
        title="साप्ताहिक सत्संग आज शाम",
        body="आज शाम 7 बजे मुख्य सभागार में सत्संग होगा। सपरिवार पधारें 🙏",
        topic="satsang",
        link="https://example.org/live",
        sendAt=(tomorrow + timedelta(days=2, hours=16)).isoformat(),
        repeat="weekly",
    )
    paused = await demo.post(
        "/broadcasts",
        title="Gaushala visit",
        body="The gaushala is open to visitors from 8 to 11. Fodder is at the gate.",
        topic="seva",
        sendAt=(tomorrow + timedelta(hours=7)).isoformat(),
        repeat="alternate",
    )
    await demo.post(f"/broadcasts/{paused['id']}/pause")


async def run_delivery(demo: Demo, time: datetime, mode: PushMode = "deliver") -> None:
    demo.adapters.clock.set_time(time)
    demo.adapters.push_sender.mode = mode
    await send_due_broadcasts(demo.context)
