from http import HTTPStatus

from rawan.core.errors import AppError


class DriverNotApprovedError(AppError):
    code = "driver_not_approved"
    status = HTTPStatus.FORBIDDEN


class DriverSuspendedError(AppError):
    code = "driver_suspended"
    status = HTTPStatus.FORBIDDEN


class DriverOnlineError(AppError):
    code = "driver_online"


class DriverOfflineError(AppError):
    code = "driver_offline"


class ApplicationPendingError(AppError):
    code = "application_pending"
