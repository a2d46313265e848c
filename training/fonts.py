"""Loads Debian's fonts into cells of one size, so that a row can mix the glyphs of several."""

import unicodedata
from dataclasses import dataclass
from pathlib import Path
from random import Random

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFont

from stroke_font import choose_style, draw_skeleton, read_skeletons

Ink = NDArray[np.float32]
Glyphs = dict[str, Ink]

CELL_WIDTH = 16
CELL_HEIGHT = 48
CAPITAL_TOP = 10
CAPITAL_HEIGHT = 28
CAPITAL_BOTTOM = CAPITAL_TOP + CAPITAL_HEIGHT
CHARACTERS = "".join(map(chr, range(32, 127))) + "ÁÀÂÃÇÉÊÍÓÔÕÚáàâãçéêíóôõúºª»«¤÷±°"
UNASSIGNED_CHARACTER = "\u0378"

FONT_DIRECTORY = Path("/usr/share/fonts")
OUTLINE_SIZE = 64
BITMAP_SIZES = range(6, 41)
DOT_SIZE = 6
INVENTED_FONT_COUNT = 500

DOT_MATRIX_PATTERNS = "X11/misc/[56]x[789].pcf.gz X11/misc/6x1[023].pcf.gz X11/misc/clR6x1[02].pcf.gz"
BITMAP_PATTERNS = """
    X11/misc/[6-9]x1[0-8].pcf.gz X11/misc/[6-9]x1[0-8]B.pcf.gz X11/misc/10x20.pcf.gz X11/misc/12x24.pcf.gz
    X11/misc/5x8.pcf.gz X11/misc/cl[RB][6-9]x1[2-6].pcf.gz X11/misc/ter-u*[nb]_unicode.pcf.gz
    X11/misc/[bh][12][246].pcf.gz X11/misc/[bh][12][246]_b.pcf.gz X11/misc/lt1-??-etl.pcf.gz
    X11/misc/lt1-??b-etl.pcf.gz X11/misc/10x20m.pcf.gz X11/misc/9x18m.pcf.gz X11/misc/9x18mb.pcf.gz
"""
MONOSPACE_PATTERNS = """
    pc/*_[89]x1[46].ttf pc/*_6x8.ttf pc/*_[EV]GA[89].ttf pc/*_ISO[89].ttf pc/*_MDA.ttf pc/*thin[1-4].ttf
    pc/*_3270pc.ttf pc/*_PGC.ttf pc/*_PC6300.ttf pc/*thin-2y.ttf pc/*700?-2y.ttf pc/*_Conv-2y.ttf
    opentype/spleen/spleen-[168]*.otf opentype/ocr-b/OCRB.otf truetype/inconsolata/*.otf
    truetype/*/*Mono.ttf truetype/*/*Mono-Regular.ttf truetype/*/*Mono*Bold.ttf truetype/hack/Hack-Regular.ttf
    truetype/anonymous-pro/*Pro.ttf truetype/anonymous-pro/*Pro?B.ttf
"""
PROPORTIONAL_PATTERNS = """
    truetype/*/*Sans.ttf truetype/*/*Sans-Regular.ttf truetype/*/*Sans-Bold.ttf truetype/*/*SansBold.ttf
    truetype/*/*Narrow-Regular.ttf truetype/*/*Narrow-Bold.ttf truetype/*/*SansCondensed.ttf
    truetype/*/Carlito-Regular.ttf truetype/*/Carlito-Bold.ttf truetype/*/LiberationSerif-Regular.ttf
    truetype/*/LiberationSerif-Bold.ttf truetype/roboto/**/Roboto*-Regular.ttf truetype/roboto/**/Roboto*-Bold.ttf
"""


@dataclass(frozen=True)
class FontLibrary:
    """Each list is sorted from the lightest font to the boldest."""

    bitmap: list[Glyphs]
    monospace: list[Glyphs]
    proportional: list[Glyphs]
    dot_matrix: list[Glyphs]
    invented: list[Glyphs]


def open_font(path: Path) -> ImageFont.FreeTypeFont:
    """A bitmap font opens only at its own size, which its name does not always state."""
    for size in BITMAP_SIZES if path.suffix == ".gz" else [OUTLINE_SIZE]:
        try:
            return ImageFont.truetype(path, size, layout_engine=ImageFont.Layout.BASIC)
        except OSError:
            continue
    raise ValueError(f"Pillow cannot open the font {path}")


