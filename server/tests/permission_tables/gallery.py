from tests.permission_tables.roles import STAFF

ROUTES = {
    "GET /media/{fileKey}": STAFF,
}
