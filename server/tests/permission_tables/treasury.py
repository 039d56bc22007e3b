from tests.permission_tables.roles import ADMIN

ROUTES = {
    "POST /donations/import": ADMIN,
    "GET /imports": ADMIN,
    "POST /imports/{id}/void": ADMIN,
    "GET /reports/months": ADMIN,
    "GET /reports/campaigns": ADMIN,
    "GET /reports/methods": ADMIN,
    "GET /reports/day": ADMIN,
    "GET /reports/receipts": ADMIN,
    "GET /reports/statement": ADMIN,
    "GET /reports/statement/donors": ADMIN,
    "GET /reports/statement/rows": ADMIN,
}
