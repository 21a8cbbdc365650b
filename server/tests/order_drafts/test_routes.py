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


def test_relative_date_counts_from_its_own_message(owner_client):
    earlier_message = {"text": "모레 3시에 픽업할게요", "receivedAt": "2027-01-10T15:00:00+09:00"}
    body = {"text": "한도윤 010-5550-0101", "earlierMessages": [earlier_message]}

    assert owner_client.post("/order-drafts", json=body).json["pickupDate"] == "2027-01-12"


def test_day_that_was_only_asked_about_is_replaced_by_the_chosen_day(owner_client):
    text = "토요일에 예약 되나요?\n그럼 일요일 2시에 픽업할게요"

    assert (
        owner_client.post("/order-drafts", json={"text": text}).json["pickupDate"] == "2027-01-17"
    )
