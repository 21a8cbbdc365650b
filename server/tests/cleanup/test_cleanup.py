import os
from pathlib import Path

import pytest
from sqlalchemy import select

from danji.channels.enums import Channel
from danji.cleanup import uploads
from danji.cleanup.tasks import delete_expired_idempotency_records, delete_unused_uploads
from danji.core.database import db
from danji.core.models import IdempotencyRecord
from danji.media.models import MediaFile
from danji.media.storage import get_directory_url
from danji.orders.inputs import LineInput
from tests.fixtures.app import NOW
from tests.fixtures.order_forms import build_question


@pytest.fixture
def photo(shop, create_media):
    return create_media(shop)


@pytest.fixture
def run_cleanup_after(clock, run_queued_tasks):
    """Return a function that runs the cleanup `days` later and returns the remaining uploads."""

    def _run_cleanup_after(days):
        clock.advance(days=days)
        delete_unused_uploads.delay()
        delete_expired_idempotency_records.delay()
        run_queued_tasks()
        return db.session.scalars(select(MediaFile)).all()

    return _run_cleanup_after


def test_only_expired_idempotency_records_are_deleted(owner_client, clock, run_cleanup_after):
    owner_client.patch("/shop", json={"leadDays": 1}, headers={"Idempotency-Key": "older"})
    clock.advance(days=1)
    owner_client.patch("/shop", json={"leadDays": 3}, headers={"Idempotency-Key": "newer"})

    run_cleanup_after(days=29)

    assert db.session.scalars(select(IdempotencyRecord.key)).all() == ["newer"]


def test_unused_upload_is_deleted_with_its_files(client, photo, run_cleanup_after):
    urls = [photo.url, photo.thumbnail_url]

    assert run_cleanup_after(days=7) == []
    assert [client.get(url).status_code for url in urls] == [404, 404]


def test_files_are_kept_if_the_deletion_is_rolled_back(client, shop, photo, clock):
    db.session.commit()
    clock.advance(days=7)

    uploads.delete_unused_uploads(shop.id)
    db.session.rollback()

    assert client.get(photo.url).status_code == 200


def test_recent_upload_is_kept(photo, run_cleanup_after):
    assert run_cleanup_after(days=6) == [photo]


def test_shop_photo_is_kept(shop, photo, run_cleanup_after):
    shop.photo_id = photo.id

    assert run_cleanup_after(days=7) == [photo]


def test_menu_photo_is_kept(shop, photo, create_menu_item, run_cleanup_after):
    create_menu_item(shop, photo_id=photo.id)

    assert run_cleanup_after(days=7) == [photo]


def test_photo_of_deleted_menu_item_is_kept_for_its_order(
    shop, owner_client, photo, create_menu_item, create_order, run_cleanup_after
):
    menu_item = create_menu_item(shop, photo_id=photo.id)
    create_order(shop, items=[LineInput(menu_item.id, qty=1)])
    owner_client.delete(f"/menu-items/{menu_item.id}")

    assert run_cleanup_after(days=7) == [photo]


def test_photo_attached_to_order_is_kept(shop, photo, create_order, run_cleanup_after):
    create_order(shop, photo_ids=[photo.id])

    assert run_cleanup_after(days=7) == [photo]


def test_photo_answer_is_kept(shop, photo, publish_questions, create_order, run_cleanup_after):
    question = build_question(type="photo")
    publish_questions(shop, question)
    create_order(shop, answers={question["id"]: [str(photo.id)]})

    assert run_cleanup_after(days=7) == [photo]


def test_chat_photo_is_kept(shop, photo, create_conversation, post_reply, run_cleanup_after):
    post_reply(create_conversation(shop, channel=Channel.NAVER), mediaId=str(photo.id))

    assert run_cleanup_after(days=7) == [photo]


def test_url_in_customer_text_does_not_stop_cleanup(
    shop, photo, publish_questions, create_order, run_cleanup_after
):
    question = build_question(type="longText")
    publish_questions(shop, question)
    create_order(shop, answers={question["id"]: f"/media/{'-' * 36}/{'-' * 36}.jpg"})

    assert run_cleanup_after(days=7) == []


def test_cleanup_without_work_does_not_make_devices_sync(shop, photo, run_cleanup_after):
    revision = shop.revision

    run_cleanup_after(days=1)

    assert shop.revision == revision


def list_files(shop):
    return sorted(Path(get_directory_url(shop.id)).iterdir())


def backdate_files(shop):
    """Give the shop's files the time of the frozen clock."""
    for path in list_files(shop):
        os.utime(path, (NOW.timestamp(), NOW.timestamp()))


@pytest.mark.parametrize(("days", "expected_file_count"), [(0, 2), (1, 0)])
def test_files_of_a_rolled_back_upload_are_deleted_after_a_day(
    shop, create_media, run_cleanup_after, days, expected_file_count
):
    db.session.commit()
    create_media(shop)
    db.session.rollback()
    backdate_files(shop)

    run_cleanup_after(days=days)

    assert len(list_files(shop)) == expected_file_count


def test_files_of_a_committed_upload_are_kept(shop, photo, run_cleanup_after):
    backdate_files(shop)

    run_cleanup_after(days=1)

    assert len(list_files(shop)) == 2
