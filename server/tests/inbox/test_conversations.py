import pytest

from danji.channels.enums import Channel
from danji.inbox import search
from danji.inbox.models import RECENT_MESSAGE_COUNT
from tests.fixtures.inbox import build_event


@pytest.fixture
def search_conversations(owner_client):
    def _search_conversations(query):
        items = owner_client.get("/conversations", query_string={"q": query}).json["items"]
        return [(item["conversation"]["id"], item["matchedText"]) for item in items]

    return _search_conversations


@pytest.fixture
def long_conversation(shop, connect_channel, deliver_event, receive_event):
    """A conversation of 25 messages whose texts are their sequence numbers."""
    events = [build_event(text=str(number)) for number in range(1, 25)]
    deliver_event(connect_channel(shop, Channel.INSTAGRAM), *events)
    return receive_event(text="25")


def mark_read(client, conversation, sequence):
    return client.post(f"/conversations/{conversation.id}/read", json={"sequence": sequence}).json


def test_message_that_arrived_after_the_read_marker_stays_unread(
    owner_client, conversation, receive_event
):
    receive_event(text="One more thing")

    assert mark_read(owner_client, conversation, 1)["unread"] == 1


def test_older_read_marker_does_not_restore_unread_messages(owner_client, conversation):
    mark_read(owner_client, conversation, 1)

    assert mark_read(owner_client, conversation, 0)["unread"] == 0


def test_read_marker_beyond_the_end_does_not_cover_future_messages(
    owner_client, conversation, receive_event
):
    mark_read(owner_client, conversation, 99)

    assert receive_event(text="New").unread == 1


def test_conversation_carries_only_its_recent_messages(owner_client, long_conversation):
    conversation = owner_client.get(f"/conversations/{long_conversation.id}").json

    sequences = [message["sequence"] for message in conversation["recentMessages"]]
    assert sequences == list(range(26 - RECENT_MESSAGE_COUNT, 26))


def test_listed_conversation_carries_only_its_last_message(owner_client, long_conversation):
    [item] = owner_client.get("/conversations").json["items"]

    assert [message["sequence"] for message in item["conversation"]["recentMessages"]] == [25]


def test_history_pages_cover_every_message_once(owner_client, long_conversation, monkeypatch):
    monkeypatch.setattr(search, "MESSAGE_PAGE_SIZE", 10)
    url = f"/conversations/{long_conversation.id}/messages"

    pages = [owner_client.get(url).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(owner_client.get(url, query_string={"cursor": cursor}).json)

    texts = [message["text"] for page in pages for message in page["items"]]
    assert texts == [str(number) for number in range(25, 0, -1)]


def test_conversations_are_paged_newest_first(
    owner_client, shop, create_conversation, clock, monkeypatch
):
    monkeypatch.setattr(search, "CONVERSATION_PAGE_SIZE", 1)
    older = create_conversation(shop)
    clock.advance(minutes=1)
    newer = create_conversation(shop)

    first_page = owner_client.get("/conversations").json
    last_page = owner_client.get(f"/conversations?cursor={first_page['nextCursor']}").json

    ids = [item["conversation"]["id"] for item in first_page["items"] + last_page["items"]]
    assert (ids, last_page["nextCursor"]) == ([str(newer.id), str(older.id)], None)


def test_search_returns_the_matching_message(shop, create_conversation, search_conversations):
    create_conversation(shop, text="Macarons, please")
    conversation = create_conversation(shop, text="Is the Matcha cake nut-free?")

    assert search_conversations("matcha") == [
        (str(conversation.id), "Is the Matcha cake nut-free?")
    ]


@pytest.mark.parametrize("query", ["수아", "0177"])
def test_search_matches_the_customer(conversation, search_conversations, query):
    conversation.customer.name = "윤수아"
    conversation.customer.phone = "+821055500177"

    assert search_conversations(query) == [(str(conversation.id), None)]


def test_search_treats_wildcards_as_text(conversation, search_conversations):
    assert search_conversations("%") == []


def test_search_excludes_other_shops(create_shop, create_conversation, search_conversations):
    create_conversation(create_shop(), text="Hello")

    assert search_conversations("Hello") == []


def test_list_query_count_does_not_grow_with_conversations(
    owner_client, shop, create_conversation, record_statements
):
    statement_counts = []
    for _ in range(3):
        create_conversation(shop)
        with record_statements() as statements:
            owner_client.get("/conversations")
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1


def test_chat_customer_takes_the_name_and_phone_of_its_first_order(
    shop, conversation, create_order
):
    customer = conversation.customer

    create_order(shop, customer_id=customer.id, customer_name="Yoon Sua", phone="+821055500177")

    assert (customer.name, customer.phone) == ("Yoon Sua", "+821055500177")
