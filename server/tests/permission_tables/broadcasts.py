from tests.permission_tables.roles import EDITORS

ROUTES = {
    "GET /topics": EDITORS,
    "POST /topics": EDITORS,
    "PATCH /topics/{id}": EDITORS,
    "DELETE /topics/{id}": EDITORS,
    "GET /broadcasts": EDITORS,
    "POST /broadcasts": EDITORS,
    "GET /broadcasts/log": EDITORS,
    "GET /broadcasts/next-runs": EDITORS,
    "GET /broadcasts/delivery": EDITORS,
    "GET /broadcasts/{id}": EDITORS,
    "PATCH /broadcasts/{id}": EDITORS,
    "DELETE /broadcasts/{id}": EDITORS,
    "POST /broadcasts/{id}/pause": EDITORS,
    "POST /broadcasts/{id}/resume": EDITORS,
    "POST /broadcasts/{id}/resend": EDITORS,
}
