from rawan.core.errors import AppError


class OfferClosedError(AppError):
    code = "offer_closed"


class DriverOnJobError(AppError):
    code = "driver_on_job"


class JobNotOverdueError(AppError):
    code = "job_not_overdue"
