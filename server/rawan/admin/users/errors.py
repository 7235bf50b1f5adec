from rawan.core.errors import AppError


class SelfSuspensionError(AppError):
    code = "self_suspension"
