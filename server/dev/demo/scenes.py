"""Festival scenes, each varied by its random generator."""

import math
from random import Random

from dev.demo.canvas import Canvas, Point, offset_point

WIDTH, HEIGHT = 1000, 750
UP = -90

NIGHT_GRADIENTS = (
    ("#1e1b4b", "#4c1d5e", "#7c2d12"),
    ("#2a0a12", "#7f1d1d", "#431407"),
    ("#082f49", "#134e4a", "#1c1917"),
    ("#2e1065", "#86198f", "#4a044e"),
)
# The sky's gradient, then the colour of the silhouettes.
SKY_PALETTES = (
    (("#7c3aed", "#fb923c", "#fde68a"), "#3b0a45"),
    (("#0ea5e9", "#fde68a", "#fb923c"), "#7c2d12"),
    (("#be123c", "#f97316", "#fde047"), "#450a0a"),
    (("#0f172a", "#4338ca", "#f0abfc"), "#1e1b4b"),
    (("#0f766e", "#99f6e4", "#fef9c3"), "#134e4a"),
)
WALL_GRADIENTS = (
    ("#0f766e", "#115e59", "#042f2e"),
    ("#9f1239", "#881337", "#4c0519"),
    ("#1d4ed8", "#1e40af", "#172554"),
    ("#fff7ed", "#ffedd5", "#fed7aa"),
)
WATER_GRADIENTS = (
    ("#fef3c7", "#5eead4", "#0f766e"),
    ("#fce7f3", "#a5b4fc", "#3730a3"),
    ("#e0f2fe", "#38bdf8", "#075985"),
)
POWDER_COLORS = ("#e11d48", "#f97316", "#facc15", "#16a34a", "#0891b2", "#7c3aed", "#db2777")
MARIGOLD_COLORS = (("#c2410c", "#f97316", "#fdba74"), ("#d97706", "#fbbf24", "#fef08a"))


def draw_diyas(random: Random) -> Canvas:
    canvas = Canvas(WIDTH, HEIGHT, random.choice(NIGHT_GRADIENTS))
    for _ in range(45):
        center = (random.uniform(0, WIDTH), random.uniform(0, 430))
        canvas.draw_circle(center, random.uniform(5, 34), f"#fcd34d{random.randint(16, 70):02x}")
    row_count = random.randint(1, 3)
    for row_index in reversed(range(1, row_count + 1)):
        for side in (-1, 1):
            center = (500 + side * (150 + 95 * row_index), 540 - 55 * row_index)
            _draw_diya(canvas, center, 105 - 20 * row_index)
    _draw_diya(canvas, (500, 530), random.uniform(135, 175))
    return canvas


def draw_temple(random: Random) -> Canvas:
    gradient, color = random.choice(SKY_PALETTES)
    canvas = Canvas(WIDTH, HEIGHT, gradient)
    sun = (random.uniform(250, 750), random.uniform(260, 400))
    canvas.draw_glow(sun, 420, "#fffbeb", 0.8)
    canvas.draw_circle(sun, random.uniform(70, 130), "#fffbeb")
    for base_y in (500, 550):
        phase = random.uniform(0, math.tau)
        ridge = [(x, base_y + 36 * math.sin(x / 140 + phase)) for x in range(0, WIDTH + 1, 10)]
        canvas.draw_polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], f"{color}40")
    center_x, height = random.uniform(420, 580), random.uniform(330, 420)
    for side in (-2, 2, -1, 1, 0):
        _draw_spire(canvas, center_x + side * 125, height * (1 - 0.3 * abs(side)), color)
    for step_index in range(5):
        half_width = 330 + step_index * 90
        top = 640 + step_index * 22
        canvas.draw_rectangle(center_x - half_width, top, 2 * half_width, 23, color)
    for _ in range(6):
        bird = (random.uniform(60, 940), random.uniform(60, 220))
        for angle in (-155, -25):
            canvas.draw_petal(bird, angle, 20, 5, color)
    return canvas


def draw_rangoli(random: Random) -> Canvas:
    canvas = Canvas(WIDTH, HEIGHT, random.choice(WALL_GRADIENTS + NIGHT_GRADIENTS))
    center, petal_count = (500, 375), random.choice((8, 12, 16))
    colors = random.sample(POWDER_COLORS, 5)
    for ring_index, radius in enumerate((340, 270, 200, 135)):
        width = radius * 4.2 / petal_count
        canvas.draw_circle(center, radius * 0.76, colors[ring_index - 1])
        for index in range(petal_count):
            angle = 360 * (index + ring_index / 2) / petal_count
            base = offset_point(center, angle, radius * 0.35)
            canvas.draw_petal(base, angle, radius * 0.65, width, "#fffbeb")
            canvas.draw_petal(base, angle, radius * 0.61, width * 0.82, colors[ring_index])
            dot = offset_point(center, angle + 180 / petal_count, radius * 0.9)
            canvas.draw_circle(dot, radius / 36, "#fef08a")
    _draw_marigold(canvas, center, 56, MARIGOLD_COLORS[1])
    for corner in ((100, 130), (900, 130), (100, 660), (900, 660)):
        _draw_diya(canvas, corner, 46)
    return canvas


