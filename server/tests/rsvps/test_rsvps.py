from tests.support.api import get_json, open_live_socket, receive_event
from tests.support.events import (
    build_rsvp,
    build_times,
    cancel_rsvp,
    create_event,
    create_rsvp,
    list_rsvps,
)


async def list_names(client, event, **params):
    return [rsvp["name"] for rsvp in await list_rsvps(client, event, **params)]


async def test_list_holds_only_the_requested_occurrence_newest_first(editor):
    event = await create_event(editor, repeat="daily")
    await create_rsvp(editor, event, name="First")
    await create_rsvp(editor, event, name="Other day", occurrenceDate="2027-01-15")
    await create_rsvp(editor, event, name="Second")

    assert await list_names(editor, event, occurrenceDate="2027-01-14") == ["Second", "First"]


async def test_waitlist_is_listed_in_its_order_of_promotion(editor):
    event = await create_event(editor, capacity=1)
    for name in ("Seated", "First", "Second"):
        await create_rsvp(editor, event, name=name)

    assert await list_names(editor, event, status="waitlisted") == ["First", "Second"]


async def test_search_matches_a_phone_number_as_people_type_it(editor):
    event = await create_event(editor)
    await create_rsvp(editor, event, name="Match", phone="+91-98200-12345")
    await create_rsvp(editor, event)

    assert await list_names(editor, event, search="098200 12345") == ["Match"]


async def test_staff_can_record_a_walk_in_after_the_end(editor):
    event = await create_event(editor, **build_times("2027-01-09"))

    rsvp = await create_rsvp(editor, event, occurrenceDate="2027-01-09")

    assert rsvp["status"] == "going"


async def test_repeated_cancel_returns_the_same_record(editor):
    rsvp = await create_rsvp(editor, await create_event(editor))

    assert await cancel_rsvp(editor, rsvp) == await cancel_rsvp(editor, rsvp)


async def test_public_rsvp_reaches_an_editors_socket(editor, anonymous, live_url):
    event = await create_event(editor)

    async with open_live_socket(live_url, editor) as socket:
        rsvp = get_json(await anonymous.post("/public/rsvps", json=build_rsvp(event)))

        assert await receive_event(socket) == {"type": "rsvp.created", "id": rsvp["id"]}
