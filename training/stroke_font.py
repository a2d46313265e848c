"""Invents fonts in the style of receipt printers from the skeletons of strokes.txt."""

from dataclasses import dataclass
from pathlib import Path
from random import Random

import cv2
import numpy as np
from numpy.typing import NDArray

STROKES_PATH = Path(__file__).parent / "strokes.txt"
SUPERSAMPLING = 4
CURVE_POINT_COUNTS = [2, 7, 7]

Points = NDArray[np.float64]


@dataclass(frozen=True)
class StrokeStyle:
    """In pixels of the drawing. `xs` and `ys` are the positions of the skeletons' grid."""

    xs: Points
    ys: Points
    corner_size: Points
    # With 2, a rounded corner is a chamfer.
    curve_point_count: int
    pen: NDArray[np.uint8]


def read_skeletons() -> dict[str, list[str]]:
    _, rows = STROKES_PATH.read_text().split("\n\n")
    return {row[0]: row[2:].split(" ; ") for row in rows.splitlines()}


def choose_style(random: Random, cell_width: int, capital_top: int, capital_height: int) -> StrokeStyle:
    pen_width = random.triangular(1.3, 4.2, 2.5)
    pen_height = min(3.6, max(1.2, pen_width * random.uniform(0.55, 1.2)))
    margin = (cell_width * random.triangular(0.1, 0.42, 0.2) + pen_width) / 2
    waist = random.triangular(0.38, 0.56, 0.48)
    levels = np.interp(range(10), [0, 2, 4, 8, 9], [0, random.uniform(0.2, 0.31), waist, 1, random.uniform(1.06, 1.22)])
    pen_size = (round(pen_width * SUPERSAMPLING), round(pen_height * SUPERSAMPLING))
    corner_width = random.uniform(1.5, 5.5)
    return StrokeStyle(
        xs=np.linspace(margin, cell_width - margin, 9) * SUPERSAMPLING,
        ys=(capital_top + pen_height / 2 + levels * (capital_height - pen_height)) * SUPERSAMPLING,
        corner_size=np.array([corner_width, corner_width * random.uniform(1, 1.8)]) * SUPERSAMPLING,
        curve_point_count=random.choice(CURVE_POINT_COUNTS),
        pen=np.asarray(
            cv2.getStructuringElement(random.choice([cv2.MORPH_RECT, cv2.MORPH_ELLIPSE]), pen_size), np.uint8
        ),
    )


def round_corner(previous: Points, corner: Points, following: Points, style: StrokeStyle) -> Points:
    """Returns a quadratic Bézier curve that takes at most half of each adjacent segment."""
    start, end = (
        corner + side * min(0.5, 1 / float(np.linalg.norm(side / style.corner_size)))
        for side in (previous - corner, following - corner)
    )
    position = np.linspace(0, 1, style.curve_point_count)[:, None]
    return np.asarray((1 - position) ** 2 * start + 2 * position * (1 - position) * corner + position**2 * end)


def trace_polyline(polyline: str, style: StrokeStyle) -> NDArray[np.int32]:
    names = polyline.split("-")
    points = np.array([[style.xs[int(name[0])], style.ys[int(name[1])]] for name in names])
    parts = [
        round_corner(points[index - 1], points[index], points[index + 1], style) if "r" in name else points[index]
        for index, name in enumerate(names)
    ]
    return np.vstack(parts).round().astype(np.int32)


def draw_skeleton(skeleton: str, style: StrokeStyle, width: int, height: int) -> NDArray[np.float32]:
    drawing = np.zeros((height * SUPERSAMPLING, width * SUPERSAMPLING), np.float32)
    cv2.polylines(drawing, [trace_polyline(polyline, style) for polyline in skeleton.split()], False, (1,))
    glyph = cv2.resize(cv2.dilate(drawing, style.pen), (width, height), interpolation=cv2.INTER_AREA)
    return np.asarray(glyph, np.float32)
