from uuid import uuid4

import pytest

from danji.core.database import db
from danji.owner_alerts.models import AlertKind
from danji.owner_alerts.service import alert_owner
from danji.owner_alerts.tasks import email_unacknowledged_alerts
from dev.recordings import list_recordings


@pytest.fixture
def collect_mail(run_queued_tasks):
    def _collect_mail():
        email_unacknowledged_alerts.delay()
        run_queued_tasks()
        return list_recordings("mail")

    return _collect_mail


@pytest.fixture
def device_client(owner_client):
    assert owner_client.put("/push-token", json={"token": "tablet"}).status_code == 204
    return owner_client


def test_alert_is_emitted_with_its_target(shop, list_events):
    order_id = uuid4()

    alert_owner(shop.id, AlertKind.NEW_ORDER, subject="김하나", order_id=order_id)
    db.session.commit()

    [alert] = list_events("owner:alert")
    assert alert["kind"] == "newOrder"
    assert (alert["subject"], alert["orderId"]) == ("김하나", str(order_id))


def test_rolled_back_alert_is_not_delivered(shop, list_events, collect_mail):
    db.session.commit()

    alert_owner(shop.id, AlertKind.NEW_ORDER, subject="김하나")
    db.session.rollback()

    assert collect_mail() == []
    assert list_events("owner:alert") == []


def test_every_kind_is_on_by_default(owner_client):
    assert owner_client.get("/alert-settings").json == dict.fromkeys(AlertKind, True)


@pytest.mark.parametrize("disabled_kind", AlertKind)
def test_toggle_suppresses_only_its_own_kind(shop, owner_client, list_events, disabled_kind):
    owner_client.patch("/alert-settings", json={disabled_kind: False})

    for kind in AlertKind:
        alert_owner(shop.id, kind, subject="naver")
    db.session.commit()

    assert {alert["kind"] for alert in list_events("owner:alert")} == {*AlertKind} - {disabled_kind}


def test_acknowledged_alert_is_not_emailed(shop, device_client, clock, list_events, collect_mail):
    alert_owner(shop.id, AlertKind.NEW_ORDER, subject="김하나")
    db.session.commit()

    device_client.delete(f"/owner-alerts/{list_events('owner:alert')[0]['id']}")
    clock.advance(minutes=1)

    assert collect_mail() == []


def test_unacknowledged_alert_is_emailed_after_the_timeout(
    shop, device_client, clock, collect_mail
):
    alert_owner(shop.id, AlertKind.NEW_ORDER, subject="김하나")
    assert collect_mail() == []

    clock.advance(seconds=30)

    assert "김하나님의 새 주문" in collect_mail()[0]["body"]


def test_alert_is_emailed_immediately_after_the_only_device_signs_out(
    shop, device_client, collect_mail
):
    device_client.post("/auth/logout")

    alert_owner(shop.id, AlertKind.CHANNEL_EXPIRED, subject="instagram")

    assert "인스타그램 연결이 만료되었어요" in collect_mail()[0]["body"]


def test_alerts_within_five_minutes_of_an_email_share_the_next_one(shop, clock, collect_mail):
    for _ in range(4):
        alert_owner(shop.id, AlertKind.NEW_MESSAGE, subject="김하나")
        collect_mail()

    clock.advance(minutes=5)

    _, second_mail = collect_mail()
    assert second_mail["body"].startswith("- 김하나님의 새 메시지 (3)\n")


def test_email_excludes_the_message_text(shop, collect_mail):
    alert_owner(shop.id, AlertKind.NEW_MESSAGE, subject="김하나", detail="010-1234-5678")

    assert "010-1234-5678" not in collect_mail()[0]["body"]


def test_line_break_in_the_shop_name_does_not_reach_the_subject(shop, owner_client, collect_mail):
    owner_client.patch("/shop", json={"name": "Butter\r\nMoon"})

    alert_owner(shop.id, AlertKind.NEW_ORDER, subject="김하나")

    assert collect_mail()[0]["subject"].startswith("[Butter Moon]")
