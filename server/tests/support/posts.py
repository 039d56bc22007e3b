from tests.support.api import get_json


async def create_draft(client, **fields):
    body = {"title": "On stillness", "body": "Sit quietly for ten minutes."} | fields
    return get_json(await client.post("/posts", json=body))


async def publish_post(client, post):
    return get_json(await client.post(f"/posts/{post['id']}/publish"))


async def create_published_post(client, **fields):
    return await publish_post(client, await create_draft(client, **fields))


async def save_post(client, post, **fields):
    """Send `fields` as a change to the version in `post`, and return the response."""
    return await client.patch(f"/posts/{post['id']}", json={"version": post["version"]} | fields)


def build_comment(post, **fields):
    return {"postId": post["id"], "authorName": "Uma Reddy", "text": "Thank you."} | fields


async def submit_comment(client, post, **fields):
    return get_json(await client.post("/public/comments", json=build_comment(post, **fields)))


async def moderate_comments(client, status, *comments):
    body = {"ids": [comment["id"] for comment in comments], "status": status}
    response = await client.post("/comments/moderate", json=body)
    assert response.status_code == 204, response.text


async def reply_to_comment(client, comment, text="You are welcome."):
    return await client.post(f"/comments/{comment['id']}/reply", json={"text": text})


async def list_values(client, path, field, **params):
    """Return `field` of each item on the first page of the list at `path`."""
    return [item[field] for item in get_json(await client.get(path, params=params))["items"]]
