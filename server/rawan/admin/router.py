from fastapi import APIRouter, Depends

from rawan.accounts.dependencies import require_admin
from rawan.admin.drivers.router import router as drivers_router
from rawan.admin.restaurants.router import router as restaurants_router

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_admin)])
router.include_router(drivers_router)
router.include_router(restaurants_router)
