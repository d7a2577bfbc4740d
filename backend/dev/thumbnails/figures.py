"""Draws stylised athletes from joint positions."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from PIL.ImageDraw import ImageDraw

from dev.thumbnails.palettes import BLACK
from dev.thumbnails.poses import Arm, Figure, Leg

# Lengths are in the units of poses.json.
OUTLINE_WIDTH = 0.65
HEAD_RADIUS = 4.7
POSE_MARGIN = 6
MAX_PIXELS_PER_UNIT = 13.5


@dataclass(frozen=True)
class Outfit:
    top: str
    trousers: str
    forearm: str
    skin: str
    hair: str
    belt: str | None


class Capsule(NamedTuple):
    start: complex
    end: complex
    start_radius: float
    end_radius: float
    color: str


class Stage(NamedTuple):
    """The area available to a pose, in pixels."""

    center_x: int
    ground_y: int
    width: int
    height: int


@dataclass(frozen=True)
class PoseCanvas:
    draw: ImageDraw
    origin: complex
    scale: float

    def convert_to_pixels(self, point: complex) -> tuple[float, float]:
        position = self.origin + point.conjugate() * self.scale
        return position.real, position.imag

    def draw_capsule(self, capsule: Capsule) -> None:
        start, end, start_radius, end_radius, color = capsule
        normal = get_direction(start, end) * 1j
        corners = (
            start + normal * start_radius,
            end + normal * end_radius,
            end - normal * end_radius,
            start - normal * start_radius,
        )
        self.draw.polygon([self.convert_to_pixels(corner) for corner in corners], fill=color)
        self.draw.circle(self.convert_to_pixels(start), start_radius * self.scale, fill=color)
        self.draw.circle(self.convert_to_pixels(end), end_radius * self.scale, fill=color)

    def draw_shape(self, *capsules: Capsule) -> None:
        """Draw `capsules` in order, with one outline around their union."""
        for start, end, start_radius, end_radius, _ in capsules:
            self.draw_capsule(
                Capsule(start, end, start_radius + OUTLINE_WIDTH, end_radius + OUTLINE_WIDTH, BLACK)
            )
        for capsule in capsules:
            self.draw_capsule(capsule)


def get_direction(start: complex, end: complex) -> complex:
    return (end - start) / abs(end - start)


def draw_arm(canvas: PoseCanvas, shoulder: complex, arm: Arm, outfit: Outfit) -> None:
    elbow, hand = arm
    wrist = hand - get_direction(elbow, hand) * 3
    cuff_radius = 2.4 if outfit.belt else 1.7
    canvas.draw_shape(
        Capsule(wrist, hand, 1.5, 1.9, outfit.skin),
        Capsule(elbow, wrist, 2.5, cuff_radius, outfit.forearm),
        Capsule(shoulder, elbow, 3.4, 2.7, outfit.top),
    )


def draw_leg(canvas: PoseCanvas, hip: complex, leg: Leg, outfit: Outfit) -> None:
    knee, ankle, toe = leg
    cuff = ankle - get_direction(knee, ankle) * 3.5
    cuff_radius = 2.9 if outfit.belt else 2.2
    canvas.draw_shape(
        Capsule(ankle, toe, 1.9, 1.2, outfit.skin),
        Capsule(cuff, ankle, 2, 1.8, outfit.skin),
        Capsule(knee, cuff, 3.5, cuff_radius, outfit.trousers),
        Capsule(hip, knee, 4.9, 3.6, outfit.trousers),
    )


def draw_torso(canvas: PoseCanvas, figure: Figure, outfit: Outfit) -> None:
    head, shoulder, hip = figure.spine
    upward = get_direction(shoulder, head)
    canvas.draw_shape(Capsule(shoulder, head, 2.4, 2.2, outfit.skin))
    canvas.draw_shape(Capsule(hip, shoulder - get_direction(hip, shoulder) * 2, 5, 6.1, outfit.top))
    if outfit.belt:
        draw_belt(canvas, hip, get_direction(hip, shoulder), outfit.belt)
    forward = upward * (-1j if figure.faces_clockwise else 1j)
    face = head + forward * 0.9 - upward * 0.7
    canvas.draw_shape(
        Capsule(head, head + upward * 0.5, HEAD_RADIUS - 0.3, HEAD_RADIUS, outfit.hair),
        Capsule(face, face + forward * 0.7 - upward * 1.6, 3.7, 2.8, outfit.skin),
    )


def draw_belt(canvas: PoseCanvas, hip: complex, upward: complex, color: str) -> None:
    waist = hip + upward * 6
    across = upward * 4.9j
    canvas.draw_shape(Capsule(waist - across, waist + across, 0.9, 0.9, color))


def draw_pose(
    draw: ImageDraw, figures: Sequence[Figure], outfits: Sequence[Outfit], stage: Stage
) -> None:
    """Draw `figures` and their shadow, scaled to fit `stage`."""
    points = [point for figure in figures for point in figure.points]
    left = min(point.real for point in points) - POSE_MARGIN
    right = max(point.real for point in points) + POSE_MARGIN
    top = max(point.imag for point in points) + POSE_MARGIN
    scale = min(stage.width / (right - left), stage.height / top, MAX_PIXELS_PER_UNIT)
    origin = complex(stage.center_x - (left + right) / 2 * scale, stage.ground_y)
    canvas = PoseCanvas(draw, origin, scale)
    draw.ellipse(
        [canvas.convert_to_pixels(left + 4j), canvas.convert_to_pixels(right - 4j)],
        fill="#00000048",
    )

    athletes = list(zip(figures, outfits, strict=True))
    for figure, outfit in athletes:
        _, shoulder, hip = figure.spine
        draw_leg(canvas, hip, figure.far_leg, outfit)
        draw_arm(canvas, shoulder, figure.far_arm, outfit)
    for figure, outfit in athletes:
        draw_torso(canvas, figure, outfit)
    for figure, outfit in reversed(athletes):
        _, shoulder, hip = figure.spine
        draw_leg(canvas, hip, figure.near_leg, outfit)
        draw_arm(canvas, shoulder, figure.near_arm, outfit)
