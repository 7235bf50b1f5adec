from http import HTTPStatus

from rawan.core.errors import AppError


class OutsideServiceAreaError(AppError):
    code = "outside_service_area"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RouteNotFoundError(AppError):
    code = "route_not_found"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RegionFileError(Exception):
    """An invalid region file. The message names the file, the row or feature, and the cause."""
