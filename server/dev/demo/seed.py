from danji.shops.service import find_shop_by_slug
from dev.demo.conversations import create_demo_conversations
from dev.demo.menus import create_demo_menu
from dev.demo.messages import create_demo_messages
from dev.demo.order_forms import publish_demo_form
from dev.demo.orders import create_demo_orders
from dev.demo.profiles import add_demo_overrides, add_demo_profile
from dev.demo.shops import DEMO_SHOPS, create_demo_shop


def seed_demo_shops() -> None:
    for email, values in DEMO_SHOPS.items():
        if find_shop_by_slug(values["slug"]):
            continue
        shop = create_demo_shop(email, values)
        add_demo_profile(shop)
        add_demo_overrides(shop)
        menu = create_demo_menu(shop)
        create_demo_orders(shop, menu, publish_demo_form(shop, menu))
        create_demo_messages(shop)
        create_demo_conversations(shop)
