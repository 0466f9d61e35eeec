"""The parts of the JSON in packages/content/data that the server reads."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ContentModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class Hand(ContentModel):
    id: str
    name: str
    tool: str
    slant_deg: float
    nib_angle_deg: float | None
    summary: str


class Stroke(ContentModel):
    id: str
    hand_id: str
    name: str
    nib: str
    ink: str
    letterforms: tuple[str, ...]
    character: str
    use_where: str
    avoid: str
    slant_deg: float | None = None
    nib_angle_deg: float | None = None


class HandFile(ContentModel):
    hand: Hand
    strokes: list[Stroke]


class OfflineAnswer(ContentModel):
    id: str
    title: str
    keywords: list[str]
    questions: list[str]
    hand_ids: list[str]
    stroke_ids: list[str]
    text: str


class Messages(ContentModel):
    system_instruction: str
    redirect: str
    checklist: str
    thanks_reply: str
    model_stroke_template: str
    model_notes_heading: str


class WordRules(ContentModel):
    spelling_rules: list[tuple[str, str]]
    stem_rules: list[tuple[str, str]]
    unstemmed_words: str
    stop_words: str


class TopicWords(ContentModel):
    specific: dict[str, str]
    related: dict[str, str]
    everyday: dict[str, str]
    unrelated: dict[str, str]
    other_subjects: dict[str, str]
    neutral: str
    override: str
    simile: str
    inquiry: str
    description: str


class ToolCue(ContentModel):
    hand_ids: tuple[str, ...]
    phrases: str


class Cues(ContentModel):
    default_hand_ids: list[str]
    hand_names: dict[str, str]
    tools: list[ToolCue]
    follow_up: str
    retry: str
    thanks: str


class Fact(ContentModel):
    id: str
    cues: str
    hand_template: str | None = None
    stroke_template: str


class ReferenceRules(ContentModel):
    filler: str
    complaint_cues: str
    facts: list[Fact]
    nib_angle_template: str
    no_nib_angle_text: str


class Content(ContentModel):
    hands: list[Hand]
    strokes: list[Stroke]
    answers: list[OfflineAnswer]
    calligraphy_terms: list[str]
    cues: Cues
    messages: Messages
    reference: ReferenceRules
    synonyms: list[str]
    topic_words: TopicWords
    word_rules: WordRules
