"""What the demo data modules share. They write through the API, so every rule applies."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

import httpx

from dev.adapters import FakeAdapters
from nyas.core.context import AppContext

FIRST_NAMES = (
    "Anita", "Arjun", "Asha", "Divya", "Geeta", "Harish", "Kiran", "Lata", "Manoj", "Nisha",
    "Nitin", "Pooja", "Ravi", "Rohit", "Sneha", "Sunil", "Tarun", "Uma", "Vikram", "Yash",
)  # fmt: skip
LAST_NAMES = (
    "Agarwal", "Bose", "Deshpande", "Gupta", "Iyer", "Jain", "Kulkarni", "Mehta", "Menon",
    "Nair", "Patel", "Pillai", "Rao", "Reddy", "Saxena", "Shah", "Tiwari",
)  # fmt: skip
HINDI_NAMES = ("सुरेश त्रिवेदी", "कमला देवी शर्मा", "श्रीमती राजलक्ष्मी वेंकटरमण सुब्रह्मण्यम अय्यर एवं परिवारजन")


@dataclass(frozen=True)
class Demo:
    # Signed in as the Super Admin.
    client: httpx.AsyncClient
    context: AppContext
    adapters: FakeAdapters
    # The real time, in the trust's zone.
    now: datetime
    random: random.Random

    def set_age(self, age: timedelta) -> None:
        """Date the following requests `age` before now."""
        self.adapters.clock.set_time(self.now - age)

    async def post(self, path: str, **body: object) -> Any:
        return await self.send("POST", path, **body)

    async def send(self, method: str, path: str, /, **body: object) -> Any:
        response = await self.client.request(method, path, json=body or None)
        if response.is_error:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.json() if response.content else None

    def create_people(self, count: int) -> list[dict[str, str]]:
        """Return `count` distinct invented people, each with a name, email and phone."""
        names = [f"{first} {last}" for first in FIRST_NAMES for last in LAST_NAMES]
        return [
            {
                "name": name,
                "email": f"{name.lower().replace(' ', '.')}@example.org",
                "phone": f"+9198200{self.random.randrange(10**5):05}",
            }
            for name in self.random.sample(names, count)
        ]
