from uuid import uuid4

from tests.support.api import get_json


def build_volunteer(**fields):
    return {
        "name": "Nisha Agarwal",
        "email": "nisha@example.org",
        "phone": "098200 00001",
        "area": "food",
        "message": "I can help in the kitchen.",
    } | fields


def build_inquiry(**fields):
    return {
        "name": "Ravi Saxena",
        "email": "ravi@example.org",
        "subject": "Hall for a katha",
        "message": "Is the hall free in March?",
    } | fields


def build_registration(**fields):
    return {
        "programme": "yoga",
        "sessionLabel": "Morning batch",
        "name": "Uma Reddy",
        "phone": "098200 00002",
    } | fields


async def create_user(client, **fields):
    body = {"email": f"{uuid4().hex}@example.org", "name": "Lata Iyer", "role": "devotee"} | fields
    return get_json(await client.post("/users", json=body))


async def create_volunteer(client, **fields):
    return get_json(await client.post("/volunteers", json=build_volunteer(**fields)))


async def create_inquiry(client, **fields):
    return get_json(await client.post("/inquiries", json=build_inquiry(**fields)))


async def create_registration(client, **fields):
    return get_json(await client.post("/registrations", json=build_registration(**fields)))


async def get_own_id(client):
    return get_json(await client.get("/auth/me"))["id"]


async def list_items(client, path, **params):
    return get_json(await client.get(path, params=params))["items"]


async def list_names(client, path, **params):
    return [item["name"] for item in await list_items(client, path, **params)]
