from marshmallow import fields
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from danji.core.api import ApiBlueprint
from danji.core.database import db
from danji.core.errors import ApiError
from danji.core.redis import get_redis
from danji.core.schemas import ResponseSchema

blueprint = ApiBlueprint("health", __name__)


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


class HealthSchema(ResponseSchema):
    status = fields.String()


def check_connections() -> None:
    try:
        db.session.execute(select(1))
    except OperationalError as error:
        raise UnavailableError("cannot connect to PostgreSQL at DATABASE_URL") from error
    try:
        get_redis().ping()
    except RedisError as error:
        raise UnavailableError("cannot connect to Redis at REDIS_URL") from error


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    check_connections()
    return {"status": "ok"}
