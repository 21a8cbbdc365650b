from dataclasses import dataclass


@dataclass(frozen=True)
class FieldError:
    # Dotted camelCase path into the request body, such as "items.0.qty".
    path: str
    code: str
    message: str


class ApiError(Exception):
    """A refusal that rolls the request back. Clients translate it by `code`."""

    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *field_errors: FieldError, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field_errors = field_errors
        self.code = code or self.code


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidFieldsError(ApiError):
    status_code = 422
    code = "invalid_fields"

    def __init__(self, *field_errors: FieldError) -> None:
        paths = ", ".join(error.path for error in field_errors)
        super().__init__(f"invalid fields: {paths}", *field_errors)
