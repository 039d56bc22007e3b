"""Submits sample entries as the devotee app would, so that they can be watched arriving."""

import random
import time
from itertools import cycle, islice

import click
import httpx

from dev.demo.context import FIRST_NAMES, LAST_NAMES
from dev.demo.queue_samples import INQUIRIES, PROGRAMME_SESSIONS, VOLUNTEER_APPLICATIONS

QUEUES = ("inquiries", "volunteers", "registrations")


def build_submission(queue: str) -> dict[str, str]:
    name = f"{random.choice(FIRST_NAMES)} {random.choice(LAST_NAMES)}"
    person = {"name": name, "phone": f"98200{random.randrange(10**5):05}"}
    email = f"{name.lower().replace(' ', '.')}@example.org"
    if queue == "inquiries":
        subject, message = random.choice(INQUIRIES)
        return person | {"email": email, "subject": subject, "message": message}
    if queue == "volunteers":
        area, message = random.choice(VOLUNTEER_APPLICATIONS)
        return person | {"email": email, "area": area, "message": message}
    programme, session_label = random.choice(PROGRAMME_SESSIONS)
    return person | {"programme": programme, "sessionLabel": session_label}


@click.command()
@click.option("--url", default="http://127.0.0.1:8000", show_default=True, help="The dev server.")
@click.option("--count", type=click.IntRange(min=1), default=6, show_default=True)
@click.option("--interval", type=click.FloatRange(min=0), default=2, help="Seconds between them.")
def main(url: str, count: int, interval: float) -> None:
    for queue in islice(cycle(QUEUES), count):
        submission = build_submission(queue)
        try:
            httpx.post(f"{url}/public/{queue}", json=submission).raise_for_status()
        except httpx.HTTPError as error:
            raise click.ClickException(f"POST {url}/public/{queue} failed: {error}") from error
        click.echo(f"{queue}: {submission['name']}")
        time.sleep(interval)


if __name__ == "__main__":
    main()
