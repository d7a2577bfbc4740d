"""The record of each entity, and their union."""

from functools import cache
from typing import Annotated, Literal, Self, get_args

from pydantic import Discriminator, Field, RootModel, field_validator, model_validator

from underhook.sync import entities
from underhook.sync.fields import RecordId, StrictModel
from underhook.sync.merge import DELETED_FIELD
from underhook.sync.timestamps import Instant


class Record(StrictModel):
    entity: str
    id: RecordId
    updated_at: Instant
    deleted: bool
    data: StrictModel | None
    field_updated_at: dict[str, Instant] = Field(
        default={},
        description="When each field of `data`, or `deleted`, last changed."
        " An unlisted field changed at `updatedAt`.",
    )

    @model_validator(mode="after")
    def check_data_presence(self) -> Self:
        if self.deleted != (self.data is None):
            raise ValueError("data must be null if and only if deleted is true")
        return self

    @field_validator("field_updated_at", mode="before")
    @classmethod
    def check_field_names(cls, value: object) -> object:
        # Runs first, so that it also bounds the number of timestamps to parse.
        if isinstance(value, dict) and not value.keys() <= list_field_names(cls):
            raise ValueError("each key must be deleted or a field of data")
        return value

    @model_validator(mode="after")
    def check_field_timestamps(self) -> Self:
        if any(instant > self.updated_at for instant in self.field_updated_at.values()):
            raise ValueError("no value of fieldUpdatedAt can be later than updatedAt")
        return self


@cache
def list_field_names(record_class: type[Record]) -> set[str]:
    """Return the keys that `fieldUpdatedAt` of `record_class` accepts."""
    data_class, _ = get_args(record_class.model_fields["data"].annotation)
    return {DELETED_FIELD, *(field.alias for field in data_class.model_fields.values())}


class JournalEntryRecord(Record):
    entity: Literal["journal_entry"]
    data: entities.JournalEntryData | None


class PlaylistRecord(Record):
    entity: Literal["playlist"]
    data: entities.PlaylistData | None


class PlaylistItemRecord(Record):
    entity: Literal["playlist_item"]
    data: entities.PlaylistItemData | None


class TimerPresetRecord(Record):
    entity: Literal["timer_preset"]
    data: entities.TimerPresetData | None


class ChallengeRecord(Record):
    entity: Literal["challenge"]
    data: entities.ChallengeData | None


class ChallengeLogRecord(Record):
    entity: Literal["challenge_log"]
    data: entities.ChallengeLogData | None


class TrainerRecord(Record):
    entity: Literal["trainer"]
    data: entities.TrainerData | None


class LessonPlanRecord(Record):
    entity: Literal["lesson_plan"]
    data: entities.LessonPlanData | None


class ClassSlotRecord(Record):
    entity: Literal["class_slot"]
    data: entities.ClassSlotData | None


class ClassOverrideRecord(Record):
    entity: Literal["class_override"]
    data: entities.ClassOverrideData | None


class TaughtClassRecord(Record):
    entity: Literal["taught_class"]
    data: entities.TaughtClassData | None


class PreferenceRecord(Record):
    entity: Literal["preference"]
    data: entities.PreferenceData | None


class TechniqueNoteRecord(Record):
    entity: Literal["technique_note"]
    data: entities.TechniqueNoteData | None


class PromotionRecord(Record):
    entity: Literal["promotion"]
    data: entities.PromotionData | None


class TrainingBreakRecord(Record):
    entity: Literal["training_break"]
    data: entities.TrainingBreakData | None


class CurriculumRecord(Record):
    entity: Literal["curriculum"]
    data: entities.CurriculumData | None


class GymClosureRecord(Record):
    entity: Literal["gym_closure"]
    data: entities.GymClosureData | None


class SyncRecord(RootModel[Record]):
    """One version of a row. `data` is null if and only if `deleted` is true."""

    root: Annotated[
        JournalEntryRecord
        | PlaylistRecord
        | PlaylistItemRecord
        | TimerPresetRecord
        | ChallengeRecord
        | ChallengeLogRecord
        | TrainerRecord
        | LessonPlanRecord
        | ClassSlotRecord
        | ClassOverrideRecord
        | TaughtClassRecord
        | PreferenceRecord
        | TechniqueNoteRecord
        | PromotionRecord
        | TrainingBreakRecord
        | CurriculumRecord
        | GymClosureRecord,
        Discriminator("entity"),
    ]
