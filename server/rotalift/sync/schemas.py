from typing import Any, get_args

from pydantic import Field, SkipValidation
from pydantic.alias_generators import to_camel, to_snake

from rotalift.schemas import RequestModel, ResponseModel
from rotalift.sync.records import events, food, workouts
from rotalift.sync.records.fields import EpochMilliseconds, RecordId, RecordModel

MAX_BATCH_SIZE = 500

SyncedRecord = (
    events.SyncedEvent
    | food.SyncedCustomFood
    | food.SyncedFoodLog
    | food.SyncedFoodTargets
    | food.SyncedRecipe
    | food.SyncedSavedMeal
    | food.SyncedWaterLog
    | workouts.SyncedCustomExercise
    | workouts.SyncedSessionLog
    | workouts.SyncedSessionSchedule
    | workouts.SyncedWorkoutPlan
    | workouts.SyncedWorkoutProfile
)
# SyncedFoodLog validates the collection foodLog.
MODELS_BY_COLLECTION: dict[str, type[RecordModel]] = {
    to_camel(to_snake(model.__name__.removeprefix("Synced"))): model
    for model in get_args(SyncedRecord)
}


class PushedChange(RequestModel):
    """A null `record` is a deletion."""

    collection: RecordId
    id: RecordId
    updated_at: EpochMilliseconds
    # Validated by `serialize_record`, so that one invalid record does not fail the request.
    record: SkipValidation[SyncedRecord | None]

    def serialize_record(self) -> str | None:
        """Return the JSON text to store. Raise ValueError if the change is invalid."""
        model = MODELS_BY_COLLECTION.get(self.collection)
        if model is None:
            raise ValueError(f"collection {self.collection} is not synced")
        if self.record is None:
            return None
        record = model.model_validate(self.record)
        if record.id != self.id:
            raise ValueError(f"record.id must be {self.id}, received {record.id}")
        return record.model_dump_json(by_alias=True, exclude_none=True)


class PushRequest(RequestModel):
    changes: list[PushedChange] = Field(max_length=MAX_BATCH_SIZE)


class RecordKey(ResponseModel):
    collection: str
    id: str


class StoredChange(RecordKey):
    """`record` is untyped, so that an older app can read a reply that holds a newer record."""

    updated_at: int
    record: dict[str, Any] | None


class PushResponse(ResponseModel):
    """The push took the revisions after `previousRevision`, up to `revision`.

    `corrections` holds the stored version of each valid change that lost or was clamped.
    """

    previous_revision: int
    revision: int
    corrections: list[StoredChange]
    rejections: list[RecordKey]


class PullResponse(ResponseModel):
    """`revision` is the next `since`. A new `generation` means that the records were erased."""

    changes: list[StoredChange]
    revision: int
    has_more: bool
    generation: int
