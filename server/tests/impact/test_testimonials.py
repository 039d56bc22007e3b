import asyncio

from tests.support.api import get_error, get_field_errors, get_json

SUBMISSION = {"authorName": "Lata Iyer", "text": "The clinic looked after my mother."}


async def submit_testimonial(client, **fields):
    return get_json(await client.post("/public/testimonials", json=SUBMISSION | fields))


def post_action(client, testimonial, action):
    return client.post(f"/impact/testimonials/{testimonial['id']}/{action}")


async def list_public_texts(client):
    page = get_json(await client.get("/public/impact/testimonials"))
    return [testimonial["text"] for testimonial in page["items"]]


async def test_submission_waits_on_the_dashboard(anonymous, moderator):
    await submit_testimonial(anonymous)

    assert get_json(await moderator.get("/dashboard"))["pendingTestimonials"] == 1


async def test_submission_cannot_set_its_status(anonymous):
    body = SUBMISSION | {"status": "approved"}

    response = await anonymous.post("/public/testimonials", json=body)

    assert get_field_errors(response) == {"status": "extra_forbidden"}


async def test_eleventh_submission_in_a_minute_is_refused(anonymous):
    for _ in range(10):
        await submit_testimonial(anonymous)

    response = await anonymous.post("/public/testimonials", json=SUBMISSION)

    assert get_error(response) == (429, "rate_limited")


async def test_only_approved_testimonials_are_public(anonymous, moderator):
    await submit_testimonial(anonymous, text="Pending")
    await post_action(moderator, await submit_testimonial(anonymous, text="Approved"), "approve")
    await post_action(moderator, await submit_testimonial(anonymous, text="Rejected"), "reject")

    assert await list_public_texts(anonymous) == ["Approved"]


async def test_simultaneous_approval_and_rejection_leave_it_unpublished(anonymous, moderator):
    testimonial = await submit_testimonial(anonymous)

    await asyncio.gather(
        post_action(moderator, testimonial, "reject"),
        post_action(moderator, testimonial, "approve"),
    )

    assert await list_public_texts(anonymous) == []


async def test_rejected_testimonial_cannot_be_approved(anonymous, moderator):
    testimonial = await submit_testimonial(anonymous)
    await post_action(moderator, testimonial, "reject")

    response = await post_action(moderator, testimonial, "approve")

    assert get_error(response) == (409, "testimonial_rejected")


async def test_reopened_testimonial_is_pending_again(anonymous, moderator):
    testimonial = await submit_testimonial(anonymous)
    await post_action(moderator, testimonial, "approve")

    await post_action(moderator, testimonial, "reopen")

    counts = get_json(await moderator.get("/impact/testimonials/counts"))
    assert counts == {"pending": 1, "approved": 0, "rejected": 0}
