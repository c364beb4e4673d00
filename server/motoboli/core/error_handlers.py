"""Converts every exception into the one error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from motoboli.core.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorBody,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ValidationFailedError,
)

logger = logging.getLogger(__name__)

UNREADABLE_BODY_MESSAGES = {"body": "We could not read this request."}


def add_error_handlers(app: FastAPI) -> None:
    for error_type in ApiError, RequestValidationError, HTTPException, ClientDisconnect, Exception:
        app.add_exception_handler(error_type, _handle_error)


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, details=error.details)
    response = JSONResponse(body.model_dump(exclude_none=True), error.status_code)
    if error.details.retry_after_seconds:
        response.headers["Retry-After"] = str(error.details.retry_after_seconds)
    return response


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, DatabaseUnavailableError):
        logger.warning("The database is unavailable: %r", error.__cause__)
    response = create_error_response(_convert_to_api_error(error))
    if isinstance(error, HTTPException) and error.headers:
        response.headers.update(error.headers)
    return response


def _convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError() if _has_invalid_path_parameter(error):
            return NotFoundError("page")
        case RequestValidationError():
            return ValidationFailedError(_collect_field_messages(error))
        case HTTPException(status_code=HTTPStatus.NOT_FOUND):
            return NotFoundError("page")
        case HTTPException(status_code=HTTPStatus.METHOD_NOT_ALLOWED):
            return MethodNotAllowedError()
        case HTTPException(status_code=HTTPStatus.REQUEST_ENTITY_TOO_LARGE):
            return PayloadTooLargeError(error.detail)
        case HTTPException(status_code=HTTPStatus.BAD_REQUEST) | ClientDisconnect():
            return ValidationFailedError(UNREADABLE_BODY_MESSAGES)
        case _:
            return ApiError()


def _has_invalid_path_parameter(error: RequestValidationError) -> bool:
    return any(field_error["loc"][0] == "path" for field_error in error.errors())


def _collect_field_messages(error: RequestValidationError) -> dict[str, str]:
    field_messages = {}
    for field_error in error.errors():
        _source, *path = field_error["loc"]
        # The path of a JSON syntax error is a character offset, not a field.
        if not path or field_error["type"] == "json_invalid":
            return UNREADABLE_BODY_MESSAGES
        field_messages[".".join(map(str, path))] = field_error["msg"]
    return field_messages
