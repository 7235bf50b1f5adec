from rawan.core.pagination import PageQuery
from rawan.restaurants.models import RestaurantStatus
from rawan.restaurants.schemas import MenuItemPublic, OwnRestaurantPublic


class AdminRestaurantQuery(PageQuery):
    status: RestaurantStatus = RestaurantStatus.PENDING


class AdminRestaurantPublic(OwnRestaurantPublic):
    thumbnail_url: str | None
    owner_name: str
    owner_phone: str | None


class AdminRestaurantDetailPublic(AdminRestaurantPublic):
    menu_items: list[MenuItemPublic]
