from danji.channels.enums import Channel
from dev.demo.conversations import create_demo_conversations


def test_demo_shop_has_conversations_on_every_channel(owner_client, shop, create_order):
    create_order(shop)

    create_demo_conversations(shop)

    conversations = owner_client.get("/changes").json["conversations"]
    assert {conversation["channel"] for conversation in conversations} == set(Channel)
