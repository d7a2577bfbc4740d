"""The joint positions in poses.json. The y axis points up from the mat."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator, TypeAdapter

from underhook.schemas import ApiModel

# A point is the complex number x + yj, which provides vector arithmetic.
Point = Annotated[complex, BeforeValidator(lambda pair: complex(*pair))]
Arm = tuple[Point, Point]  # elbow, hand
Leg = tuple[Point, Point, Point]  # knee, ankle, toe


class Figure(ApiModel):
    spine: tuple[Point, Point, Point]  # head, shoulder, hip
    near_arm: Arm
    far_arm: Arm
    near_leg: Leg
    far_leg: Leg
    # True for a figure that faces right when it stands upright.
    faces_clockwise: bool

    @property
    def points(self) -> tuple[complex, ...]:
        return (*self.spine, *self.near_arm, *self.far_arm, *self.near_leg, *self.far_leg)


@cache
def load_poses() -> dict[str, list[Figure]]:
    """Return the figures of each pose. The first figure's limbs enclose the second figure."""
    content = Path(__file__).with_name("poses.json").read_bytes()
    return TypeAdapter(dict[str, list[Figure]]).validate_json(content)
