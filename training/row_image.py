"""Simulates the printing and the photographing of one row, and the reader's crop of it."""

from random import Random

import cv2
import numpy as np

from fonts import CAPITAL_BOTTOM, CAPITAL_HEIGHT, CAPITAL_TOP, CELL_HEIGHT, CELL_WIDTH, FontLibrary, Glyphs, Ink

CROP_HEIGHT = 32
PAGE_HEIGHT = 3 * CELL_HEIGHT
MAX_WEBP_PIXEL_COUNT = 5_000


def resize_image(image: Ink, width: int, height: int) -> Ink:
    return np.asarray(cv2.resize(image, (width, height)), np.float32)


def blur_image(image: Ink, sigma_x: float, sigma_y: float) -> Ink:
    return np.asarray(cv2.GaussianBlur(image, (0, 0), sigmaX=sigma_x, sigmaY=sigma_y), np.float32)


def create_noise(random: Random, width: int, height: int) -> Ink:
    return np.random.default_rng(random.getrandbits(32)).standard_normal((height, width), np.float32)


def create_smooth_noise(random: Random, image: Ink, period_x: int, period_y: int) -> Ink:
    height, width = image.shape
    return resize_image(create_noise(random, width // period_x + 2, height // period_y + 2), width, height)


def reshape_glyph(random: Random, glyph: Ink) -> Ink:
    """Moves the glyph's waist. Printers' fonts differ most in the height of bars, bowls and the vertex of M, V and W."""
    waist = CAPITAL_TOP + CAPITAL_HEIGHT / 2
    source_rows = [0, CAPITAL_TOP + 3, waist, CAPITAL_BOTTOM - 3, CELL_HEIGHT]
    target_rows = [0, CAPITAL_TOP + 3, waist + random.triangular(-7, 7), CAPITAL_BOTTOM - 3, CELL_HEIGHT]
    return glyph[np.interp(np.arange(CELL_HEIGHT) + 0.5, target_rows, source_rows).astype(int)]


def choose_glyphs(random: Random, library: FontLibrary, text: str) -> Glyphs:
    """Invents a font for `text` from fonts of similar weight."""
    [fonts] = random.choices(
        [library.invented, library.bitmap, library.monospace, library.proportional, library.dot_matrix],
        [36, 25, 19, 18, 2],
    )
    font_index = random.randrange(len(fonts))
    similar_fonts = fonts[max(0, font_index - 10) : font_index + 10]
    mixing_rate = random.choice([0, 0, 0.3, 0.7])
    reshaping_rate = random.choice([0, 0, 0.7])
    # Some printers widen a heading by spacing its letters.
    spacing_width = random.randint(5, 16) if random.random() < 0.03 else random.choice([0, 0, 0, 0, 1, 2, 3])
    spacing = np.zeros((CELL_HEIGHT, spacing_width), np.float32)
    glyphs: Glyphs = {}
    for character in sorted(set(text)):
        font = random.choice(similar_fonts) if random.random() < mixing_rate else fonts[font_index]
        glyph = font["O" if character == "0" and random.random() < 0.3 else character]
        if character.isalnum() and not character.islower() and random.random() < reshaping_rate:
            glyph = reshape_glyph(random, glyph)
        # Some printers put the whole comma below the baseline, where the crop can cut it.
        if character in ",." and random.random() < 0.2:
            glyph = np.roll(glyph, random.randint(1, 4), axis=0)
        glyphs[character] = np.hstack([glyph, spacing])
    return glyphs


def typeset_row(random: Random, library: FontLibrary, text: str) -> Ink:
    """Returns the row in the middle of a page, with parts of the rows above and below."""
    glyphs = choose_glyphs(random, library, text)
    row = np.hstack([glyphs[character] for character in text])
    left_margin, right_margin = (int(random.triangular(0, 26, 8)) for _ in range(2))
    page = np.zeros((PAGE_HEIGHT, left_margin + row.shape[1] + right_margin), np.float32)
    page[CELL_HEIGHT : 2 * CELL_HEIGHT, left_margin : left_margin + row.shape[1]] = row
    own_row = page[CELL_HEIGHT : 2 * CELL_HEIGHT].copy()
    for direction in (-1, 1):
        if random.random() < 0.65:
            top = CELL_HEIGHT + direction * int(random.triangular(CAPITAL_HEIGHT, CELL_HEIGHT, CAPITAL_HEIGHT + 4))
            neighbor = page[top : top + CELL_HEIGHT]
            np.maximum(neighbor, np.roll(own_row, random.randrange(page.shape[1]), axis=1), out=neighbor)
        elif random.random() < 0.45:
            top = PAGE_HEIGHT // 2 - 1 + direction * (CAPITAL_HEIGHT // 2 + int(random.triangular(0, 16, 0)))
            page[top : top + 2, np.arange(page.shape[1]) % CELL_WIDTH < random.randint(9, 22)] = 1
    if random.random() < 0.06:
        page[CELL_HEIGHT + CAPITAL_TOP : CELL_HEIGHT + CAPITAL_TOP + random.randint(1, 3)] *= random.uniform(0, 0.5)
    return page[CELL_HEIGHT - 16 : 2 * CELL_HEIGHT + 16]


def print_row(random: Random, ink: Ink) -> Ink:
    """Adds the faults of a thermal printer and of ageing."""
    height, width = ink.shape
    if random.random() < 0.15:
        # A narrow font has as few as 8 dots across, which fill the counters of M and W.
        size = (max(1, round(width * random.uniform(0.5, 0.7))), round(height * random.uniform(0.55, 0.9)))
        dots = np.asarray(cv2.resize(ink, size, interpolation=cv2.INTER_AREA))
        ink = resize_image((dots >= dots.max() * random.uniform(0.2, 0.4)).astype(np.float32), width, height)
    if random.random() < 0.6:
        threshold = random.uniform(0.25, 0.55)
        ink = blur_image(ink, random.uniform(0.5, 1.3), random.uniform(0.5, 1.4))
        ink /= ink.max()
        if random.random() < 0.3:
            ink += create_smooth_noise(random, ink, 2, 2) * random.uniform(0.03, 0.14)
        ink = np.clip((ink - threshold) * random.uniform(1.8, 4) + 0.5, 0, 1)
    if random.random() < 0.2:
        # A dot is darker when the head is still hot from the one above, so horizontal strokes fade first.
        stems = cv2.morphologyEx(ink, cv2.MORPH_OPEN, np.ones((random.randint(4, 7), 1), np.uint8))
        ink = ink + (np.asarray(stems, np.float32) - ink) * random.uniform(0.2, 0.65)
    if random.random() < 0.45:
        period = random.choice([2, 3, 4, 6, 15, 50])
        fading = create_smooth_noise(random, ink, period, random.choice([period, 80]))
        ink = ink * np.clip(0.8 + fading * random.uniform(0.1, 0.45), 0.1, 1)
    if random.random() < 0.15:
        for _ in range(random.randint(1, 1 + ink.shape[1] // 35)):
            column = random.randrange(ink.shape[1])
            ink[:, column : column + random.randint(1, 2)] *= random.uniform(0, 0.5)
    if random.random() < 0.08:
        ink = np.maximum(ink, blur_image(np.roll(ink[:, ::-1], random.randrange(40), 0), 2, 2) * random.uniform(0, 0.3))
    if random.random() < 0.06:
        start, end = ((random.randrange(ink.shape[1]), random.randrange(ink.shape[0])) for _ in range(2))
        stroke = np.zeros_like(ink)
        cv2.line(stroke, start, end, (random.uniform(0.2, 0.8),), random.randint(1, 2))
        ink = np.maximum(ink, stroke)
    return ink


def shake_image(random: Random, ink: Ink, length: float) -> Ink:
    """Adds motion blur in a random direction, over `length` pixels."""
    radius = int(length / 2) + 1
    angle = random.uniform(0, np.pi)
    offsets = np.linspace(-length / 2, length / 2, 12)[:, None] * [np.sin(angle), np.cos(angle)]
    kernel = np.zeros((2 * radius + 1, 2 * radius + 1), np.float32)
    np.add.at(kernel, tuple((offsets + radius).round().astype(int).T), 1 / len(offsets))
    return np.asarray(cv2.filter2D(ink, -1, kernel), np.float32)


def project_row(random: Random, ink: Ink) -> Ink:
    """Returns the crop's area at the resolution of a photo, out of focus, creased and slightly askew."""
    # In pixels of the photo. Below a pitch of about 3, people cannot read a row either.
    pitch = random.triangular(3, 8, 6) if random.random() < 0.42 else random.uniform(7, 16)
    scale_x = pitch / CELL_WIDTH
    scale_y = max(6, pitch * random.triangular(0.9, 2.5, 1.8)) / CAPITAL_HEIGHT
    sigma = random.triangular(0.35, 0.35 + 0.11 * pitch, 0.45)
    ink = blur_image(ink, sigma / scale_x, sigma * random.uniform(0.8, 1.3) / scale_y)
    if pitch > 6 and random.random() < 0.14:
        ink = shake_image(random, ink, random.uniform(3, 7))
    source_height = CAPITAL_HEIGHT / random.triangular(0.42, 0.95, 0.68)
    width, height = max(4, round(ink.shape[1] * scale_x)), round(source_height * scale_y)
    x = np.linspace(0, ink.shape[1] - 1, width, dtype=np.float32)[None, :]
    y = np.linspace(-source_height / 2, source_height / 2, height, dtype=np.float32)[:, None]
    wave = np.sin(x / random.uniform(25, 150) + random.uniform(0, 6.3)) * random.triangular(0, 4, 0)
    center = ink.shape[0] / 2 + random.gauss(0.5, 1.7) + wave
    map_x = x + y * random.gauss(0, 0.07)
    map_y = y + center
    if random.random() < 0.3:
        period = max(2, round(pitch * random.uniform(1, 6)))
        amplitude = random.uniform(0.2, 0.75) * (period / pitch) ** 0.6
        map_x += create_smooth_noise(random, map_x, period, height) * amplitude
        map_y += create_smooth_noise(random, map_y, period, height) * amplitude
    return np.asarray(cv2.remap(ink, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE), np.float32)


def compress_image(image: Ink, extension: str, quality_flag: int, quality: int) -> Ink:
    _, encoded = cv2.imencode(extension, np.clip(image, 0, 255).round().astype(np.uint8), [quality_flag, quality])
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE), np.float32)


def photograph_ink(random: Random, ink: Ink, contrast: float) -> Ink:
    """Returns grey levels from 0 to 255, after lighting, the sensor and the camera's processing."""
    image = (1 - contrast * ink) * random.uniform(110, 250)
    if random.random() < 0.5:
        shading = create_smooth_noise(random, image, random.choice([15, 40, 120]), random.choice([12, 60]))
        image *= 1 + shading * contrast * random.uniform(0.01, 0.12)
    if random.random() < 0.1:
        edge = random.choice([random.randrange(image.shape[1]), 2, image.shape[1] - 2])
        side = np.tanh((np.arange(image.shape[1], dtype=np.float32) - edge) / random.uniform(1, 12))
        image *= 1 - random.uniform(0.05, 0.3) * (1 + random.choice([-1, 1]) * side)
    image += create_noise(random, image.shape[1], image.shape[0]) * contrast * random.triangular(0, 10, 1)
    if random.random() < 0.35:
        image += (image - blur_image(image, 1.3, 1.3)) * random.uniform(0.3, 1.8)
    if random.random() < 0.6:
        image = compress_image(image, ".jpg", cv2.IMWRITE_JPEG_QUALITY, random.randint(35, 92))
    return np.clip(image, 0, 255).round()


def cover_edge(random: Random, image: Ink) -> Ink:
    """Shows the dark background beyond the paper's left or right edge."""
    height, width = image.shape
    edge = height * random.uniform(0.05, 0.3) + np.linspace(-1, 1, height)[:, None] * random.uniform(-0.2, 0.2) * height
    darkness = np.clip(edge - np.arange(width), 0, 1)[:, :: random.choice([-1, 1])]
    return np.asarray(image * (1 - darkness * random.uniform(0.4, 0.9)), np.float32)


def render_row(random: Random, library: FontLibrary, text: str, width: int) -> Ink:
    ink = project_row(random, print_row(random, typeset_row(random, library, text)))
    image = photograph_ink(random, ink / (0.2 + 0.8 * ink.max()), random.triangular(0.15, 1, 0.75))
    if random.random() < 0.04:
        image = cover_edge(random, image)
    # Photos are stored as WebP, which smooths faint strokes away. Its encoder is too slow for every row.
    if image.size < MAX_WEBP_PIXEL_COUNT and random.random() < 0.6:
        image = compress_image(image, ".webp", cv2.IMWRITE_WEBP_QUALITY, random.randint(50, 85))
    return resize_image(image, width, CROP_HEIGHT)
