from collections.abc import Iterator

from app.models.knowledge import CatalogFact
from app.schemas.content import Content, Hand, Stroke


def get_template_values(
    hand: Hand, stroke: Stroke | None, content: Content
) -> dict[str, str]:
    hand_strokes = [each for each in content.strokes if each.hand_id == hand.id]
    # A hand's materials are those of its first stroke.
    source = stroke or hand_strokes[0]
    slant_deg, nib_angle_deg = hand.slant_deg, hand.nib_angle_deg
    if stroke and stroke.slant_deg is not None:
        slant_deg = stroke.slant_deg
    if stroke and stroke.nib_angle_deg is not None:
        nib_angle_deg = stroke.nib_angle_deg
    reference = content.reference
    return {
        "hand": hand.name,
        "summary": hand.summary,
        "strokeNames": ", ".join(each.name for each in hand_strokes),
        "stroke": source.name,
        "nib": source.nib,
        "ink": source.ink,
        "letterforms": ", ".join(source.letterforms),
        "character": source.character,
        "useWhere": source.use_where,
        "avoid": source.avoid,
        "slantDeg": f"{slant_deg:g}",
        "nibAngle": reference.no_nib_angle_text
        if nib_angle_deg is None
        else reference.nib_angle_template.format(nibAngleDeg=f"{nib_angle_deg:g}"),
    }


def render_catalog_facts(content: Content) -> Iterator[CatalogFact]:
    """Yield a sentence for each fact of each hand and stroke."""
    for hand in content.hands:
        strokes = [stroke for stroke in content.strokes if stroke.hand_id == hand.id]
        for stroke in [None, *strokes]:
            values = get_template_values(hand, stroke, content)
            for sort_index, fact in enumerate(content.reference.facts):
                template = fact.stroke_template if stroke else fact.hand_template
                if template:
                    yield CatalogFact(
                        subject_id=stroke.id if stroke else hand.id,
                        fact_id=fact.id,
                        sort_index=sort_index,
                        text=template.format_map(values),
                    )
