from tests.permission_tables.roles import ANYONE, EDITORS, STAFF

ROUTES = {
    "POST /media": EDITORS,
    "GET /media/{fileKey}": STAFF,
    "GET /public/media/{fileKey}": ANYONE,
}
