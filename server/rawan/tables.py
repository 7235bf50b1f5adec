"""The metadata of every table. Importing a domain's models registers them."""

import rawan.accounts.models
import rawan.admin.models
import rawan.chat.models
import rawan.dispatch.models
import rawan.drivers.models
import rawan.fares.models
import rawan.listings.models
import rawan.notifications.models
import rawan.orders.models
import rawan.photos.models
import rawan.profiles.models
import rawan.reports.models
import rawan.restaurants.models
import rawan.rides.models
import rawan.runtime.models  # noqa: F401
from rawan.core.database import Table

metadata = Table.metadata
