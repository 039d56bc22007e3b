from datetime import timedelta

from dev.demo.context import Demo
from dev.demo.pictures import draw_clipping, draw_scene, upload_picture

# Title, age in days, photo count and the subjects that the photos cycle through. Oldest first.
ALBUMS = (
    ("Guru Purnima", 170, 4, ("lotus", "marigolds")),
    ("श्री गणेशोत्सव: स्थापना, महाआरती एवं विसर्जन शोभायात्रा", 118, 4, ("marigolds", "rangoli", "diyas")),
    ("Children’s rangoli day", 85, 5, ("rangoli",)),
    ("The temple at dawn", 70, 5, ("temple", "lotus")),
    ("Festival of lamps", 21, 11, ("diyas", "rangoli", "temple", "marigolds", "lotus")),
)
# The video ids are invented, so YouTube does not play them.
VIDEOS = (
    ("nyasDemo-01", "A walk through the new community kitchen", "other"),
    ("nyasDemo-02", "श्री रामचन्द्र कृपालु भजमन (संध्या भजन)", "bhajan"),
    ("nyasDemo-03", "Questions on meditation: an evening with Swamiji", "satsang"),
    ("nyasDemo-04", "Om Jai Jagdish Hare, evening arti", "bhajan"),
    ("nyasDemo-05", "Sunday satsang: the second chapter of the Gita", "satsang"),
    ("nyasDemo-06", "Hanuman Chalisa, sung by the temple choir", "bhajan"),
)
# Outlet, age in days, headline and whether the scan is a PDF.
CLIPPINGS = (
    ("Godavari Herald", 20, "Ten thousand lamps light the river ghat", False),
    ("City Chronicle", 48, "Free eye camp treats 412 in a single day", False),
    ("Seva Monthly", 75, "The kitchen that feeds a thousand every day", True),
    ("Deccan Dispatch", 117, "Clay idols return to the Ganesh festival", False),
    ("Morning Patrika", 240, "Trust opens a reading room for students", False),
    ("Godavari Herald", 410, "Old temple spire restored by volunteers", False),
)


async def create_demo_data(demo: Demo) -> None:
    for title, age_days, photo_count, subjects in ALBUMS:
        album = await demo.post("/albums", title=title, date=_get_past_date(demo, age_days))
        for index in range(photo_count):
            picture = draw_scene(demo.random, subjects[index % len(subjects)])
            file_key = await upload_picture(demo, picture)
            await demo.post(f"/albums/{album['id']}/photos", fileKey=file_key)

    for video_id, title, category in VIDEOS:
        await demo.post("/videos", link=video_id, title=title, category=category)

    for outlet, age_days, headline, is_pdf in CLIPPINGS:
        clipping = draw_clipping(demo.random, outlet=outlet, headline=headline)
        await demo.post(
            "/archive",
            outlet=outlet,
            date=_get_past_date(demo, age_days),
            caption=headline,
            fileKey=await upload_picture(demo, clipping, "PDF" if is_pdf else "JPEG"),
        )


def _get_past_date(demo: Demo, age_days: int) -> str:
    return (demo.now - timedelta(days=age_days)).date().isoformat()
