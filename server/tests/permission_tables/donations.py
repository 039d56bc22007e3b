from tests.permission_tables.roles import ADMIN

ROUTES = {
    "GET /campaigns": ADMIN,
    "POST /campaigns": ADMIN,
    "GET /campaigns/{id}": ADMIN,
    "PATCH /campaigns/{id}": ADMIN,
    "GET /donations": ADMIN,
    "POST /donations": ADMIN,
    "GET /donations/{id}": ADMIN,
    "PATCH /donations/{id}": ADMIN,
    "POST /donations/{id}/void": ADMIN,
    "POST /donations/{id}/receipt": ADMIN,
    "GET /donors": ADMIN,
    "GET /donors/{id}": ADMIN,
    "PATCH /donors/{id}": ADMIN,
    "GET /settings/receipt": ADMIN,
    "PATCH /settings/receipt": ADMIN,
    "POST /settings/receipt/confirm-sequence": ADMIN,
}
