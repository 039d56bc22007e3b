import asyncio
from datetime import datetime
from zoneinfo import ZoneInfo

from nyas.core.adapters import PushResult
from tests.support.api import get_json

TRUST_ZONE = ZoneInfo("Asia/Kolkata")
FIRST_RUN = "2027-01-11 06:00"


class BlockingPushSender:
    """Holds the send of `blocked_title` until `release` is set."""

    def __init__(self, blocked_title="Morning darshan"):
        self.blocked_title = blocked_title
        self.blocked = asyncio.Event()
        self.release = asyncio.Event()
        self.sent_titles = asyncio.Queue()

    async def send(self, topic, title, body, link):
        if title == self.blocked_title:
            self.blocked.set()
            await self.release.wait()
        self.sent_titles.put_nowait(title)
        return PushResult(provider_message_id="1")


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=TRUST_ZONE)


def format_local_time(iso_text):
    return f"{datetime.fromisoformat(iso_text).astimezone(TRUST_ZONE):%Y-%m-%d %H:%M}"


async def create_topic(client, **fields):
    body = {"key": "arti", "label": "Daily arti"} | fields
    return get_json(await client.post("/topics", json=body))


def build_broadcast(send_at=FIRST_RUN, **fields):
    """Build a request for the local time `send_at`, or to send now for None."""
    return {
        "title": "Morning darshan",
        "body": "Arti begins at 6.",
        "topic": "arti",
        "sendAt": send_at and parse_local_time(send_at).isoformat(),
    } | fields


async def create_broadcast(client, send_at=FIRST_RUN, **fields):
    return get_json(await client.post("/broadcasts", json=build_broadcast(send_at, **fields)))


async def get_schedule(client, broadcast):
    """Return the broadcast's state and the local time of its next run."""
    current = get_json(await client.get(f"/broadcasts/{broadcast['id']}"))
    return current["state"], current["nextRunAt"] and format_local_time(current["nextRunAt"])


async def list_log(client):
    """List the log, the oldest row first."""
    return get_json(await client.get("/broadcasts/log"))["items"][::-1]


async def list_results(client):
    return [entry["result"] for entry in await list_log(client)]
