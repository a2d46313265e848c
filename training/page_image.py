"""Simulates a square part of a photographed receipt, and the mask of its rows."""

import math
import re
from collections.abc import Iterator
from random import Random

import cv2
import numpy as np

from fonts import CAPITAL_HEIGHT, CAPITAL_TOP, CELL_HEIGHT, CELL_WIDTH, Glyphs, Ink
from row_image import blur_image, create_noise, create_smooth_noise, photograph_ink, resize_image
from row_text import TextGenerator

SAMPLE_SIDE = 160
PAPER_SIDE = 224
# Of a capital's height. Rows that touch still have separate masks.
MASK_THICKNESS = 0.55
TABLE_CELLS = [
    ("<money>", 4),
    ("<money>", 5),
    ("<money>", 6),
    ("<index>", 3),
    ("<unit>", 2),
    ("#", 1),
    ("<code>", 13),
    ("<description>", 20),
]


def generate_rows(random: Random, generator: TextGenerator, column_count: int) -> Iterator[str]:
    """Yields prose and the rows of a table. A narrow column of a table resembles sideways text, and must not be taken for it."""
    cells = [(*random.choice(TABLE_CELLS), random.choice([1, 1, 2, 3, 5, 9, 16])) for _ in range(column_count // 4)]
    table_share = random.choice([0, 0.6, 1])
    table_indent = random.randrange(column_count // 2)
    row = ""
    while True:
        if random.random() >= table_share:
            indent = random.choice([0, 0, random.randrange(column_count)])
            row = " " * indent + generator.generate_text(random, random.choice([3, 8, 16, column_count, column_count]))
        elif not row or random.random() < 0.85:
            row = " " * table_indent
            for symbol, width, gap in cells:
                if len(row) < column_count:
                    text = generator.expand_symbol(random, symbol)[:width] if random.random() < 0.9 else ""
                    row += (text.ljust(width) if width > 8 else text.rjust(width)) + " " * gap
        yield row[: column_count + 8]


def paste_image(target: Ink, image: Ink, left: int, top: int) -> None:
    source = image[max(0, -top) :, max(0, -left) :]
    area = target[max(0, top) :, max(0, left) :][: source.shape[0], : source.shape[1]]
    np.maximum(area, source[: area.shape[0], : area.shape[1]], out=area)


def draw_row(paper: Ink, mask: Ink, glyphs: Glyphs, text: str, top: float, height: float, pitch: float) -> None:
    """Draws `text` with capitals from `top` and `height` pixels high. Three spaces interrupt its mask."""
    scale_x, scale_y = pitch / CELL_WIDTH, round(CELL_HEIGHT * height / CAPITAL_HEIGHT) / CELL_HEIGHT
    cell_top = round(top - CAPITAL_TOP * scale_y)
    center = cell_top + (CAPITAL_TOP + CAPITAL_HEIGHT / 2) * scale_y
    half_thickness = MASK_THICKNESS * CAPITAL_HEIGHT * scale_y / 2
    band = np.clip(half_thickness + 0.5 - np.abs(np.arange(PAPER_SIDE, dtype=np.float32) + 0.5 - center), 0, 1)
    positions = np.cumsum([0, *(glyphs[character].shape[1] for character in text)]) * scale_x
    for run in re.finditer(r"\S+(?: {1,2}\S+)*", text):
        left, right = round(positions[run.start()]), round(positions[run.end()])
        size = (max(1, right - left), round(CELL_HEIGHT * scale_y))
        cells = np.hstack([glyphs[character] for character in run[0]])
        ink = np.asarray(cv2.resize(cells, size, interpolation=cv2.INTER_AREA), np.float32)
        paste_image(paper, ink / (0.3 + 0.7 * ink.max()), left, cell_top)
        paste_image(mask, np.broadcast_to(band[:, None], (PAPER_SIDE, size[0])), left, 0)


def draw_code(random: Random, pitch: float) -> Ink:
    """Returns something like a QR code or a barcode."""
    column_count = random.randint(30, 90)
    row_count = random.choice([1, column_count])
    modules = (create_noise(random, column_count, row_count) > 0).astype(np.float32)
    width = round(column_count * pitch * random.uniform(0.2, 0.6))
    height = width if row_count > 1 else round(pitch * random.uniform(3, 8))
    return resize_image(np.kron(modules, np.ones((3, 3), np.float32)), width, height)


def print_paper(random: Random, generator: TextGenerator, glyphs: Glyphs, height: float) -> tuple[Ink, Ink]:
    """Returns the ink and the mask of a paper whose usual capitals are `height` pixels high."""
    paper, mask = np.zeros((2, PAPER_SIDE, PAPER_SIDE), np.float32)
    pitch = height / random.triangular(1, 2.7, 1.9)
    leading = height * (random.uniform(0, 0.25) if random.random() < 0.45 else random.uniform(0.25, 1))
    rows = generate_rows(random, generator, math.ceil(PAPER_SIDE / pitch))
    top = random.uniform(-height, height)
    while top < PAPER_SIDE:
        [element] = random.choices(["row", "heading", "rule", "blank", "code"], [81, 6, 6, 5, 2])
        element_height = height
        if element == "row":
            draw_row(paper, mask, glyphs, next(rows), top, height, pitch)
        elif element == "heading":
            element_height *= random.choice([0.8, 1, 1, 1.3, 2])
            draw_row(paper, mask, glyphs, next(rows), top, element_height, pitch * random.uniform(1, 2.3))
        elif element == "rule":
            element_height *= random.choice([0.3, 1, 1])
            dashes = (np.arange(PAPER_SIDE) % pitch < pitch * random.uniform(0.5, 1.2)).astype(np.float32)
            for offset in random.choice([[0.5], [0.5], [0.35, 0.65]]):
                paste_image(paper, np.tile(dashes, (1 + int(height / 14), 1)), 0, round(top + offset * element_height))
        elif element == "code":
            code = draw_code(random, pitch)
            element_height = len(code)
            paste_image(paper, code, random.randint(-20, 120), round(top))
        else:
            element_height *= random.choice([1, 1, 2, 6])
        top += element_height + leading
    if random.random() < 0.5:
        period = random.choice([2, 5, 20, 60])
        fading = create_smooth_noise(random, paper, period, random.choice([period, 200]))
        paper *= np.clip(0.8 + fading * random.uniform(0.1, 0.35), 0.15, 1)
    if random.random() < 0.2:
        reverse_side = resize_image(paper[:90, 90:0:-1], PAPER_SIDE, PAPER_SIDE)
        paper = np.maximum(paper, blur_image(reverse_side, 1.2, 1.2) * random.uniform(0.05, 0.25))
    return paper, mask


def draw_clutter(random: Random, image: Ink, shape_count: int, max_thickness: int) -> None:
    for _ in range(shape_count):
        start, end = ((random.randrange(PAPER_SIDE), random.randrange(PAPER_SIDE)) for _ in range(2))
        color, thickness = (random.random(),), random.randint(1, max_thickness)
        if random.random() < 0.6:
            cv2.line(image, start, end, color, thickness)
        else:
            cv2.ellipse(image, start, (end[0] // 4, end[1] // 4), end[0], 0, random.randint(90, 500), color, thickness)


def draw_table(random: Random) -> Ink:
    """Returns something like wood, stone or cloth."""
    table = np.full((PAPER_SIDE, PAPER_SIDE), random.random(), np.float32)
    for _ in range(random.randint(1, 3)):
        periods = (random.choice([2, 3, 5, 10, 30, 100]) for _ in range(2))
        texture = create_smooth_noise(random, table, *periods)
        table += (texture if random.random() < 0.7 else np.tanh(4 * texture)) * random.uniform(0.02, 0.22)
    if random.random() < 0.25:
        side = random.randint(3, 25)
        table += np.tile(create_noise(random, side, side), (75, 75))[:PAPER_SIDE, :PAPER_SIDE] * random.uniform(0, 0.2)
    draw_clutter(random, table, random.choice([0, 0, 3, 20]), random.choice([2, 15]))
    return np.clip(table, 0, 1.1)


def render_page(random: Random, generator: TextGenerator, glyphs: Glyphs) -> tuple[Ink, Ink]:
    """Returns grey levels and their mask. Text that is nearly vertical has no mask, and upside-down text has."""
    is_straightened = random.random() < 0.6
    height = random.uniform(9, 17) if is_straightened else math.exp(random.uniform(math.log(4.5), math.log(30)))
    ink, mask = print_paper(random, generator, glyphs, height)
    draw_clutter(random, ink, random.choice([0, 0, 0, 0, 1, 2]), 2)
    ink *= random.triangular(0.25, 1, 0.9)
    if random.random() < 0.3:
        edge, margin = random.randint(60, 190), random.randint(2, 25)
        axis = (slice(None),) * random.choice([0, 1, 1, 1])
        ink[*axis, edge - margin :] = mask[*axis, edge - margin :] = 0
        ink[*axis, edge:] = draw_table(random)[*axis, edge:]
    elif random.random() < 0.07:
        ink, mask = draw_table(random), np.zeros_like(mask)

    angle = random.gauss(0, 3) if is_straightened else random.triangular(-50, 50, 0)
    if not is_straightened and random.random() < 0.12:
        angle, mask = random.gauss(90, 8), np.zeros_like(mask)
    radians = math.radians(angle + random.choice([0, 0, 180]))
    x, y = np.meshgrid(*[np.arange(SAMPLE_SIDE, dtype=np.float32) - SAMPLE_SIDE / 2] * 2)
    curl = cv2.resize(create_noise(random, 4, 2), (SAMPLE_SIDE, SAMPLE_SIDE), interpolation=cv2.INTER_CUBIC)
    map_x = PAPER_SIDE / 2 + x * math.cos(radians) - y * (math.sin(radians) + random.gauss(0, 0.06))
    map_y = PAPER_SIDE / 2 + x * math.sin(radians) + y * math.cos(radians) + curl * random.triangular(0, 4, 0)
    ink, mask = (np.asarray(cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR), np.float32) for image in (ink, mask))
    if random.random() < 0.5:
        sigma = random.triangular(0.3, 0.3 + 0.11 * height, 0.3)
        ink = blur_image(ink, sigma, sigma)
    return photograph_ink(random, ink, random.triangular(0.4, 1, 1)), mask
