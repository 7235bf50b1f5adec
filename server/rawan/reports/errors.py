from http import HTTPStatus

from rawan.core.errors import AppError


class SelfReportError(AppError):
    code = "self_report"


class SelfBlockError(AppError):
    code = "self_block"


class ReportLimitError(AppError):
    code = "report_limit"
    status = HTTPStatus.TOO_MANY_REQUESTS
