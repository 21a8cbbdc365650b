from flask import request
from werkzeug.datastructures import FileStorage

from danji.core.rate_limits import limiter
from danji.media import service
from danji.media.models import MediaFile
from danji.media.schemas import ImageUploadSchema, MediaFileSchema
from danji.shops.blueprint import OwnerBlueprint, get_current_shop, get_current_shop_key

blueprint = OwnerBlueprint("media", __name__)


@blueprint.before_request
def allow_image_upload() -> None:
    """Raise the request size limit from that of a JSON body to that of a photo."""
    request.max_content_length = service.MAX_UPLOAD_BYTES


@blueprint.post("/media")
@limiter.limit("600 per hour", key_func=get_current_shop_key)
@blueprint.arguments(ImageUploadSchema, location="files")
@blueprint.response(201, MediaFileSchema)
def upload_image(files: dict[str, FileStorage]) -> MediaFile:
    return service.store_image(get_current_shop().id, files["file"].stream)
