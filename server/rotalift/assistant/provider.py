"""The Chat Completions call."""

import asyncio
from typing import Any

import httpx
from pydantic import BaseModel, Field, ValidationError

from rotalift.assistant.answers import Answer
from rotalift.assistant.errors import (
    AnswerRefusedError,
    AnswerTruncatedError,
    InvalidAnswerError,
    ProviderBusyError,
    ProviderError,
    ProviderTimeoutError,
)
from rotalift.assistant.kinds import RULES_BY_KIND
from rotalift.assistant.prompts import COMMON_PROMPT
from rotalift.assistant.schemas import AssistantRequest
from rotalift.assistant.strict_schema import build_strict_schema
from rotalift.settings import AiProvider

# Counts a reasoning model's hidden tokens as well as the answer.
MAX_COMPLETION_TOKENS = 8192

SCHEMAS_BY_KIND = {
    kind: build_strict_schema(rules.answer_type.model_json_schema())
    for kind, rules in RULES_BY_KIND.items()
}


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    finish_reason: str
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


def build_completion_body(
    *, model: str, request: AssistantRequest, photo_url: str | None
) -> dict[str, Any]:
    rules = RULES_BY_KIND[request.kind]
    common_prompt = COMMON_PROMPT.format(today=request.today, locale=request.locale)
    user_document = request.model_dump_json(include=rules.forwarded_fields, by_alias=True)
    user_parts: list[dict[str, Any]] = [{"type": "text", "text": user_document}]
    if photo_url is not None:
        user_parts.append({"type": "image_url", "image_url": {"url": photo_url, "detail": "high"}})
    return {
        "model": model,
        "messages": [
            {"role": "system", "content": f"{common_prompt}\n{rules.prompt}"},
            {"role": "user", "content": user_parts},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {
                "name": request.kind,
                "strict": True,
                "schema": SCHEMAS_BY_KIND[request.kind],
            },
        },
        "max_completion_tokens": MAX_COMPLETION_TOKENS,
        # Without this, a setting of the operator's provider account decides.
        "store": False,
    }


def parse_answer(*, response: httpx.Response, request: AssistantRequest) -> Answer:
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise ProviderBusyError("provider replied with status 429")
    if not response.is_success:
        raise ProviderError(f"provider replied with status {response.status_code}")
    choice = Completion.model_validate_json(response.content).choices[0]
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise AnswerRefusedError("provider refused or filtered the answer")
    if choice.finish_reason == "length":
        raise AnswerTruncatedError(f"answer exceeded {MAX_COMPLETION_TOKENS} tokens")
    answer_type = RULES_BY_KIND[request.kind].answer_type
    return answer_type.model_validate_json(choice.message.content or "", context=request)


async def request_answer(
    *,
    client: httpx.AsyncClient,
    provider: AiProvider,
    request: AssistantRequest,
    photo_url: str | None,
) -> Answer:
    try:
        # An httpx timeout applies to each read, so it would not end a reply that arrives slowly.
        async with asyncio.timeout(provider.timeout_seconds):
            response = await client.post(
                f"{provider.base_url}/chat/completions",
                headers={"Authorization": f"Bearer {provider.api_key.get_secret_value()}"},
                json=build_completion_body(
                    model=provider.model, request=request, photo_url=photo_url
                ),
                timeout=None,
            )
        return parse_answer(response=response, request=request)
    except TimeoutError as error:
        raise ProviderTimeoutError(f"no reply in {provider.timeout_seconds} seconds") from error
    except httpx.HTTPError as error:
        raise ProviderError(f"provider request failed with {type(error).__name__}") from error
    except ValidationError as error:
        # The ValidationError quotes the answer, so it is not chained.
        error_type = error.errors()[0]["type"]
        raise InvalidAnswerError(f"{error.title} failed validation with {error_type}") from None
