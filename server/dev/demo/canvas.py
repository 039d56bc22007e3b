"""An anti-aliased drawing surface for the demo pictures."""

import math
from collections.abc import Sequence

from PIL import Image, ImageColor, ImageDraw, ImageOps

Point = tuple[float, float]
SUPERSAMPLING = 2
CURVE_SEGMENT_COUNT = 24


class Canvas:
    """Starts as a vertical gradient. Colours are CSS strings, and `#rrggbbaa` blends."""

    def __init__(self, width: int, height: int, gradient: tuple[str, str, str]) -> None:
        top, middle, bottom = gradient
        column = ImageOps.colorize(Image.linear_gradient("L"), top, bottom, middle)
        size = (width * SUPERSAMPLING, height * SUPERSAMPLING)
        self._image = column.resize(size, Image.Resampling.NEAREST)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self._draw.polygon([(x * SUPERSAMPLING, y * SUPERSAMPLING) for x, y in points], color)

    def draw_rectangle(self, x: float, y: float, width: float, height: float, color: str) -> None:
        right, bottom = x + width, y + height
        self.draw_polygon([(x, y), (right, y), (right, bottom), (x, bottom)], color)

    def draw_ellipse(
        self, center: Point, radii: Point, color: str, angles: tuple[int, int] = (0, 360)
    ) -> None:
        """Fill an ellipse, or its segment between `angles`, clockwise from three o'clock."""
        (x, y), (radius_x, radius_y) = center, radii
        box = (x - radius_x, y - radius_y, x + radius_x, y + radius_y)
        self._draw.chord([value * SUPERSAMPLING for value in box], *angles, color)

    def draw_circle(self, center: Point, radius: float, color: str) -> None:
        self.draw_ellipse(center, (radius, radius), color)

    def draw_petal(
        self, base: Point, angle: float, length: float, width: float, color: str
    ) -> None:
        """Draw a pointed petal, leaf or flame from `base` towards `angle`, in degrees."""
        sides: tuple[list[Point], list[Point]] = ([], [])
        for index in range(CURVE_SEGMENT_COUNT + 1):
            fraction = index / CURVE_SEGMENT_COUNT
            axis_point = offset_point(base, angle, length * fraction)
            half_width = width / 2 * math.sin(math.pi * fraction**0.8)
            sides[0].append(offset_point(axis_point, angle + 90, half_width))
            sides[1].append(offset_point(axis_point, angle - 90, half_width))
        self.draw_polygon(sides[0] + sides[1][::-1], color)

    def draw_glow(self, center: Point, radius: float, color: str, opacity: float) -> None:
        diameter = round(2 * radius * SUPERSAMPLING)
        # The radial gradient is 0 at its centre and 180 at the middle of each edge.
        mask = Image.radial_gradient("L").point(
            lambda distance: 255 * opacity * max(0, 1 - distance / 180) ** 2
        )
        left, top = (round((value - radius) * SUPERSAMPLING) for value in center)
        self._image.paste(ImageColor.getrgb(color), (left, top), mask.resize((diameter, diameter)))

    def to_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING)


def offset_point(origin: Point, angle: float, distance: float) -> Point:
    radians = math.radians(angle)
    return origin[0] + distance * math.cos(radians), origin[1] + distance * math.sin(radians)
