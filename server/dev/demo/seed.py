from danji.shops.service import find_shop_by_slug
from dev.demo.shops import DEMO_SHOPS, create_demo_shop


def seed_demo_shops() -> None:
    for email, values in DEMO_SHOPS.items():
        if find_shop_by_slug(values["slug"]):
            continue
        create_demo_shop(email, values)
