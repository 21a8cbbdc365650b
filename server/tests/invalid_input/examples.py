"""An acceptable JSON body, with every field set, for each operation that takes one."""

from uuid import uuid4

from tests.fixtures.payments import build_alert
from tests.fixtures.shops import OPEN_EVERY_DAY, PASSWORD

TEXT_QUESTION_ID = str(uuid4())
PHOTO_QUESTION_ID = str(uuid4())
TIMESTAMP = "2027-01-11T09:00:00+09:00"
DATE_RANGE = {"from": "2027-01-16", "to": "2027-01-17"}


def build_example_bodies(values):
    """Return the bodies by operationId. `values` is the fixture known_values."""
    credentials = {"email": values["email"], "password": PASSWORD}
    saved_reply = {"title": "Parking", "body": "Level 2"}
    message = {"text": "Lettering cake, Saturday 2 pm", "receivedAt": TIMESTAMP}
    deposit = {
        "text": build_alert(amount=31000, time="01/11 09:30"),
        "orderId": values["order_id"],
        "expectedBalanceDue": 31000,
        "isSecondPayment": False,
    }
    return {
        **build_shop_bodies(values),
        **build_menu_bodies(values),
        **build_order_bodies(values),
        "signUp": credentials | {"email": "new@danji.example"},
        "signIn": credentials,
        "requestPasswordReset": {"email": credentials["email"], "language": "en"},
        "changePassword": {"currentPassword": PASSWORD, "newPassword": f"new {PASSWORD}"},
        "connectChannel": {"channel": "kakao", "key": "example-key"},
        "confirmInstagramAuthorization": {"confirmationCode": values["confirmation_code"]},
        "updateCustomer": {"name": "Mina", "phone": "010-5550-0199", "note": "No nuts"},
        "extractOrderDraft": message | {"earlierMessages": [message]},
        "parseDeposits": {"text": build_alert()},
        "recordDeposits": {"items": [deposit]},
        "dismissMergeSuggestion": {"customerId": values["customer_id"]},
        "mergeCustomers": {"sourceCustomerId": values["source_customer_id"]},
        "markConversationRead": {"sequence": 1},
        "createReply": {"id": str(uuid4()), "text": "Yes"},
        "createSavedReply": saved_reply,
        "updateSavedReply": saved_reply,
        "createDocumentLink": DATE_RANGE | {"type": "prepSheet", "language": "en"},
        "updateNotificationTemplate": {"enabled": True, "body": "Thank you"},
        "registerPushToken": {"token": "example-token"},
        "updateAlertSettings": {"newOrder": False},
    }


def build_shop_bodies(values):
    shop = {
        "name": "Moon",
        "phone": "02-555-0100",
        "slug": "moon",
        "language": "en",
        "leadDays": 2,
        "dailyCap": 10,
        "slotMinutes": 30,
        "hours": dict.fromkeys(OPEN_EVERY_DAY) | {"0": OPEN_EVERY_DAY["0"]},
        "bankInfo": "Shinhan 110-000-000000",
    }
    profile = {
        "cutoffTime": "18:00",
        "slotCap": 2,
        "paymentDeadlineHours": 24,
        "introduction": "Cakes",
        "notice": "Keep cold",
        "address": "Seoul",
        "photoId": values["photo_id"],
        "businessName": "Moon",
        "representativeName": "Mina",
        "businessRegistrationNumber": "123-45-67891",
        "contactEmail": "mina@danji.example",
        "refundPolicy": "Until the day before",
    }
    override = {"isClosed": False, "hours": OPEN_EVERY_DAY["0"], "dailyCap": 3, "note": "Holiday"}
    return {
        "createShop": shop,
        "updateShop": profile | {"slug": "moon"},
        "setDateOverrides": DATE_RANGE | override | {"replaces": DATE_RANGE},
    }


def build_menu_bodies(values):
    choice = {"name": "15 cm", "priceDelta": 0}
    group = {"name": "Size", "required": True, "multi": True, "maxPicks": 1, "choices": [choice]}
    menu_item = {
        "name": "Cake",
        "description": "With cream",
        "basePrice": 32000,
        "photoId": values["photo_id"],
        "active": True,
        "allergens": ["egg"],
        "leadDays": 3,
        "seasonStart": DATE_RANGE["from"],
        "seasonEnd": DATE_RANGE["to"],
        "optionGroups": [group],
    }
    question = {
        "id": str(uuid4()),
        "type": "single",
        "label": "Candles",
        "helpText": "Free",
        "required": False,
        "choices": ["Yes", "No"],
        "maxLength": None,
        "menuItemIds": [values["menu_item_id"]],
    }
    blocks = [{"type": name, "question": None} for name in ("menu", "pickup", "name", "phone")]
    form = {"blocks": [*blocks, {"type": "question", "question": question}]}
    return {
        "createMenuItem": menu_item,
        "updateMenuItem": menu_item,
        "reorderMenuItems": {"menuItemIds": [values["menu_item_id"]]},
        "saveFormDraft": form,
        "publishForm": form,
        "setFormPause": {"isPaused": True, "pauseNotice": "On holiday"},
    }


def build_order_bodies(values):
    line = {"menuItemId": values["menu_item_id"], "qty": 1, "choiceIds": [values["choice_id"]]}
    order = {
        "customerName": "Mina",
        "phone": values["phone"],
        "pickupAt": values["pickup_at"],
        "items": [line | {"answers": {}}],
        "answers": {TEXT_QUESTION_ID: "Happy day", PHOTO_QUESTION_ID: [values["photo_id"]]},
        "depositorName": "Mina",
        "cashReceiptNumber": values["phone"],
    }
    owner_fields = {
        "customerId": values["customer_id"],
        "photoIds": [values["photo_id"]],
        "adjustment": {"label": "Regular", "amount": -1000},
        "note": "No nuts",
        "overriddenLimits": ["leadTime"],
    }
    origin = {"source": "chat", "conversationId": values["conversation_id"], "channel": "instagram"}
    public_fields = {
        "privacyConsent": True,
        "refundPolicyConsent": True,
        "expectedRefundPolicy": "None",
        "chatToken": "unknown",
        "expectedTotal": 32000,
        "formVersion": 2,
    }
    command = {"baseRevision": 1, "actedAt": TIMESTAMP, "deviceId": str(uuid4())}
    return {
        "createOrder": order | owner_fields | origin | {"sendMessage": True},
        "updateOrder": order | owner_fields,
        "createPublicOrder": order | public_fields,
        "changeOrderStatus": command | {"status": "cancelled", "reason": "Sold out"},
        "changeOrderPaid": command | {"paid": True},
        "recordOrderPayment": {"amount": 1000},
        "recordOrderRefund": {"amount": 1000},
        "changeCashReceipt": {"issued": True},
    }
