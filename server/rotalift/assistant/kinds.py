"""What each request kind costs, accepts, forwards and returns."""

from dataclasses import dataclass
from typing import Literal

from rotalift.assistant import answers, prompts
from rotalift.assistant.schemas import RequestKind


@dataclass(frozen=True, kw_only=True)
class KindRules:
    cost: int
    prompt: str
    answer_type: type[answers.Answer]
    # The AssistantRequest fields that the provider receives as data.
    forwarded_fields: set[str]
    photo: Literal["forbidden", "optional", "required"] = "forbidden"


RULES_BY_KIND = {
    RequestKind.REPLY: KindRules(
        cost=1,
        prompt=prompts.REPLY_PROMPT,
        answer_type=answers.ReplyAnswer,
        forwarded_fields={"message", "history", "profile"},
    ),
    RequestKind.CHANGE: KindRules(
        cost=10,
        prompt=prompts.CHANGE_PROMPT,
        answer_type=answers.WorkoutAnswer,
        forwarded_fields={"message", "history", "profile", "exercises", "sessions"},
    ),
    RequestKind.MEAL: KindRules(
        cost=10,
        prompt=prompts.MEAL_PROMPT,
        answer_type=answers.MealAnswer,
        forwarded_fields={"message", "history"},
        photo="optional",
    ),
    RequestKind.ROSTER: KindRules(
        cost=20,
        prompt=prompts.ROSTER_PROMPT,
        answer_type=answers.RosterAnswer,
        forwarded_fields={"message"},
        photo="required",
    ),
    RequestKind.SCHEDULE: KindRules(
        cost=20,
        prompt=prompts.SCHEDULE_PROMPT,
        answer_type=answers.RosterAnswer,
        forwarded_fields={"message"},
    ),
    RequestKind.PLAN: KindRules(
        cost=20,
        prompt=prompts.PLAN_PROMPT,
        answer_type=answers.PlanAnswer,
        forwarded_fields={"message", "history", "profile", "exercises"},
    ),
}
