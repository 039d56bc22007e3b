from tests.support.api import get_json


def build_times(day, start="18:00", end="19:00"):
    return {"start": f"{day}T{start}+05:30", "end": f"{day}T{end}+05:30"}


def build_event(**fields):
    defaults = {"title": "Satsang", "type": "satsang", "venue": "Main hall"}
    return defaults | build_times("2027-01-14") | fields


async def create_event(client, **fields):
    return get_json(await client.post("/events", json=build_event(**fields)))


async def update_event(client, event, **fields):
    return get_json(await client.patch(f"/events/{event['id']}", json=fields))


def get_occurrence_path(event, day="2027-01-14"):
    return f"/events/{event['id']}/occurrences/{day}"


async def get_occurrence(client, event, day="2027-01-14"):
    return get_json(await client.get(get_occurrence_path(event, day)))


async def update_occurrence(client, event, day, **fields):
    return get_json(await client.patch(get_occurrence_path(event, day), json=fields))


async def cancel_occurrence(client, event, day):
    return get_json(await client.post(f"{get_occurrence_path(event, day)}/cancel"))


async def list_occurrences(client, date_from="2027-01-01", date_to="2027-01-31", **params):
    params |= {"dateFrom": date_from, "dateTo": date_to}
    return get_json(await client.get("/events/occurrences", params=params))["items"]


async def list_occurrence_dates(client, *date_range, **params):
    return [
        item["occurrenceDate"] for item in await list_occurrences(client, *date_range, **params)
    ]


def build_rsvp(event, **fields):
    defaults = {"occurrenceDate": "2027-01-14", "name": "Pooja Menon", "phone": "098200 00000"}
    return {"eventId": event["id"]} | defaults | fields


async def create_rsvp(client, event, **fields):
    return get_json(await client.post("/rsvps", json=build_rsvp(event, **fields)))


async def cancel_rsvp(client, rsvp):
    return get_json(await client.post(f"/rsvps/{rsvp['id']}/cancel"))


async def list_rsvps(client, event, **params):
    params |= {"eventId": event["id"], "limit": 5000}
    return get_json(await client.get("/rsvps", params=params))["items"]


async def get_statuses(client, event):
    """Return the status of each of the event's RSVPs, oldest first."""
    return [rsvp["status"] for rsvp in reversed(await list_rsvps(client, event))]
