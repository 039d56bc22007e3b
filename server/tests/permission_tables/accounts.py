from tests.permission_tables.roles import ANYONE, STAFF

ROUTES = {
    "GET /health": ANYONE,
    "POST /auth/request": ANYONE,
    "POST /auth/verify": ANYONE,
    "GET /auth/me": STAFF,
    "PATCH /auth/me": STAFF,
    "POST /auth/sign-out": STAFF,
    "GET /auth/sessions": STAFF,
    "DELETE /auth/sessions": STAFF,
    "DELETE /auth/sessions/{id}": STAFF,
    "GET /dashboard": STAFF,
}
