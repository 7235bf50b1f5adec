from http import HTTPStatus

from rawan.core.errors import AppError


class TripTooShortError(AppError):
    code = "trip_too_short"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class FareChangedError(AppError):
    code = "fare_changed"


class ActiveRideExistsError(AppError):
    code = "active_ride_exists"


class RideAlreadyStartedError(AppError):
    code = "ride_already_started"


class NoShowTooEarlyError(AppError):
    code = "no_show_too_early"


class RideAlreadyRatedError(AppError):
    code = "ride_already_rated"
