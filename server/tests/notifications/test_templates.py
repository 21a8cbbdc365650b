import pytest

from danji.notifications.enums import ReviewStatus
from danji.notifications.provider import TemplateReview
from danji.notifications.tasks import poll_template_reviews
from danji.notifications.templates import load_templates
from danji.shops.models import Language
from tests.fixtures.app import get_field_errors

EDITED_BODY = "{customerName}님, 주문 고맙습니다."


@pytest.fixture
def finish_review(shop, approved_bizmessage, run_queued_tasks):
    def _finish_review(**provider_fields):
        run_queued_tasks()
        code = load_templates(shop)["orderReceived"].code
        approved_bizmessage.templates[code].update(provider_fields)
        poll_template_reviews.delay()
        run_queued_tasks()

    return _finish_review


@pytest.fixture
def send_order_received(shop, create_order, approved_bizmessage, run_polls):
    def _send_order_received():
        create_order(shop, customer_name="김하나")
        run_polls()
        return approved_bizmessage.messages[-1]["message"]

    return _send_order_received


def get_first_template(owner_client):
    return owner_client.get("/notification-templates").json["items"][0]


def test_new_shop_has_six_enabled_and_approved_templates(owner_client):
    templates = owner_client.get("/notification-templates").json["items"]

    assert {template["trigger"]: template["offsetHours"] for template in templates} == {
        "orderReceived": None,
        "confirmed": None,
        "paymentReminder": 24,
        "pickupReminder": 24,
        "ready": None,
        "cancelled": None,
    }
    assert {(item["enabled"], item["reviewStatus"]) for item in templates} == {(True, "approved")}


def test_defaults_and_sample_values_are_in_the_shop_language(create_shop, sign_in):
    client = sign_in(create_shop(language=Language.ENGLISH).owner_id)

    result = client.get("/notification-templates").json

    assert "we have received your order" in result["items"][0]["body"]
    assert result["sampleValues"]["total"] == "58,000 won"


def test_unknown_placeholder_is_refused_and_named(update_template):
    response = update_template("confirmed", body="{고객명}님")

    assert get_field_errors(response) == {"body": "unknown_placeholder"}
    assert "{고객명}" in response.json["fieldErrors"][0]["message"]


@pytest.mark.parametrize(
    ("trigger", "changes", "expected"),
    [
        ("confirmed", {"body": " \n"}, {"body": "required"}),
        ("confirmed", {"body": "가" * 1001}, {"body": "too_long"}),
        ("confirmed", {"offsetHours": 3}, {"offsetHours": "invalid"}),
        ("pickupReminder", {"offsetHours": 0}, {"offsetHours": "out_of_range"}),
        ("pickupReminder", {"offsetHours": 169}, {"offsetHours": "out_of_range"}),
    ],
)
def test_invalid_change_is_refused(update_template, trigger, changes, expected):
    assert get_field_errors(update_template(trigger, **changes)) == expected


def test_previous_body_is_sent_during_the_review(update_template, send_order_received):
    response = update_template("orderReceived", body=EDITED_BODY)

    assert response.json["reviewStatus"] == "inReview"
    assert "주문이 접수되었습니다" in send_order_received()


def test_approved_edit_is_sent(update_template, finish_review, send_order_received):
    update_template("orderReceived", body=EDITED_BODY)

    finish_review(kepStatus="O")

    assert send_order_received() == "김하나님, 주문 고맙습니다."


def test_rejected_edit_shows_the_comment_and_is_not_sent(
    update_template, finish_review, owner_client, send_order_received
):
    update_template("orderReceived", body=EDITED_BODY)

    finish_review(kepStatus="R", templateComments=[{"commentContent": "광고성 문구"}])

    template = get_first_template(owner_client)
    assert (template["reviewStatus"], template["reviewComment"]) == ("rejected", "광고성 문구")
    assert "주문이 접수되었습니다" in send_order_received()


def test_approval_of_a_replaced_edit_is_ignored(
    app, update_template, owner_client, run_queued_tasks, monkeypatch
):
    def approve_while_the_owner_edits(code):
        monkeypatch.undo()
        owner_client.patch(f"/notification-templates/{template_id}", json={"body": "두 번째 문구"})
        return TemplateReview(ReviewStatus.APPROVED)

    provider = app.extensions["message_provider"]
    monkeypatch.setattr(provider, "fetch_template_review", approve_while_the_owner_edits)
    template_id = update_template("orderReceived", body=EDITED_BODY).json["id"]

    run_queued_tasks()

    template = get_first_template(owner_client)
    assert (template["body"], template["reviewStatus"]) == ("두 번째 문구", "inReview")
    assert template["approvedBody"] == template["defaultBody"]


def test_default_body_is_restored_without_a_review(update_template, finish_review):
    default_body = update_template("orderReceived", body=EDITED_BODY).json["defaultBody"]
    finish_review(kepStatus="O")

    template = update_template("orderReceived", body=default_body).json

    assert (template["reviewStatus"], template["approvedBody"]) == ("approved", default_body)


def test_template_changes_are_rate_limited(update_template):
    status_codes = [update_template("ready", enabled=True).status_code for _ in range(121)]

    assert status_codes[-2:] == [200, 429]


def test_command_registers_each_default_once_and_reports_its_status(app, approved_bizmessage):
    result = app.test_cli_runner().invoke(args=["register-templates"])

    assert len(approved_bizmessage.templates) == 12
    assert result.output.count("approved") == 12


def test_command_fails_without_a_provider(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "message_provider", None)

    result = app.test_cli_runner().invoke(args=["register-templates"])

    assert result.exit_code == 1
    assert "BIZMESSAGE_BASE_URL" in result.output
