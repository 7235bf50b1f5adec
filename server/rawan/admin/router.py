from fastapi import APIRouter, Depends

from rawan.accounts.dependencies import require_admin
from rawan.admin.audit_log.router import router as audit_log_router
from rawan.admin.deletions.router import router as deletions_router
from rawan.admin.drivers.router import router as drivers_router
from rawan.admin.fares.router import router as fares_router
from rawan.admin.jobs.router import router as jobs_router
from rawan.admin.overview.router import router as overview_router
from rawan.admin.reports.router import router as reports_router
from rawan.admin.restaurants.router import router as restaurants_router
from rawan.admin.users.router import router as users_router

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_admin)])
router.include_router(overview_router)
router.include_router(drivers_router)
router.include_router(restaurants_router)
router.include_router(fares_router)
router.include_router(jobs_router)
router.include_router(reports_router)
router.include_router(users_router)
router.include_router(deletions_router)
router.include_router(audit_log_router)
