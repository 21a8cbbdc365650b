PHONE_FORMATS = ["010-5550-0142", "01055500142", "+82 10 5550 0142", "010.5550.0142"]


def build_phone(index):
    return f"010-5550-{index:04}"


def test_fifth_order_of_a_phone_in_an_hour_is_refused(shop, cake, submit_order):
    for index, phone in enumerate(PHONE_FORMATS):
        assert submit_order(shop, cake, phone=phone, address=f"192.0.2.{index}").status_code == 201

    response = submit_order(shop, cake, address="192.0.2.99")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_phone_limit_spans_shops(create_shop, create_menu_item, submit_order):
    shops = [create_shop() for _ in range(5)]

    status_codes = [submit_order(shop, create_menu_item(shop)).status_code for shop in shops]

    assert status_codes == [201] * 4 + [429]


def test_refused_orders_do_not_consume_the_phone_limit(shop, cake, submit_order):
    for _ in range(5):
        submit_order(shop, cake, expectedTotal=1)

    assert submit_order(shop, cake).status_code == 201


def test_retries_do_not_consume_the_phone_limit(shop, cake, submit_order):
    for _ in range(5):
        submit_order(shop, cake, headers={"Idempotency-Key": "a"})

    assert submit_order(shop, cake).status_code == 201


def test_one_address_places_20_orders_at_a_shop(shop, cake, submit_order):
    responses = [submit_order(shop, cake, phone=build_phone(index)) for index in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [429]


def test_addresses_of_one_ipv6_subnet_share_a_limit(shop, cake, submit_order):
    responses = [
        submit_order(shop, cake, phone=build_phone(index), address=f"2001:db8::{index}")
        for index in range(21)
    ]

    assert responses[-1].status_code == 429


def test_shop_limit_spans_addresses_and_phones(shop, cake, submit_order):
    responses = [
        submit_order(shop, cake, phone=build_phone(index), address=f"2001:db8:{index}::1")
        for index in range(201)
    ]

    assert [response.status_code for response in responses] == [201] * 200 + [429]
