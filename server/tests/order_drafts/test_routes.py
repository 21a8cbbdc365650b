from danji.order_drafts.parser import MAX_TEXT_LENGTH
from tests.fixtures.app import get_field_errors


def test_draft_has_the_documented_formats(owner_client):
    text = "성함: 한도윤\n연락처: 010-5550-0101\n픽업: 모레 3시 반"

    draft = owner_client.post("/order-drafts", json={"text": text}).json

    assert (draft["phone"], draft["pickupDate"], draft["pickupTime"]) == (
        "+821055500101",
        "2027-01-13",
        "15:30",
    )


def test_draft_names_the_shops_menu_item(owner_client, shop, create_menu_item):
    item = create_menu_item(shop, name="딸기 케이크")

    draft = owner_client.post("/order-drafts", json={"text": "딸기 케이크 2개 주문할게요"}).json

    assert draft["items"] == [{"menuItemId": str(item.id), "qty": 2, "choiceIds": []}]


def test_empty_field_has_its_reason(owner_client):
    draft = owner_client.post("/order-drafts", json={"text": "픽업 시간: 2시~4시"}).json

    assert (draft["pickupTime"], draft["pickupTimeReason"]) == (None, "timeRange")


def test_text_over_the_limit_is_refused(owner_client):
    response = owner_client.post("/order-drafts", json={"text": "가" * (MAX_TEXT_LENGTH + 1)})

    assert get_field_errors(response) == {"text": "too_long"}
