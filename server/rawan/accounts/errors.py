from http import HTTPStatus

from rawan.core.errors import AppError


class CodeCooldownError(AppError):
    code = "code_cooldown"
    status = HTTPStatus.TOO_MANY_REQUESTS


class HourlyCodeLimitError(AppError):
    code = "hourly_code_limit"
    status = HTTPStatus.TOO_MANY_REQUESTS


class DailyCodeLimitError(AppError):
    code = "daily_code_limit"
    status = HTTPStatus.TOO_MANY_REQUESTS


class IpAddressCodeLimitError(AppError):
    code = "ip_address_code_limit"
    status = HTTPStatus.TOO_MANY_REQUESTS


class SmsUnavailableError(AppError):
    code = "sms_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE


class CodeIncorrectError(AppError):
    code = "code_incorrect"
    status = HTTPStatus.BAD_REQUEST


class CodeAttemptLimitError(AppError):
    code = "code_attempt_limit"
    status = HTTPStatus.BAD_REQUEST


class CodeExpiredError(AppError):
    code = "code_expired"
    status = HTTPStatus.BAD_REQUEST


class AccountSuspendedError(AppError):
    code = "account_suspended"
    status = HTTPStatus.FORBIDDEN


class DeletionPendingError(AppError):
    code = "deletion_pending"
