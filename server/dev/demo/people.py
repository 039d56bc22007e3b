from datetime import timedelta
from itertools import cycle

from dev.demo.context import HINDI_NAMES, Demo
from dev.demo.queue_samples import INQUIRIES, PROGRAMME_SESSIONS, VOLUNTEER_APPLICATIONS

# With the three test logins and the Hindi names, the directory has 40 users.
INVENTED_USER_COUNT = 34
# The outcome of each entry, newest first. None leaves it waiting.
VOLUNTEER_ACTIONS = (None,) * 3 + ("approve",) * 7 + ("reject",) * 2 + ("approve",) * 9
INQUIRY_ACTIONS = (None, None, *("read",) * 5, "resolve", "archive")
REGISTRATION_ACTIONS = (None,) * 5 + ("confirm", "confirm", "waitlist", "confirm", "cancel") * 4


async def create_demo_data(demo: Demo) -> None:
    await create_users(demo)
    await create_volunteers(demo)
    await create_inquiries(demo)
    await create_registrations(demo)


def get_entry_age(index: int) -> timedelta:
    """Space the entries of a queue from under an hour ago to a few months ago."""
    return timedelta(minutes=25 + 170 * index**2)


async def create_users(demo: Demo) -> None:
    people = demo.create_people(INVENTED_USER_COUNT)
    people += [
        {"name": name, "email": f"bhakt{index + 1}@example.org"}
        for index, name in enumerate(HINDI_NAMES)
    ]
    user_ids = []
    for index, person in enumerate(people):
        demo.set_age(timedelta(days=400 - 10 * index))
        user_ids.append((await demo.post("/users", **person))["id"])

    updates: list[dict[str, object]] = [
        {"role": "moderator"},
        {"role": "content_editor"},
        {"active": False},
        {"active": False},
        {"phone": "+919820055555"},
    ]
    for index, (user_id, changes) in enumerate(zip(user_ids, updates, strict=False)):
        demo.set_age(get_entry_age(index))
        await demo.send("PATCH", f"/users/{user_id}", **changes)


async def create_volunteers(demo: Demo) -> None:
    people = demo.create_people(len(VOLUNTEER_ACTIONS))
    people[3]["name"] = HINDI_NAMES[2]
    entries = zip(people, VOLUNTEER_ACTIONS, cycle(VOLUNTEER_APPLICATIONS))
    for index, (person, action, (area, message)) in enumerate(entries):
        demo.set_age(get_entry_age(index))
        volunteer = await demo.post("/volunteers", **person, area=area, message=message)
        demo.set_age(get_entry_age(index) - timedelta(minutes=20))
        if action == "approve":
            await demo.post(f"/volunteers/{volunteer['id']}/approve")
        elif action == "reject":
            reason = "Available only on weekday afternoons, when the temple is closed."
            await demo.post(f"/volunteers/{volunteer['id']}/reject", reason=reason)


async def create_inquiries(demo: Demo) -> None:
    people = demo.create_people(len(INQUIRIES))
    people[4]["name"] = HINDI_NAMES[0]
    entries = zip(people, INQUIRY_ACTIONS, INQUIRIES, strict=True)
    for index, (person, action, (subject, message)) in enumerate(entries):
        demo.set_age(get_entry_age(index))
        inquiry = await demo.post("/inquiries", **person, subject=subject, message=message)
        if action:
            await demo.post(f"/inquiries/{inquiry['id']}/read")
            await demo.post(f"/inquiries/{inquiry['id']}/{action}")


async def create_registrations(demo: Demo) -> None:
    people = demo.create_people(len(REGISTRATION_ACTIONS))
    people[2]["name"] = HINDI_NAMES[1]
    entries = zip(people, REGISTRATION_ACTIONS, cycle(PROGRAMME_SESSIONS))
    for index, (person, action, (programme, session_label)) in enumerate(entries):
        demo.set_age(get_entry_age(index))
        registration = await demo.post(
            "/registrations",
            name=person["name"],
            phone=person["phone"],
            age=demo.random.randint(18, 78),
            programme=programme,
            sessionLabel=session_label,
        )
        if action:
            await demo.post(f"/registrations/{registration['id']}/{action}")
