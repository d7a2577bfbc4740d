"""Composes a thumbnail from a backdrop, a headline and a pose."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageFont
from PIL.ImageDraw import ImageDraw

from dev.thumbnails import backdrops
from dev.thumbnails.backdrops import HEIGHT, WIDTH
from dev.thumbnails.figures import Outfit, Stage, draw_pose
from dev.thumbnails.palettes import BLACK, PALETTES, WHITE, Palette
from dev.thumbnails.poses import load_poses

FONT_PATH = Path(__file__).parent / "font" / "Roboto-BlackItalic.ttf"
# Pillow does not antialias shapes, so the image is drawn large and then reduced.
SUPERSAMPLING_FACTOR = 2
MARGIN = 80
SKIN_COLORS = ("#e9b48c", "#8d5a3b", "#f4cba8", "#c2865a", "#6e4429")
HAIR_COLORS = ("#2a1d18", "#5c3420", "#1d1d26")
BELT_COLORS = ("#23242e", "#7b3fd1", "#7a4a25", "#23242e")


@dataclass(frozen=True)
class ThumbnailSpec:
    headline: tuple[str, ...]
    channel_name: str
    pose: str
    wears_gi: bool
    # Selects the layout and the colours.
    variant: int


@dataclass(frozen=True)
class Layout:
    draw_wall: Callable[[ImageDraw, Palette, int], None]
    stage: Stage
    # The left edge of a stacked headline, or None for a single line across the top.
    text_x: int | None


RIGHT_STAGE = Stage(center_x=1160, ground_y=780, width=840, height=680)
LEFT_STAGE = Stage(center_x=440, ground_y=800, width=840, height=700)
CENTER_STAGE = Stage(center_x=800, ground_y=840, width=1150, height=570)
LAYOUTS = (
    Layout(backdrops.draw_disc, RIGHT_STAGE, MARGIN),
    Layout(backdrops.draw_rays, CENTER_STAGE, None),
    Layout(backdrops.draw_stripes, LEFT_STAGE, 860),
    Layout(backdrops.draw_halftone, RIGHT_STAGE, MARGIN),
    Layout(backdrops.draw_disc, LEFT_STAGE, 860),
    Layout(backdrops.draw_stripes, RIGHT_STAGE, MARGIN),
    Layout(backdrops.draw_halftone, CENTER_STAGE, None),
)


def fit_font(text: str, max_width: int, max_size: int) -> ImageFont.FreeTypeFont:
    """Return the largest font of at most `max_size` in which `text` fits `max_width`."""
    text_width = ImageFont.truetype(FONT_PATH, max_size).getlength(text)
    return ImageFont.truetype(FONT_PATH, int(max_size * min(1, max_width / text_width)))


def draw_channel_label(draw: ImageDraw, name: str, x: float, y: float) -> None:
    font = ImageFont.truetype(FONT_PATH, 44)
    right = x + font.getlength(name.upper()) + 64
    draw.polygon([(x + 14, y), (right, y), (right - 14, y + 68), (x, y + 68)], fill=WHITE)
    draw.text((x + 30, y + 35), name.upper(), BLACK, font, anchor="lm")


def draw_stacked_headline(draw: ImageDraw, spec: ThumbnailSpec, palette: Palette, x: int) -> None:
    max_size = min(240, 520 // len(spec.headline))
    fonts = [fit_font(line, 660, max_size) for line in spec.headline]
    line_heights = [font.size * 0.9 for font in fonts]
    baseline_y = 280 - sum(line_heights) / 2
    for line, font, line_height in zip(spec.headline, fonts, line_heights, strict=True):
        baseline_y += line_height
        color = palette.highlight if line == spec.headline[-1] else palette.text
        draw.text((x, baseline_y), line, color, font, anchor="ls")
    draw_channel_label(draw, spec.channel_name, x, baseline_y + 50)


def draw_banner_headline(draw: ImageDraw, spec: ThumbnailSpec, palette: Palette) -> None:
    text = " ".join(spec.headline)
    font = fit_font(text, WIDTH - 2 * MARGIN, 260)
    left = (WIDTH - font.getlength(text)) / 2
    highlighted_text = spec.headline[-1]
    draw.text((left, 165), text.removesuffix(highlighted_text), palette.text, font, anchor="lm")
    draw.text((WIDTH - left, 165), highlighted_text, palette.highlight, font, anchor="rm")


def build_outfit(color: str, variant: int, *, wears_gi: bool) -> Outfit:
    skin = SKIN_COLORS[variant % len(SKIN_COLORS)]
    hair = HAIR_COLORS[variant % len(HAIR_COLORS)]
    if wears_gi:
        belt = BELT_COLORS[variant % len(BELT_COLORS)]
        return Outfit(top=color, trousers=color, forearm=color, skin=skin, hair=hair, belt=belt)
    trousers = "#9aa3b8" if color == WHITE else "#566080"
    return Outfit(top=color, trousers=trousers, forearm=skin, skin=skin, hair=hair, belt=None)


@cache
def render_thumbnail(spec: ThumbnailSpec) -> bytes:
    """Return a 16:9 JPEG. Its bottom right corner has no text, as the app puts a badge there."""
    palette = PALETTES[spec.variant % len(PALETTES)]
    layout = LAYOUTS[spec.variant % len(LAYOUTS)]
    figures = load_poses()[spec.pose]
    colors = (WHITE, palette.uniform) if len(figures) == 2 else (palette.uniform,)
    outfits = [
        build_outfit(color, spec.variant + index, wears_gi=spec.wears_gi)
        for index, color in enumerate(colors)
    ]

    image = Image.new("RGB", (WIDTH, HEIGHT), palette.wall)
    draw = ImageDraw(image, "RGBA")
    layout.draw_wall(draw, palette, layout.stage.center_x)
    backdrops.draw_mat(draw, palette, layout.stage.center_x)
    if layout.text_x is None:
        draw_banner_headline(draw, spec, palette)
    else:
        draw_stacked_headline(draw, spec, palette, layout.text_x)
    draw_pose(draw, figures, outfits, layout.stage)

    output = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "JPEG", quality=88, subsampling=0)
    return output.getvalue()
