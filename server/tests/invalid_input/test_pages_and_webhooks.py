"""Sends invalid values to the routes that openapi.json does not describe, and to every path."""

import json
import re
from dataclasses import replace
from urllib.parse import quote

import pytest
from sqlalchemy import func, select

from danji.channels.enums import Channel
from danji.channels.oauth import CALLBACK_PATH
from danji.core.database import db
from danji.inbox.models import Message
from tests.invalid_input.mutations import EXTREME_DATES, INVALID_TEXTS, list_invalid_bodies

ENCODED_TEXTS = [quote(text, errors="surrogatepass") for text in [*INVALID_TEXTS, "한글", "..\\"]]
PATH_PARAMETER = re.compile(r"<(?:[^>]+:)?(\w+)>")


def build_path(rule, values):
    return PATH_PARAMETER.sub(lambda match: values.get(match[1], "ko"), rule.rule)


def test_invalid_path_causes_no_server_error(
    app, owner_client, known_values, disable_commits, subtests
):
    for rule in app.url_map.iter_rules():
        (method,) = rule.methods - {"HEAD", "OPTIONS"}
        for name in rule.arguments:
            with subtests.test(rule.rule, parameter=name):
                for text in ENCODED_TEXTS:
                    path = build_path(rule, known_values | {name: text})
                    assert owner_client.open(path, method=method, json={}).status_code < 500, path


@pytest.mark.parametrize("text", ENCODED_TEXTS, ids=lambda text: text[:12])
@pytest.mark.parametrize(
    "url",
    [
        "/webhooks/instagram?hub.mode=subscribe&hub.verify_token={0}&hub.challenge={0}",
        CALLBACK_PATH + "?state={0}&code={0}",
    ],
)
def test_invalid_provider_query_is_refused(client, real_channels, url, text):
    assert 400 <= client.get(url.format(text)).status_code < 500


@pytest.mark.parametrize("text", ENCODED_TEXTS, ids=lambda text: text[:12])
def test_invalid_reset_form_is_refused(client, text):
    response = client.post(
        "/reset-password/en/token",
        data=f"password={text}&confirmation={text}",
        mimetype="application/x-www-form-urlencoded",
    )

    assert response.status_code == 410


@pytest.mark.parametrize("header", ["Authorization", "Idempotency-Key", "X-Hub-Signature-256"])
@pytest.mark.parametrize("path", ["/orders", "/webhooks/instagram"])
def test_invalid_header_is_refused(owner_client, real_channels, path, header):
    response = owner_client.post(
        path,
        json={},
        environ_overrides={f"HTTP_{header.upper().replace('-', '_')}": "Bearer \xff\x00.\xff.\xff"},
    )

    assert 400 <= response.status_code < 500


@pytest.mark.parametrize("document_type", ["prepSheet", "boxLabels", "orderExport"])
@pytest.mark.parametrize("date", EXTREME_DATES[2:])
def test_document_of_extreme_date_is_served(owner_client, document_type, date):
    body = {"type": document_type, "language": "en", "from": date, "to": date}
    link = owner_client.post("/reports/document-links", json=body).json

    assert owner_client.get(link["url"]).status_code == 200


@pytest.mark.parametrize("channel", Channel)
def test_message_arrives_after_invalid_webhooks(
    real_channels, connect_real_channel, post_webhook, run_queued_tasks, channel
):
    mock, connection = real_channels[channel], connect_real_channel(channel)
    valid_webhooks = [mock.build_text_webhook("Hello"), mock.build_unknown_webhook()]
    for valid_webhook in valid_webhooks:
        for body in list_invalid_bodies(json.loads(valid_webhook.body)):
            webhook = replace(mock.build_raw_webhook(body), topic=valid_webhook.topic)
            assert post_webhook(connection, webhook).status_code < 500, body[:1000]

    post_webhook(connection, mock.build_text_webhook("Last", number=2))
    run_queued_tasks()

    assert db.session.scalar(select(func.count()).where(Message.text == "Last")) == 1
