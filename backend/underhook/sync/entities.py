"""The `data` of each entity: the app's columns, without sync metadata and derived columns."""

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


class EntryTechnique(StrictModel):
    name: ShortText
    landed_count: SubmissionCount
    conceded_count: SubmissionCount


class JournalEntryData(StrictModel):
    started_at: OffsetTimestamp
    session_type: Literal["class", "open_mat", "roll", "private", "other"]
    category: Literal["gi", "nogi", "wrestling", "mma", "judo", "other"]
    duration_min: DurationMinutes
    partner: ShortText | None = None
    image_key: RecordId | None = None
    techniques: Annotated[list[EntryTechnique], Field(max_length=50)]
    notes: LongText


class PlaylistData(StrictModel):
    name: PlaylistName
    pinned: bool
    sort_index: SafeInteger
    gameplan_category: Literal["position", "submission", "concept"] | None = None
    created_at: Instant


class PlaylistItemData(StrictModel):
    playlist_id: RecordId
    video_id: RecordId
    sort_index: SafeInteger
    added_at: Instant
    note: LongText
    start_sec: NonNegativeInteger | None = None
    # Copied from the video, so no form limits their length.
    title: LongText
    channel_name: LongText
    thumbnail_url: LongText
    duration_sec: NonNegativeInteger | None = None


class TimerPresetData(StrictModel):
    name: ShortText
    rounds: Annotated[int, Field(ge=1, le=50)]
    work_sec: Annotated[int, Field(ge=10, le=1800)]
    rest_sec: Annotated[int, Field(ge=0, le=600)]
    warn_sec: Annotated[int, Field(ge=0, lt=1800)]


class ChallengeData(StrictModel):
    technique: ShortText
    target_count: PositiveInteger
    days: PositiveInteger
    start_date: Day
    abandoned_at: Instant | None = None


class ChallengeLogData(StrictModel):
    challenge_id: RecordId
    at: Instant
    delta: Literal[1, -1]


class TrainerData(StrictModel):
    name: ShortText
    belt: Literal["white", "blue", "purple", "brown", "black"]
    notes: LongText


class LessonPlanData(StrictModel):
    title: ShortText
    focus: ShortText
    planned_for: Day | None = None
    body: LongText


class ClassSlotData(StrictModel):
    weekday: Annotated[int, Field(ge=1, le=7)]
    start_time: ClockTime
    duration_min: DurationMinutes
    title: ShortText
    trainer_id: RecordId | None = None
    lesson_plan_id: RecordId | None = None


class ClassOverrideData(StrictModel):
    slot_id: RecordId
    date: Day
    trainer_id: RecordId | None = None
    lesson_plan_id: RecordId | None = None
    cancelled: bool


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
