"""Draws the wall and the mat behind a thumbnail's figures."""

import math

from PIL.ImageDraw import ImageDraw

from dev.thumbnails.palettes import Palette

WIDTH = 1600
HEIGHT = 900
HORIZON_Y = 690
FOCUS_Y = 500


def draw_disc(draw: ImageDraw, palette: Palette, focus_x: int) -> None:
    for radius in (440, 560, 680):
        draw.circle((focus_x, FOCUS_Y), radius, outline=palette.pattern, width=44)
    draw.circle((focus_x, FOCUS_Y), 330, fill=palette.accent)


def draw_rays(draw: ImageDraw, palette: Palette, focus_x: int) -> None:
    bounds = (focus_x - WIDTH, FOCUS_Y - WIDTH, focus_x + WIDTH, FOCUS_Y + WIDTH)
    for angle in range(0, 360, 20):
        draw.pieslice(bounds, angle, angle + 10, fill=palette.pattern)


def draw_stripes(draw: ImageDraw, palette: Palette, focus_x: int) -> None:
    slant = 150
    stripes = ((-330, 60, palette.pattern), (-230, 500, palette.accent), (310, 60, palette.pattern))
    for offset, width, color in stripes:
        left = focus_x + offset + 40
        right = left + width
        corners = [(left, 0), (right, 0), (right - slant, HORIZON_Y), (left - slant, HORIZON_Y)]
        draw.polygon(corners, fill=color)


def draw_halftone(draw: ImageDraw, palette: Palette, focus_x: int) -> None:
    spacing = 56
    for row_index, y in enumerate(range(0, HORIZON_Y + spacing, spacing // 2)):
        for x in range(row_index % 2 * spacing // 2, WIDTH + spacing, spacing):
            radius = 26 - math.dist((x, y), (focus_x, HORIZON_Y)) / 38
            if radius > 2:
                draw.circle((x, y), radius, fill=palette.pattern)


def draw_mat(draw: ImageDraw, palette: Palette, focus_x: int) -> None:
    seam_color = "#ffffff24"
    draw.rectangle((0, HORIZON_Y, WIDTH, HEIGHT), fill=palette.mat)
    for offset in range(-1320, 1321, 240):
        draw.line((focus_x + offset, HORIZON_Y, focus_x + offset * 2, HEIGHT), seam_color, 4)
    for y in (HORIZON_Y, HORIZON_Y + 55, HORIZON_Y + 140):
        draw.line((0, y, WIDTH, y), seam_color, 4)
