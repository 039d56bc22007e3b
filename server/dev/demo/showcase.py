from datetime import timedelta
from typing import Literal

from dev.demo.context import HINDI_NAMES, Demo
from dev.demo.pictures import draw_portrait, upload_picture

COUNTER_VALUES = {"volunteers": 45, "beneficiaries": 12_400, "funded": 10_00_000_00}
BIOGRAPHY = """\
## Swami Nityabodh

Swamiji was born in 1952 in a village on the Godavari. He taught mathematics in Nashik for \
eleven years before he left for Rishikesh, where he studied Vedanta.

### The trust

He returned in 1994 and began a daily kitchen under a neem tree. Today the trust runs:

- the **annadanam**, which serves 400 meals a day
- a free clinic on Sundays
- a gaushala with sixty cows

> सेवा ही सबसे बड़ी पूजा है।
"""
TRUSTEES: tuple[tuple[str, str, Literal["man", "woman"] | None], ...] = (
    ("Madhav Apte", "Chairperson", "man"),
    ("Meera Joshi", "Managing Trustee", "woman"),
    ("सुरेश त्रिवेदी", "कोषाध्यक्ष", "man"),
    ("Dr Kavita Ranade", "Trustee, health clinic", "woman"),
    ("Prakash Naik", "Secretary", None),
)
# The text, and the action taken on it. The newest comes last.
TESTIMONIALS = (
    ("The Sunday clinic found my mother's diabetes in time. We are always grateful.", "approve"),
    ("Ten days of meditation here gave me back my sleep.", "approve"),
    ("Best rates on gold loans, call now!", "reject"),
    ("Serving in the kitchen every Tuesday is the best part of my week.", "approve"),
    ("My children look forward to the Hanuman Chalisa all week, and now know it by heart.", None),
    ("We came as visitors from Indore and were fed and housed like family. Thank you all.", None),
)


async def create_demo_data(demo: Demo) -> None:
    demo.set_age(timedelta(days=24))
    for key, value in COUNTER_VALUES.items():
        await demo.send("PATCH", f"/impact/counters/{key}", value=value)

    photo_key = await upload_picture(demo, draw_portrait(demo.random, "monk"))
    await demo.send("PATCH", "/impact/bio", body=BIOGRAPHY, photoKey=photo_key)
    for name, title, style in TRUSTEES:
        portrait_key = style and await upload_picture(demo, draw_portrait(demo.random, style))
        await demo.post("/impact/trustees", name=name, title=title, photoKey=portrait_key)

    people = demo.create_people(len(TESTIMONIALS))
    for index, (text, action) in enumerate(TESTIMONIALS):
        demo.set_age(timedelta(days=len(TESTIMONIALS) - index))
        author_name = people[index]["name"]
        testimonial = await demo.post("/public/testimonials", authorName=author_name, text=text)
        if action:
            await demo.post(f"/impact/testimonials/{testimonial['id']}/{action}")
    demo.set_age(timedelta(hours=3))
    await demo.post(
        "/public/testimonials",
        authorName=HINDI_NAMES[-1],
        text="यहाँ की संध्या आरती में बैठकर मन को बहुत शांति मिलती है।",
    )
