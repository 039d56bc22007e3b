from datetime import timedelta

from dev.demo.context import HINDI_NAMES, Demo
from dev.demo.pictures import draw_scene, upload_picture

STILLNESS = """\
Most of us meet the morning already in a hurry. Give the first **ten minutes** to no one.

## How to begin

1. Sit with the back upright and the hands at rest.
2. Follow the breath, without changing it.
3. When the mind wanders, bring it back *gently*.

> The lake shows the moon only when the wind drops.

Practise for forty days before you judge it. The hall is open from 5:30 every morning.
"""
FESTIVAL_SCHEDULE = """\
All are welcome. Please leave footwear at the east gate.

| Time | Programme |
| --- | --- |
| 6:00 am | Morning arti |
| 9:00 am | Hanuman Chalisa |
| 11:00 am | Bhandara |
| 6:30 pm | Bhajans and evening arti |
"""
# Kind, title, tag and body, oldest first.
ARTICLES = (
    ("article", "Why we light a lamp at dusk", "Traditions",
     "A lamp gives its light to whoever enters, and asks no one's name. We light it at dusk to "
     "remember that **one flame can light a thousand** and lose nothing."),
    ("teaching", "Seva: work without a signature", "Seva",
     "Serve so that the one who eats never learns who cooked. What is done for thanks is a "
     "trade; what is done for its own sake is an offering."),
    ("discourse", "Hanuman and the strength of humility", "Ramayana",
     "Hanuman crossed the ocean only after he was reminded of his strength. Good company does "
     "this for us: it gives nothing new, and reminds us of what we have."),
    ("teaching", "मन की शांति के तीन सरल उपाय", "ध्यान",
     "शांति बाहर नहीं, भीतर मिलती है।\n\n- प्रातः दस मिनट मौन रहें।\n"
     "- दिन में एक सेवा करें।\n- सोने से पहले आभार मानें।"),
    ("discourse", "The Gita on doing one's duty", "Gita",
     "Arjuna's question is ours: how can I act when I cannot be sure of the result? Krishna "
     "answers that the action is yours, and the fruit is not."),
    ("teaching", "Ten minutes of stillness", "Meditation", STILLNESS),
)  # fmt: skip
# Category, title, body and the publish date in days from today.
NEWS = (
    ("press_release", "Free eye camp treats 412 villagers",
     "Twelve doctors and sixty volunteers ran the trust's ninth eye camp.", -21),
    ("announcement", "Winter darshan timings",
     "The temple now opens at **5:45 am** and closes at **8:30 pm**.", -8),
    ("festival_schedule", "Programme for the annual festival", FESTIVAL_SCHEDULE, -1),
    ("announcement", "Registration opens for the spring retreat",
     "The three-day silent retreat has room for eighty people.", 6),
)  # fmt: skip
# Text, the action taken and the official reply, for the newest articles in turn.
COMMENTS = (
    ("May children join the morning sitting?", "approve", "Yes, from the age of eight."),
    ("This answered a question that I have carried for years.", "approve", None),
    ("Earn money from home, message me for details!", "hide", None),
    ("I have sat every morning for a week now, and the whole day is calmer.", "approve", None),
    ("Is there a recording of this discourse? My mother cannot read small print.", None, None),
    ("बहुत सुंदर विचार। कृपया इस विषय पर और लिखें।", None, None),
    ("My knees hurt on the floor. Is it all right to sit on a chair?", None, None),
    ("We read this aloud at home last night. Thank you.", None, None),
)


async def create_demo_data(demo: Demo) -> None:
    post_ids = []
    for index, (kind, title, tag, body) in enumerate(ARTICLES):
        demo.set_age(timedelta(days=7 * (len(ARTICLES) - index) - 3))
        post_ids.append(await publish_post(demo, kind=kind, title=title, tags=[tag], body=body))

    for category, title, body, day_offset in NEWS:
        demo.set_age(timedelta(days=max(-day_offset, 0)))
        published_at = (demo.now + timedelta(days=day_offset)).replace(hour=6, minute=0, second=0)
        await publish_post(
            demo,
            kind="news",
            category=category,
            title=title,
            body=body,
            publishedAt=published_at.isoformat(),
        )

    demo.set_age(timedelta(hours=3))
    await demo.post(
        "/posts",
        title="A year in the gaushala",
        body="Forty-two cows came to us this year. This is how their day begins.",
        tags=["Seva"],
    )
    await create_comments(demo, post_ids[::-1])


async def publish_post(demo: Demo, **fields: object) -> str:
    cover_key = await upload_picture(demo, draw_scene(demo.random))
    post = await demo.post("/posts", coverKey=cover_key, **fields)
    await demo.post(f"/posts/{post['id']}/publish")
    return str(post["id"])


async def create_comments(demo: Demo, post_ids: list[str]) -> None:
    people = demo.create_people(len(COMMENTS))
    for index, (text, action, reply) in enumerate(COMMENTS):
        demo.set_age(timedelta(hours=7 * (len(COMMENTS) - index) - 6))
        comment = await demo.post(
            "/comments",
            postId=post_ids[index % 3],
            authorName=people[index]["name"] if text.isascii() else HINDI_NAMES[-1],
            text=text,
        )
        if action:
            await demo.post(f"/comments/{comment['id']}/{action}")
        if reply:
            await demo.post(f"/comments/{comment['id']}/reply", text=reply)
