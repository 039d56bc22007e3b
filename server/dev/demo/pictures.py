"""Demo pictures, all drawn in code, and their upload."""

import io
import textwrap
from importlib.resources import files
from random import Random
from typing import Literal

from PIL import Image, ImageDraw, ImageFont, ImageOps

from dev.demo import scenes
from dev.demo.canvas import Canvas
from dev.demo.context import Demo

SCENES = {
    "diyas": scenes.draw_diyas,
    "temple": scenes.draw_temple,
    "rangoli": scenes.draw_rangoli,
    "marigolds": scenes.draw_marigolds,
    "lotus": scenes.draw_lotus,
}
PORTRAIT_GRADIENTS = (
    ("#fef3c7", "#fde68a", "#fcd34d"),
    ("#e0f2fe", "#bae6fd", "#7dd3fc"),
    ("#fce7f3", "#fbcfe8", "#f9a8d4"),
    ("#dcfce7", "#bbf7d0", "#86efac"),
)
# The face, then its shadow.
SKIN_COLORS = (("#d9a070", "#bf8555"), ("#c68650", "#a96d3c"), ("#a9693a", "#8d5429"))
CLOTH_COLORS = ("#1e3a8a", "#9f1239", "#0f766e", "#6d28d9")
FONT_PATH = files("fontpkg_noto_sans") / "files" / "NotoSans[wdth,wght].ttf"
INK_COLOR, PAPER_COLOR = "#26211c", "#f4ecd8"


async def upload_picture(
    demo: Demo, picture: Image.Image, file_format: Literal["JPEG", "PDF"] = "JPEG"
) -> str:
    """Upload `picture` and return its file key."""
    buffer = io.BytesIO()
    picture.save(buffer, file_format, quality=90)
    response = await demo.client.post("/media", files={"file": ("picture", buffer.getvalue())})
    return str(response.raise_for_status().json()["fileKey"])


def draw_scene(random: Random, subject: str | None = None) -> Image.Image:
    """Draw a 4:3 picture of `subject`, a key of `SCENES`, or of a random one."""
    return SCENES[subject or random.choice(list(SCENES))](random).to_image()


def draw_portrait(random: Random, style: Literal["man", "woman", "monk"] = "man") -> Image.Image:
    canvas = Canvas(600, 600, random.choice(PORTRAIT_GRADIENTS))
    skin, shadow = random.choice(SKIN_COLORS)
    hair = "#f5f5f4" if style == "monk" else random.choice(("#1c1917", "#292524", "#78716c"))
    cloth = "#ea580c" if style == "monk" else random.choice(CLOTH_COLORS)
    canvas.draw_circle((300, 280), 235, "#ffffff60")
    if style != "man":
        canvas.draw_ellipse((300, 290), (138, 175), hair)
    canvas.draw_ellipse((300, 630), (235, 205), cloth)
    canvas.draw_ellipse((300, 410), (52, 70), shadow)
    canvas.draw_polygon([(365, 432), (440, 464), (300, 600), (170, 600)], "#fde68a")
    canvas.draw_ellipse((300, 235), (116, 120), hair)
    canvas.draw_ellipse((300, 280), (116, 26), shadow)
    canvas.draw_ellipse((300, 275), (100, 122), skin)
    if style == "monk":
        canvas.draw_ellipse((300, 318), (100, 165), hair, (0, 180))
    for side in (-1, 1):
        canvas.draw_petal((300, 150), 90 + side * 48, 150, 52, hair)
        canvas.draw_circle((300 + side * 40, 270), 8, INK_COLOR)
        canvas.draw_petal((300 + side * 20, 246), 90 - side * 90, 42, 7, hair)
        if style == "woman":
            canvas.draw_circle((300 + side * 108, 316), 11, "#f59e0b")
        else:
            canvas.draw_petal((300, 322), 90 - side * 80, 52, 16, hair)
    canvas.draw_ellipse((300, 304), (15, 9), shadow)
    canvas.draw_ellipse((300, 340), (28, 17), "#9f3a2c", (0, 180))
    canvas.draw_ellipse((300, 226), (7, 7 if style == "woman" else 13), "#dc2626")
    return canvas.to_image()


def draw_clipping(random: Random, *, outlet: str, headline: str) -> Image.Image:
    """Draw a newspaper page with a masthead, a headline, a photo and three columns."""
    page = Image.new("RGB", (900, 1200), PAPER_COLOR)
    draw = ImageDraw.Draw(page)
    draw.text((450, 85), outlet.upper(), INK_COLOR, _load_bold_font(58), anchor="mm")
    draw.rectangle((50, 138, 850, 144), INK_COLOR)
    draw.line((50, 151, 850, 151), INK_COLOR, 2)
    draw.multiline_text((50, 170), textwrap.fill(headline, 28), INK_COLOR, _load_bold_font(52))
    photo = ImageOps.fit(draw_scene(random), (800, 430))
    page.paste(Image.blend(photo, Image.new("RGB", photo.size, PAPER_COLOR), 0.12), (50, 330))
    for column_left in (50, 325, 600):
        for y in range(795, 1150, 22):
            line_width = 250 if random.random() > 0.15 else random.randint(80, 200)
            draw.rounded_rectangle((column_left, y, column_left + line_width, y + 7), 3, "#a39a88")
    return page


def _load_bold_font(size: int) -> ImageFont.FreeTypeFont:
    font = ImageFont.truetype(str(FONT_PATH), size)
    font.set_variation_by_name("ExtraBold")
    return font
