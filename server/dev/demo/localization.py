from danji.shops.models import Language, Shop


def localize(shop: Shop, english: str, korean: str) -> str:
    return korean if shop.language is Language.KOREAN else english
