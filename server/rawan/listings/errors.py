from http import HTTPStatus

from rawan.core.errors import AppError


class ListingRemovedError(AppError):
    code = "listing_removed"


class ServiceNotSellableError(AppError):
    code = "service_not_sellable"


class ListingLimitError(AppError):
    code = "listing_limit"
    status = HTTPStatus.TOO_MANY_REQUESTS
