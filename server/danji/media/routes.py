from uuid import UUID

from flask import Blueprint, Response

from danji.media import storage

blueprint = Blueprint("media_files", __name__)


@blueprint.get("/media/<uuid:shop_id>/<uuid:media_id>.jpg")
def get_image(shop_id: UUID, media_id: UUID) -> Response:
    return build_image_response(storage.read_image(shop_id, media_id))


@blueprint.get("/media/<uuid:shop_id>/<uuid:media_id>-thumbnail.jpg")
def get_thumbnail(shop_id: UUID, media_id: UUID) -> Response:
    return build_image_response(storage.read_image(shop_id, media_id, is_thumbnail=True))


def build_image_response(content: bytes) -> Response:
    headers = {"Cache-Control": "private, max-age=31536000, immutable", "X-Robots-Tag": "noindex"}
    return Response(content, mimetype="image/jpeg", headers=headers)
