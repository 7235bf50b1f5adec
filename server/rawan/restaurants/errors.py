from http import HTTPStatus

from rawan.core.errors import AppError


class RestaurantExistsError(AppError):
    code = "restaurant_exists"


class RestaurantNotApprovedError(AppError):
    code = "restaurant_not_approved"
    status = HTTPStatus.FORBIDDEN


class MenuItemLimitError(AppError):
    code = "menu_item_limit"
