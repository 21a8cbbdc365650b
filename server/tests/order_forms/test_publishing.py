from uuid import uuid4

import pytest

from danji.core.errors import ConflictError
from danji.order_forms.service import require_accepting_orders
from tests.fixtures.app import get_field_errors

STANDARD_BLOCKS = [{"type": name, "question": None} for name in ("menu", "pickup", "name", "phone")]


def build_block(**values):
    question = {
        "id": str(uuid4()),
        "type": "shortText",
        "label": "Lettering",
        "helpText": "",
        "required": False,
        "choices": [],
        "maxLength": 30,
        "menuItemIds": [],
    }
    return {"type": "question", "question": question | values}


LETTERING_BLOCK = build_block()
BLOCKS = [LETTERING_BLOCK, *STANDARD_BLOCKS]


@pytest.fixture
def save_draft(owner_client):
    return lambda blocks: owner_client.put("/order-form/draft", json={"blocks": blocks})


@pytest.fixture
def publish_blocks(owner_client):
    return lambda blocks: owner_client.post("/order-form/publish", json={"blocks": blocks})


def test_new_shop_has_a_live_form_with_the_standard_blocks(owner_client):
    form = owner_client.get("/order-form").json

    assert (form["blocks"], form["draftBlocks"], form["isPaused"]) == (STANDARD_BLOCKS, None, False)


def test_draft_does_not_change_the_published_form(owner_client, save_draft):
    save_draft(BLOCKS)

    form = owner_client.get("/order-form").json
    assert (form["version"], form["blocks"], form["draftBlocks"]) == (1, STANDARD_BLOCKS, BLOCKS)


def test_draft_equal_to_the_published_form_is_dropped(save_draft):
    save_draft(BLOCKS)

    assert save_draft(STANDARD_BLOCKS).json["draftBlocks"] is None


def test_draft_can_be_discarded(owner_client, save_draft):
    save_draft(BLOCKS)

    assert owner_client.delete("/order-form/draft").json["draftBlocks"] is None


def test_publishing_creates_a_version_and_clears_the_draft(save_draft, publish_blocks):
    save_draft(BLOCKS)

    form = publish_blocks(BLOCKS).json

    assert (form["version"], form["blocks"], form["draftBlocks"]) == (2, BLOCKS, None)


def test_publishing_the_same_blocks_keeps_the_version(publish_blocks):
    publish_blocks(BLOCKS)

    assert publish_blocks(BLOCKS).json["version"] == 2


def test_draft_notifies_other_devices(shop, list_events, save_draft):
    expected_revision = shop.revision + 1

    save_draft(BLOCKS)

    assert list_events("shop:changed") == [{"revision": expected_revision}]


def test_settings_of_another_question_type_are_dropped(publish_blocks):
    form = publish_blocks(
        [build_block(type="date", choices=["Pink"], maxLength=5), *STANDARD_BLOCKS]
    ).json

    question = form["blocks"][0]["question"]
    assert (question["choices"], question["maxLength"]) == ([], None)


@pytest.mark.parametrize(
    ("blocks", "expected_errors"),
    [
        (STANDARD_BLOCKS[1:], {"blocks": "invalid"}),
        ([*STANDARD_BLOCKS, STANDARD_BLOCKS[0]], {"blocks": "invalid"}),
        ([LETTERING_BLOCK, *BLOCKS], {"blocks": "duplicate"}),
        ([build_block() for _ in range(31)] + STANDARD_BLOCKS, {"blocks": "invalid_count"}),
        (
            [LETTERING_BLOCK | {"question": None}, *STANDARD_BLOCKS],
            {"blocks.0.question": "invalid"},
        ),
        ([build_block(label=" "), *STANDARD_BLOCKS], {"blocks.0.question.label": "required"}),
        ([build_block(type="single"), *STANDARD_BLOCKS], {"blocks.0.question.choices": "required"}),
        (
            [build_block(type="checkbox", choices=["Pink", " Pink"]), *STANDARD_BLOCKS],
            {"blocks.0.question.choices": "duplicate"},
        ),
    ],
)
def test_invalid_form_is_reported_at_its_field(publish_blocks, blocks, expected_errors):
    assert get_field_errors(publish_blocks(blocks)) == expected_errors


def test_paused_form_refuses_orders(owner_client, shop):
    owner_client.put("/order-form/pause", json={"isPaused": True})

    with pytest.raises(ConflictError) as exception_info:
        require_accepting_orders(shop)

    assert exception_info.value.code == "form_paused"


def test_resuming_keeps_the_notice_for_the_next_pause(owner_client):
    owner_client.put("/order-form/pause", json={"isPaused": True, "pauseNotice": "Back soon"})

    form = owner_client.put("/order-form/pause", json={"isPaused": False}).json

    assert (form["isPaused"], form["pauseNotice"]) == (False, "Back soon")


@pytest.mark.parametrize("request_name", ["save_draft", "publish_blocks"])
def test_menu_item_of_another_shop_is_refused(request, create_shop, create_menu_item, request_name):
    block = build_block(menuItemIds=[str(create_menu_item(create_shop()).id)])

    response = request.getfixturevalue(request_name)([block, *STANDARD_BLOCKS])

    assert get_field_errors(response) == {"blocks.0.question.menuItemIds": "item_unavailable"}


def test_question_of_a_deleted_menu_item_can_be_published(
    owner_client, shop, create_menu_item, publish_blocks
):
    item_id = str(create_menu_item(shop).id)
    owner_client.delete(f"/menu-items/{item_id}")

    assert publish_blocks([build_block(menuItemIds=[item_id]), *STANDARD_BLOCKS]).status_code == 200
