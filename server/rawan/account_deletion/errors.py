from rawan.core.errors import AppError


class DeletionActiveJobError(AppError):
    code = "deletion_active_job"


class DeletionNotRequestedError(AppError):
    code = "deletion_not_requested"