def draw_character(font: ImageFont.FreeTypeFont, character: str) -> Ink:
    size = int(font.size)
    image = Image.new("L", (max(1, round(font.getlength(character))), 3 * size))
    ImageDraw.Draw(image).text((0, 2 * size), character, font=font, fill=255, anchor="ls")
    return np.asarray(image, dtype=np.float32) / np.float32(255)


def draw_with_fallback(font: ImageFont.FreeTypeFont, character: str) -> Ink:
    """Leaves out the accent when the font lacks `character`."""
    drawing = draw_character(font, character)
    if drawing.any() and not np.array_equal(drawing, draw_character(font, UNASSIGNED_CHARACTER)):
        return drawing
    return draw_character(font, unicodedata.normalize("NFKD", character)[0])


def load_glyphs(path: Path, pixel_shape: Ink) -> Glyphs:
    """Draws each pixel of the font as `pixel_shape`, and scales H to the cell's capital height."""
    font = open_font(path)
    drawings = {character: np.kron(draw_with_fallback(font, character), pixel_shape) for character in CHARACTERS}
    capital_rows = np.flatnonzero(drawings["H"].max(axis=1) > 0.3)
    scale_y = CAPITAL_HEIGHT / len(capital_rows)
    top = round(capital_rows[0] - CAPITAL_TOP / scale_y)
    scale_x = CELL_WIDTH / drawings["0"].shape[1]
    glyphs: Glyphs = {}
    for character, drawing in drawings.items():
        cell = drawing[top : top + round(CELL_HEIGHT / scale_y)]
        size = (max(1, round(cell.shape[1] * scale_x)), CELL_HEIGHT)
        glyphs[character] = np.asarray(cv2.resize(cell, size, interpolation=cv2.INTER_AREA), np.float32)
    return glyphs


def measure_weight(glyphs: Glyphs) -> float:
    return float(np.mean([glyphs[character].mean() for character in "HOE28"]))


def load_fonts(patterns: str, pixel_shape: Ink) -> list[Glyphs]:
    paths = sorted({path for pattern in patterns.split() for path in FONT_DIRECTORY.glob(pattern)})
    if not paths:
        raise FileNotFoundError(f"No font in {FONT_DIRECTORY} matches {patterns.split()}")
    return sorted((load_glyphs(path, pixel_shape) for path in paths), key=measure_weight)


def invent_font(random: Random, skeletons: dict[str, list[str]], base_font: Glyphs) -> Glyphs:
    """Takes the accents, and the characters that have no skeleton, from `base_font`."""
    style = choose_style(random, CELL_WIDTH, CAPITAL_TOP, CAPITAL_HEIGHT)
    glyphs = base_font | {
        character: draw_skeleton(random.choice(variants), style, CELL_WIDTH, CELL_HEIGHT)
        for character, variants in skeletons.items()
    }
    for character in filter(str.isupper, CHARACTERS):
        letter = unicodedata.normalize("NFD", character)[0]
        if letter != character:
            glyphs[character] = base_font[character].copy()
            glyphs[character][CAPITAL_TOP:CAPITAL_BOTTOM] = glyphs[letter][CAPITAL_TOP:CAPITAL_BOTTOM]
    return glyphs


def invent_fonts(base_fonts: list[Glyphs]) -> list[Glyphs]:
    random = Random(0)
    skeletons = read_skeletons()
    fonts = (invent_font(random, skeletons, random.choice(base_fonts)) for _ in range(INVENTED_FONT_COUNT))
    return sorted(fonts, key=measure_weight)


def load_font_library() -> FontLibrary:
    offsets = np.linspace(-1, 1, DOT_SIZE)
    dot = np.clip(2.6 - 2.2 * np.hypot(*np.meshgrid(offsets, offsets)), 0, 1).astype(np.float32)
    pixel = np.ones((1, 1), np.float32)
    bitmap_fonts = load_fonts(BITMAP_PATTERNS, np.ones_like(dot))
    return FontLibrary(
        bitmap=bitmap_fonts,
        monospace=load_fonts(MONOSPACE_PATTERNS, pixel),
        proportional=load_fonts(PROPORTIONAL_PATTERNS, pixel),
        dot_matrix=load_fonts(DOT_MATRIX_PATTERNS, dot),
        invented=invent_fonts(bitmap_fonts),
    )
