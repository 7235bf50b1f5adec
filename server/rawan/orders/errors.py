from http import HTTPStatus

from rawan.core.errors import AppError
from rawan.orders.schemas import QuoteProblemCode


class RestaurantUnavailableError(AppError):
    code = QuoteProblemCode.RESTAURANT_UNAVAILABLE


class RestaurantClosedError(AppError):
    code = QuoteProblemCode.RESTAURANT_CLOSED


class OutOfRangeError(AppError):
    code = QuoteProblemCode.OUT_OF_RANGE


class BelowMinimumError(AppError):
    code = QuoteProblemCode.BELOW_MINIMUM


class ItemsUnavailableError(AppError):
    code = "items_unavailable"


class TotalChangedError(AppError):
    code = "total_changed"


class OrderExpiredError(AppError):
    code = "order_expired"


class OrderAcceptedError(AppError):
    code = "order_accepted"


class OrderNotReadyError(AppError):
    code = "order_not_ready"


class CourierAssignedError(AppError):
    code = "courier_assigned"


class OrderReasonRequiredError(AppError):
    code = "order_reason_required"
    status = HTTPStatus.UNPROCESSABLE_ENTITY
