"""Draws a line of text as the detector would crop it from a photo or a screenshot."""

import functools
import io
import random
from pathlib import Path

import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFilter, ImageFont

INPUT_HEIGHT = 32
STEP_WIDTH = 8


@functools.cache
def list_characters(font_file: Path) -> set[str]:
    return set(map(chr, TTFont(font_file, lazy=True).getBestCmap()))


@functools.cache
def load_font(font_file: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_file, size, layout_engine=ImageFont.Layout.BASIC)


def draw_line(text: str, font_file: Path, is_bitmap: bool) -> Image.Image:
    """Returns the ink coverage of `text`, with parts of the adjacent lines at the edges."""
    font = load_font(font_file, random.randint(15, 30) if is_bitmap else random.randint(28, 36))
    cap_height = -font.getbbox("H", anchor="ls")[1]
    if random.random() < 0.15:
        text = text.replace(" ", "  ", random.randint(1, 2))
    left, right = (cap_height * random.uniform(0.1, 0.7) for _ in range(2))
    height = round(cap_height * random.triangular(1.4, 2.3, 1.7))
    baseline = height / 2 + cap_height * random.gauss(0.52, 0.06)
    line_pitch = cap_height * random.uniform(1.4, 2.4)

    ink = Image.new("L", (round(left + font.getlength(text) + right), height))
    canvas = ImageDraw.Draw(ink)
    canvas.text((left, baseline), text, 255, font, "ls")
    if random.random() < 0.35:
        for offset in (-line_pitch, line_pitch):
            canvas.text((0, baseline + offset), text[::-1], 255, font, "ls")
    return rasterize_ink(ink) if is_bitmap else ink


def rasterize_ink(ink: Image.Image) -> Image.Image:
    """Imitates the 1-bit output of a thermal or dot-matrix printer."""
    dot = np.ones((3, 3))
    if random.random() < 0.3:
        dot[2, :] = random.uniform(0, 0.6)
        dot[:, 2] *= random.uniform(0, 1)
    dots = (np.asarray(ink) > random.uniform(60, 130)).astype(float)
    if random.random() < 0.4:
        dots *= np.random.random(dots.shape[1]) > 0.03
        dots *= np.random.random(dots.shape) > random.uniform(0, 0.15)
    return Image.fromarray((255 * np.kron(dots, dot)).astype(np.uint8))


def degrade_ink(ink: Image.Image) -> Image.Image:
    """Adds the skew, blur, fading, dirt, lighting, noise and compression of a photo."""
    slope = random.gauss(0, 0.07) * ink.height / ink.width
    shear = random.gauss(0, 0.05)
    matrix = (1, shear, -shear * ink.height / 2, slope, 1, -slope * ink.width / 2)
    ink = ink.transform(ink.size, Image.AFFINE, matrix, Image.BILINEAR)
    height = random.randint(17, 52)
    ink = ink.resize((round(ink.width * height / ink.height), height), Image.BILINEAR)
    ink = ink.filter(ImageFilter.GaussianBlur(height * random.triangular(0, 0.045, 0)))

    coverage = np.asarray(ink) / 255
    if random.random() < 0.4:
        coverage *= 1 - random.uniform(0.2, 0.8) * generate_smooth_noise(ink.size, (24, 3))
    if random.random() < 0.25:
        specks = generate_smooth_noise(ink.size, (ink.width // 2, height // 2), exponent=200)
        coverage = np.maximum(coverage, specks)
    contrast = random.triangular(0.25, 1, 0.9)
    pixels = random.triangular(100, 255, 255) * (1 - contrast * coverage)
    if random.random() < 0.7:
        pixels *= 1 - random.uniform(0, 0.3) * generate_smooth_noise(ink.size, (5, 2))
        pixels += np.random.normal(0, contrast * random.uniform(0, 9), pixels.shape)
    if random.random() < 0.12:
        pixels = 255 - pixels

    jpeg = io.BytesIO()
    photo = Image.fromarray(pixels.clip(0, 255).astype(np.uint8))
    photo.save(jpeg, "JPEG", quality=random.randint(40, 95))
    return Image.open(jpeg)


def generate_smooth_noise(
    size: tuple[int, int], grid_size: tuple[int, int], exponent: int = 1
) -> np.ndarray:
    grid = (np.random.random(grid_size[::-1]) ** exponent).astype(np.float32)
    return np.asarray(Image.fromarray(grid).resize(size, Image.BILINEAR))


def render_line(text: str, font_file: Path) -> np.ndarray:
    """Returns the recognizer's grayscale input for `text`."""
    photo = degrade_ink(draw_line(text, font_file, is_bitmap=random.random() < 0.4))
    step_count = round((len(text) + 1) * random.triangular(1.7, 3.3, 2.1))
    return np.asarray(photo.resize((step_count * STEP_WIDTH, INPUT_HEIGHT), Image.BILINEAR))
