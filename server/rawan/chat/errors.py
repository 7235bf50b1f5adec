from http import HTTPStatus

from rawan.core.errors import AppError


class ThreadReadOnlyError(AppError):
    code = "thread_read_only"


class ChatBlockedError(AppError):
    code = "chat_blocked"
    status = HTTPStatus.FORBIDDEN


class OwnListingChatError(AppError):
    code = "own_listing_chat"


class NoCounterpartError(AppError):
    code = "no_counterpart"


class MessageLimitError(AppError):
    code = "message_limit"
    status = HTTPStatus.TOO_MANY_REQUESTS
