import asyncio
import logging

import httpx2
from pydantic import BaseModel, Field, ValidationError

from app.config import Settings
from app.schemas.coach import MAX_MESSAGE_LENGTH, CoachRequest
from app.services.coach.knowledge import Knowledge
from app.services.coach.reply import RankedReply
from app.services.coach.topic import classify_topic

logger = logging.getLogger(__name__)

COMPLETIONS_PATH = "/chat/completions"
ROLES = {"user": "user", "coach": "assistant"}


class CompletionMessage(BaseModel):
    # The app sends replies back as history, so the same limit applies.
    content: str = Field(max_length=MAX_MESSAGE_LENGTH)


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ModelClient:
    """Asks the operator's chat-completions server to write a reply."""

    def __init__(
        self, http_client: httpx2.AsyncClient, settings: Settings, knowledge: Knowledge
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._knowledge = knowledge

    async def write_reply(self, request: CoachRequest, ranked: RankedReply) -> str:
        """Return the model's reply, or `ranked.text` on any failure."""
        try:
            async with asyncio.timeout(self._settings.coach_model_timeout_seconds):
                text = await self._request_completion(request, ranked)
        except (httpx2.HTTPError, TimeoutError, ValidationError) as error:
            # Only the type is logged: a message can quote the conversation.
            logger.warning("Model request failed: %s", type(error).__name__)
            return ranked.text
        return text if self._is_about_calligraphy(text) else ranked.text

    async def _request_completion(
        self, request: CoachRequest, ranked: RankedReply
    ) -> str:
        base_url = str(self._settings.coach_model_url).rstrip("/")
        response = await self._http_client.post(
            base_url.removesuffix(COMPLETIONS_PATH) + COMPLETIONS_PATH,
            json={
                "model": self._settings.coach_model_name,
                "messages": [
                    {"role": "system", "content": self._build_system_prompt(ranked)},
                    *(
                        {"role": ROLES[message.role], "content": message.text}
                        for message in request.messages
                    ),
                    {"role": "user", "content": request.question},
                ],
            },
        )
        response.raise_for_status()
        completion = Completion.model_validate_json(response.content)
        return completion.choices[0].message.content.strip()

    def _build_system_prompt(self, ranked: RankedReply) -> str:
        """Use only the server's content, so that no request field can instruct."""
        messages = self._knowledge.content.messages
        sections = [messages.system_instruction]
        if stroke := ranked.stroke:
            hand = self._knowledge.hands_by_id[stroke.hand_id]
            sections.append(
                messages.model_stroke_template.format(
                    stroke=stroke.name,
                    hand=hand.name,
                    nib=stroke.nib,
                    slantDeg=f"{stroke.slant_deg or hand.slant_deg:g}",
                )
            )
        return "\n\n".join([*sections, messages.model_notes_heading, *ranked.sources])

    def _is_about_calligraphy(self, text: str) -> bool:
        lexicon = self._knowledge.lexicon
        stems = lexicon.tokenizer.split_stems(text)
        return (
            lexicon.calligraphy_terms.has_match(stems)
            and classify_topic(stems, self._knowledge) == "calligraphy"
        )
