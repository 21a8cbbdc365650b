from flask_smorest.fields import Upload
from marshmallow import fields

from danji.core.schemas import RequestSchema, ResponseSchema


class ImageUploadSchema(RequestSchema):
    file = Upload(required=True)


class MediaFileSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String()
    thumbnail_url = fields.String()
    width = fields.Integer()
    height = fields.Integer()
