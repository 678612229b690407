from datetime import date
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from rotalift.schemas import RequestModel

MAX_SAFE_INTEGER = 2**53 - 1


def normalize_date(value: str) -> str:
    return date.fromisoformat(value).isoformat()


RecordId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,100}$")]
IsoDate = Annotated[
    str, AfterValidator(normalize_date), Field(json_schema_extra={"format": "date"})
]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
LocalDateTime = Annotated[
    str, Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]$")
]
EpochMilliseconds = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class StrictModel(RequestModel):
    model_config = ConfigDict(strict=True, allow_inf_nan=False)


class RecordModel(StrictModel):
    id: RecordId
