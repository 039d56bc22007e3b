from tests.permission_tables.roles import ANYONE, EDITORS, MODERATORS

ROUTES = {
    "GET /posts": EDITORS,
    "POST /posts": EDITORS,
    "GET /posts/{id}": EDITORS,
    "PATCH /posts/{id}": EDITORS,
    "DELETE /posts/{id}": EDITORS,
    "POST /posts/{id}/publish": EDITORS,
    "POST /posts/{id}/unpublish": EDITORS,
    "GET /comments": MODERATORS,
    "POST /comments": MODERATORS,
    "GET /comments/threads": MODERATORS,
    "GET /comments/threads/{id}": MODERATORS,
    "POST /comments/moderate": MODERATORS,
    "POST /comments/{id}/approve": MODERATORS,
    "POST /comments/{id}/hide": MODERATORS,
    "POST /comments/{id}/reply": MODERATORS,
    "GET /public/posts": ANYONE,
    "GET /public/posts/{id}": ANYONE,
    "GET /public/posts/{id}/comments": ANYONE,
    "POST /public/comments": ANYONE,
}
