import re
from collections import ChainMap
from uuid import uuid4

import pytest

from nyas.core.permissions import Role
from tests.permission_tables import (
    accounts,
    broadcasts,
    donations,
    events,
    gallery,
    people,
    posts,
    showcase,
    treasury,
)
from tests.permission_tables.roles import ANYONE

TABLES = (accounts, broadcasts, donations, events, gallery, people, posts, showcase, treasury)
ROUTES = ChainMap(*(table.ROUTES for table in TABLES))


def test_every_route_is_in_the_permission_table(app):
    paths = app.openapi()["paths"]
    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes == set(ROUTES)


@pytest.mark.parametrize("route", sorted(ROUTES))
async def test_route_admits_only_its_roles(route, create_client):
    method, path_template = route.split()
    path = re.sub(r"\{\w+\}", str(uuid4()), path_template)
    admitted_callers = set()

    for caller in ANYONE:
        client = await create_client(None if caller == "anonymous" else Role(caller))
        response = await client.request(method, path)
        assert response.status_code < 500
        if response.status_code not in (401, 403):
            admitted_callers.add(caller)

    assert admitted_callers == ROUTES[route]