def draw_marigolds(random: Random) -> Canvas:
    canvas = Canvas(WIDTH, HEIGHT, random.choice(WALL_GRADIENTS))
    spacing, band_length = random.choice((84, 100, 125)), random.randint(1, 3)
    for x in range(500 % spacing, WIDTH + 1, spacing):
        flower_count = 3 + abs(x - 500) // 55
        for angle in (65, 115, 90):
            canvas.draw_petal((x, flower_count * 50 - 30), angle, 95, 30, "#4d9c2d")
        for index in range(flower_count):
            _draw_marigold(canvas, (x, index * 50), 33, MARIGOLD_COLORS[index // band_length % 2])
    _draw_diya(canvas, (500, 610), 115)
    return canvas


def draw_lotus(random: Random) -> Canvas:
    canvas = Canvas(WIDTH, HEIGHT, random.choice(WATER_GRADIENTS))
    canvas.draw_glow((500, 330), 480, "#ffffff", 0.9)
    for y in range(470, HEIGHT, 28):
        x, radius = random.uniform(0, WIDTH), random.uniform(60, 130)
        canvas.draw_ellipse((WIDTH - x, y), (radius * 1.5, 3), "#ffffff50")
        canvas.draw_ellipse((x, y), (radius, radius / 4), random.choice(("#15803d", "#22a05a")))
    colors = random.choice((("#be185d", "#f472b6", "#fbcfe8"), ("#fbbf24", "#fef3c7", "#ffffff")))
    for x, y, size in ((150, 500, 95), (860, 520, 115), (500, 560, random.uniform(270, 330))):
        canvas.draw_ellipse((x, y), (size, size / 5), "#166534")
        for spread in (78, 58, 38, 19, 0):
            for angle in (UP - spread, UP + spread):
                for layer_index, color in enumerate(colors):
                    length = size * (1 - spread / 500) * (1 - 0.04 * layer_index**2)
                    canvas.draw_petal((x, y), angle, length, length * 0.42, color)
    return canvas


def _draw_diya(canvas: Canvas, center: Point, radius: float) -> None:
    x, y = center
    canvas.draw_glow((x, y - radius * 0.6), radius * 2.6, "#fbbf24", 0.75)
    canvas.draw_ellipse((x, y + radius * 0.62), (radius * 0.85, radius * 0.12), "#00000050")
    canvas.draw_ellipse(center, (radius, radius * 0.65), "#b4430f", (0, 180))
    canvas.draw_ellipse(center, (radius, radius * 0.2), "#ea7a24")
    canvas.draw_ellipse(center, (radius * 0.86, radius * 0.13), "#7c2d12")
    for step in range(-4, 5):
        dot = (x + step * radius * 0.18, y + radius * (0.4 - 0.009 * step**2))
        canvas.draw_circle(dot, radius * 0.04, "#fde68a")
    for scale, color in ((1.25, "#fb923c"), (1, "#fde047"), (0.62, "#fffbeb")):
        canvas.draw_petal(center, UP, radius * scale, radius * scale * 0.4, color)


def _draw_marigold(canvas: Canvas, center: Point, radius: float, colors: tuple[str, ...]) -> None:
    for ring_index, color in enumerate(colors):
        ring_radius = radius * (0.75 - 0.26 * ring_index)
        canvas.draw_circle(center, ring_radius, color)
        for angle in range(ring_index * 15, 360, 30):
            canvas.draw_circle(offset_point(center, angle, ring_radius), ring_radius / 3.4, color)


def _draw_spire(canvas: Canvas, x: float, height: float, color: str) -> None:
    wall_top, tier_count, half_width = 560, 12, 40 + height * 0.16
    canvas.draw_rectangle(x - half_width, wall_top, 2 * half_width, 82, color)
    for tier_index in range(tier_count):
        tier_half_width = half_width * (1 - 0.85 * (tier_index / tier_count) ** 2)
        tier_y = wall_top - height * tier_index / tier_count
        canvas.draw_ellipse((x, tier_y), (tier_half_width, height / tier_count), color)
    top = wall_top - height
    canvas.draw_circle((x, top - 4), 10, color)
    canvas.draw_rectangle(x - 1.5, top - 62, 3, 60, color)
    canvas.draw_polygon([(x, top - 62), (x + 46, top - 47), (x, top - 34)], "#f97316")
    canvas.draw_rectangle(x - 16, 598, 32, 42, "#fcd34d")
    canvas.draw_ellipse((x, 599), (16, 24), "#fcd34d", (180, 360))
