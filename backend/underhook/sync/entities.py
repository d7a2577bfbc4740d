"""The `data` of each entity: the app's columns, without sync metadata and derived columns.

A field that is added to a released entity needs a default, because earlier apps omit it.
A list needs `fail_fast`, or one request can make pydantic build millions of errors.
"""

from typing import Annotated, Literal

from pydantic import Field

from underhook.sync.fields import (
    LongText,
    NonNegativeInteger,
    PlaylistName,
    PositiveInteger,
    RecordId,
    SafeInteger,
    ShortText,
    StrictModel,
)
from underhook.sync.timestamps import ClockTime, Day, Instant, OffsetTimestamp

DurationMinutes = Annotated[int, Field(ge=1, le=600)]
SubmissionCount = Annotated[int, Field(ge=0, le=99)]
Belt = Literal["white", "blue", "purple", "brown", "black"]
TechniqueKind = Literal[
    "submission", "position", "sweep", "pass", "takedown", "escape", "control", "concept"
]


class EntryTechnique(StrictModel):
    name: ShortText
    landed_count: SubmissionCount
    conceded_count: SubmissionCount


EntryTechniques = Annotated[list[EntryTechnique], Field(max_length=50, fail_fast=True)]


class EntryRound(StrictModel):
    partner: ShortText | None
    techniques: EntryTechniques
    result: Literal["win", "loss", "draw"] | None


class JournalEntryData(StrictModel):
    started_at: OffsetTimestamp
    session_type: Literal["class", "open_mat", "roll", "private", "competition", "other"]
    category: Literal["gi", "nogi", "wrestling", "mma", "judo", "other"]
    duration_min: DurationMinutes
    partner: ShortText | None = None
    image_key: RecordId | None = None
    techniques: EntryTechniques
    notes: LongText
    rounds: list[EntryRound] = Field(default=[], max_length=50, fail_fast=True)
    event_name: ShortText | None = None
    medal: Literal["gold", "silver", "bronze"] | None = None


class PreferenceData(StrictModel):
    value: SafeInteger


class TechniqueNoteData(StrictModel):
    name: ShortText
    kind: TechniqueKind | None = None
    notes: LongText
    is_focus: bool


class PromotionData(StrictModel):
    date: Day
    belt: Belt
    stripe_count: Annotated[int, Field(ge=0, le=10)]
    notes: LongText


class TrainingBreakData(StrictModel):
    start_date: Day
    end_date: Day | None = None
    reason: ShortText


class PlaylistData(StrictModel):
    name: PlaylistName
    pinned: bool
    sort_index: SafeInteger
    gameplan_category: Literal["position", "submission", "concept"] | None = None
    created_at: Instant
    notes: LongText = ""


class PlaylistItemData(StrictModel):
    playlist_id: RecordId
    video_id: RecordId
    sort_index: SafeInteger
    added_at: Instant
    note: LongText
    start_sec: NonNegativeInteger | None = None
    end_sec: NonNegativeInteger | None = None
    # Copied from the video, so no form limits their length.
    title: LongText
    channel_name: LongText
    thumbnail_url: LongText
    duration_sec: NonNegativeInteger | None = None


class TimerSettings(StrictModel):
    rounds: Annotated[int, Field(ge=1, le=50)]
    work_sec: Annotated[int, Field(ge=10, le=1800)]
    rest_sec: Annotated[int, Field(ge=0, le=600)]
    warn_sec: Annotated[int, Field(ge=0, lt=1800)]


class TimerPresetData(TimerSettings):
    name: ShortText


class TimerBlock(TimerSettings):
    title: ShortText
    starts_manually: bool


class ChallengeData(StrictModel):
    technique: ShortText
    target_count: PositiveInteger
    days: PositiveInteger
    start_date: Day
    abandoned_at: Instant | None = None
    excluded_entry_ids: list[RecordId] = Field(default=[], max_length=200, fail_fast=True)


class ChallengeLogData(StrictModel):
    challenge_id: RecordId
    at: Instant
    delta: Literal[1, -1]


class TrainerData(StrictModel):
    name: ShortText
    belt: Belt
    notes: LongText


class LessonPlanData(StrictModel):
    title: ShortText
    focus: ShortText
    planned_for: Day | None = None
    body: LongText
    blocks: list[TimerBlock] = Field(default=[], max_length=20, fail_fast=True)


class ClassSlotData(StrictModel):
    weekday: Annotated[int, Field(ge=1, le=7)]
    start_time: ClockTime
    duration_min: DurationMinutes
    title: ShortText
    trainer_id: RecordId | None = None
    lesson_plan_id: RecordId | None = None
    start_date: Day | None = None
    end_date: Day | None = None
    requires_lesson: bool = True


class ClassOverrideData(StrictModel):
    slot_id: RecordId
    date: Day
    trainer_id: RecordId | None = None
    lesson_plan_id: RecordId | None = None
    cancelled: bool
    has_no_lesson: bool = False


class CurriculumData(StrictModel):
    name: ShortText
    lesson_plan_ids: Annotated[list[RecordId], Field(max_length=500, fail_fast=True)]
    slot_ids: Annotated[list[RecordId], Field(max_length=500, fail_fast=True)]
    start_date: Day
    repeats: bool


class GymClosureData(StrictModel):
    start_date: Day
    end_date: Day
    reason: ShortText


class TaughtClassData(StrictModel):
    slot_id: RecordId | None = None
    date: Day
    trainer_id: RecordId | None = None
    lesson_plan_id: RecordId | None = None
    class_title: ShortText
    start_time: ClockTime
    duration_min: DurationMinutes
    trainer_name: ShortText | None = None
    lesson_title: ShortText | None = None
    lesson_focus: ShortText | None = None
    lesson_body: LongText | None = None
    notes: LongText
