from danji.inbox.conversations import mark_read


def test_first_sync_has_the_conversation_with_its_messages_and_customer(owner_client, conversation):
    changes = owner_client.get("/changes").json

    [synced] = changes["conversations"]
    assert [message["text"] for message in synced["recentMessages"]] == ["Hello"]
    assert [customer["id"] for customer in changes["customers"]] == [synced["customerId"]]


def test_first_sync_has_an_old_conversation_only_while_it_is_unread(
    sign_in, shop, create_conversation, clock
):
    unread_conversation = create_conversation(shop)
    mark_read(shop, create_conversation(shop).id, 1)
    clock.advance(days=40)

    changes = sign_in(shop.owner_id).get("/changes").json

    assert [item["id"] for item in changes["conversations"]] == [str(unread_conversation.id)]


def test_delivery_of_a_reply_is_a_change(owner_client, conversation, post_reply, run_queued_tasks):
    post_reply(conversation, text="Yes")
    cursor = owner_client.get("/changes").json["cursor"]

    run_queued_tasks()

    [synced] = owner_client.get("/changes", query_string={"cursor": cursor}).json["conversations"]
    assert synced["recentMessages"][-1]["deliveryStatus"] == "sent"
