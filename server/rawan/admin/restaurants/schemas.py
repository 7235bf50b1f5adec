from rawan.core.fields import Reason
from rawan.core.pagination import PageQuery
from rawan.core.schemas import Schema
from rawan.restaurants.models import RestaurantStatus
from rawan.restaurants.schemas import MenuItemPublic, OwnRestaurantPublic


class AdminRestaurantQuery(PageQuery):
    status: RestaurantStatus = RestaurantStatus.PENDING


class RestaurantDecisionCreate(Schema):
    reason: Reason


class AdminRestaurantPublic(OwnRestaurantPublic):
    owner_name: str
    owner_phone: str | None


class AdminRestaurantDetailPublic(AdminRestaurantPublic):
    menu_items: list[MenuItemPublic]
