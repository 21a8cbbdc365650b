from uuid import UUID


def get_image_url(shop_id: UUID, media_id: UUID) -> str:
    """Return a server-relative URL. The random `media_id` is its only access control."""
    return f"/media/{shop_id}/{media_id}.jpg"


def get_thumbnail_url(shop_id: UUID, media_id: UUID) -> str:
    return f"/media/{shop_id}/{media_id}-thumbnail.jpg"
