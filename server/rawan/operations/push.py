"""The production `PushGateway` until a sender is wired in. See docs/operations.md."""

from uuid import UUID

import structlog

logger = structlog.get_logger()


class LoggingPushGateway:
    """Logs each call. Tokens are credentials and texts can quote a chat, so both are omitted."""

    async def register(self, token: str) -> None:
        logger.info("push_token_registered")

    async def unregister(self, token: str) -> None:
        logger.info("push_token_unregistered")

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        logger.info("push_skipped", user_id=str(user_id), data=data)
