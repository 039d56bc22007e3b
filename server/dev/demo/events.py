from datetime import date, datetime, time, timedelta
from typing import Any

from dev.demo.context import HINDI_NAMES, Demo

TUESDAY, SUNDAY = 1, 6


async def create_demo_data(demo: Demo) -> None:
    today = demo.now.date()
    series_start = today - timedelta(weeks=10)
    demo.set_age(timedelta(days=20))

    await create_event(demo, "Morning arti", "arti", series_start, "06:00", 45, repeat="daily")
    evening_arti = await create_event(
        demo, "Evening arti", "arti", series_start, "18:30", 45, repeat="daily"
    )
    chalisa = await create_event(
        demo,
        "Hanuman Chalisa",
        "chalisa",
        find_weekday(series_start, TUESDAY),
        "19:00",
        60,
        repeat="weekly",
        capacity=120,
        description="Eleven recitations together, followed by prasad. Booklets are provided.",
    )
    satsang = await create_event(
        demo,
        "Sunday satsang",
        "satsang",
        find_weekday(series_start, SUNDAY),
        "10:00",
        120,
        repeat="weekly",
        venue="Satsang bhavan",
        capacity=300,
        description="Bhajans, and a discourse on the Bhagavad Gita by Swamiji.",
    )
    bhandara = await create_event(
        demo,
        "Community bhandara",
        "community",
        today + timedelta(days=4),
        "11:00",
        180,
        venue="Courtyard",
        capacity=200,
        description="A free meal for all, served in four sittings. Please bring your own bottle.",
    )
    await create_event(
        demo,
        "श्रीमद्भागवत कथा ज्ञान यज्ञ एवं भजन संध्या, पूज्य स्वामी जी के सान्निध्य में",
        "other",
        today + timedelta(days=12),
        "16:00",
        2 * 24 * 60 + 180,
        venue="Satsang bhavan",
    )
    await create_event(
        demo,
        "Free eye check-up camp",
        "community",
        today - timedelta(days=8),
        "09:00",
        240,
        repeat="monthly",
        venue="Clinic",
        capacity=60,
    )

    tomorrow = today + timedelta(days=1)
    next_sunday = find_weekday(tomorrow, SUNDAY)
    await demo.post(
        f"/events/{satsang['id']}/occurrences/{next_sunday + timedelta(weeks=1)}/cancel"
    )
    await demo.send(
        "PATCH",
        f"/events/{evening_arti['id']}/occurrences/{today + timedelta(days=6)}",
        venue="Courtyard",
    )
    await create_rsvps(demo, chalisa, find_weekday(tomorrow, TUESDAY), split_seats(demo, 86))
    await create_rsvps(demo, satsang, next_sunday, split_seats(demo, 24))
    # The last three parties are waitlisted, and the cancellation promotes the first of them.
    party_sizes = [*split_seats(demo, 198), 2, 2, 4, 2]
    rsvps = await create_rsvps(demo, bhandara, today + timedelta(days=4), party_sizes)
    await demo.post(f"/rsvps/{rsvps[-4]['id']}/cancel")


def find_weekday(date_from: date, weekday: int) -> date:
    return date_from + timedelta(days=(weekday - date_from.weekday()) % 7)


async def create_event(
    demo: Demo,
    title: str,
    event_type: str,
    day: date,
    start_time: str,
    duration_minutes: int,
    **fields: object,
) -> Any:
    start = datetime.combine(day, time.fromisoformat(start_time), demo.now.tzinfo)
    end = start + timedelta(minutes=duration_minutes)
    times = {"start": start.isoformat(), "end": end.isoformat()}
    return await demo.post(
        "/events", title=title, type=event_type, **times, **{"venue": "Main hall"} | fields
    )


def split_seats(demo: Demo, seat_count: int) -> list[int]:
    party_sizes: list[int] = []
    while sum(party_sizes) < seat_count:
        party_sizes.append(min(demo.random.randint(1, 6), seat_count - sum(party_sizes)))
    return party_sizes


async def create_rsvps(demo: Demo, event: Any, day: date, party_sizes: list[int]) -> list[Any]:
    people = demo.create_people(len(party_sizes))
    people[-5]["name"] = HINDI_NAMES[-1]
    del people[-4]["email"]
    rsvps = []
    for index, (person, party_size) in enumerate(zip(people, party_sizes, strict=True)):
        demo.set_age(timedelta(hours=len(people) - index))
        body = {"eventId": event["id"], "occurrenceDate": str(day), "guests": party_size - 1}
        rsvps.append(await demo.post("/rsvps", **body, **person))
    return rsvps
