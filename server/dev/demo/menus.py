"""The demo shops' menu."""

from functools import partial
from pathlib import Path
from typing import Any
from uuid import UUID

from danji.core.database import db
from danji.media.service import store_image
from danji.menu.models import Allergen, MenuItem
from danji.menu.schemas import ChoiceInput, GroupInput
from danji.menu.service import create_menu_item
from danji.shops.models import Shop
from dev.demo.localization import localize

PHOTOS_DIRECTORY = Path(__file__).parent / "photos"
CAKE_ALLERGENS = [Allergen.EGG, Allergen.MILK, Allergen.WHEAT]


def store_demo_photo(shop: Shop, name: str) -> UUID:
    with (PHOTOS_DIRECTORY / f"{name}.png").open("rb") as stream:
        media_file = store_image(shop.id, stream)
    db.session.flush()
    return media_file.id


def create_demo_menu(shop: Shop) -> dict[str, MenuItem]:
    """Create the items and return them by photo name, such as "lettering-cake"."""
    return {
        name: create_menu_item(shop, values | {"photo_id": store_demo_photo(shop, name)})
        for name, values in build_items(shop).items()
    }


def build_items(shop: Shop) -> dict[str, dict[str, Any]]:
    translate = partial(localize, shop)
    groups = build_groups(shop)
    return {
        "lettering-cake": {
            "name": translate("Lettering cake", "레터링 케이크"),
            "description": translate(
                "Cream cheese frosting, with your message piped by hand.",
                "크림치즈 프로스팅 위에 원하는 문구를 손으로 적어 드려요.",
            ),
            "base_price": 32000,
            "allergens": CAKE_ALLERGENS,
            "option_groups": [groups["size"], groups["sponge"]],
        },
        "strawberry-cake": {
            "name": translate("Strawberry cake", "딸기 생크림 케이크"),
            "description": translate(
                "Fresh cream and three layers of Nonsan strawberries.",
                "동물성 생크림과 논산 딸기를 세 단으로 채웠어요.",
            ),
            "base_price": 45000,
            "allergens": CAKE_ALLERGENS,
            "option_groups": [groups["size"]],
        },
        "chocolate-cake": {
            "name": translate("Chocolate cake", "초코 가나슈 케이크"),
            "description": translate(
                "Dark chocolate ganache, topped with cherries.",
                "진한 다크 초콜릿 가나슈에 체리를 올렸어요.",
            ),
            "base_price": 42000,
            "allergens": [*CAKE_ALLERGENS, Allergen.SOY],
            "option_groups": [groups["size"]],
        },
        "macarons": {
            "name": translate("Macaron box", "마카롱 세트"),
            "description": translate(
                "This week's flavours in a gift box.", "이번 주의 맛을 선물 상자에 담아 드려요."
            ),
            "base_price": 18000,
            "allergens": [Allergen.EGG, Allergen.MILK, Allergen.ALMOND],
            "option_groups": [groups["pieces"]],
        },
        "cupcakes": {
            "name": translate("Cupcake set", "컵케이크 세트"),
            "description": translate(
                "Six cupcakes in up to two flavours.", "6개 한 세트, 맛은 두 가지까지 골라요."
            ),
            "base_price": 24000,
            "allergens": CAKE_ALLERGENS,
            "lead_days": 3,
            "option_groups": [groups["flavours"]],
        },
        "matcha-cake": {
            "name": translate("Matcha cake", "말차 케이크"),
            "description": translate(
                "Jeju matcha and white chocolate.", "제주 말차와 화이트 초콜릿."
            ),
            "base_price": 44000,
            "allergens": CAKE_ALLERGENS,
            "active": False,
        },
    }


def build_groups(shop: Shop) -> dict[str, GroupInput]:
    translate = partial(localize, shop)
    sizes = [
        ChoiceInput(translate("15 cm", "1호 (15cm)")),
        ChoiceInput(translate("18 cm", "2호 (18cm)"), 8000),
        ChoiceInput(translate("21 cm", "3호 (21cm)"), 18000),
    ]
    sponges = [
        ChoiceInput(translate("Vanilla", "바닐라")),
        ChoiceInput(translate("Chocolate", "초코"), 2000),
        ChoiceInput(translate("Earl Grey", "얼그레이"), 3000),
    ]
    pieces = [
        ChoiceInput(translate("6 pieces", "6구")),
        ChoiceInput(translate("12 pieces", "12구"), 16000),
    ]
    flavours = [
        ChoiceInput(translate("Strawberry", "딸기")),
        ChoiceInput(translate("Lemon", "레몬")),
        ChoiceInput(translate("Red velvet", "레드벨벳"), 2000),
    ]
    return {
        "size": GroupInput(translate("Size", "사이즈"), sizes, required=True),
        "sponge": GroupInput(translate("Sponge", "시트"), sponges, required=True),
        "pieces": GroupInput(translate("Pieces", "구성"), pieces, required=True),
        "flavours": GroupInput(
            translate("Flavours", "맛"), flavours, required=True, multi=True, max_picks=2
        ),
    }
