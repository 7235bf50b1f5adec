"""SMS delivery through an SMTP-to-SMS gateway.

The errors omit the server's reply text, which usually quotes the recipient's phone number.
"""

import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from rawan.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500


class SmtpOutageError(Exception):
    """No SMS can be sent: the connection, TLS, the login or the sender address failed."""


class SmsRejectedError(Exception):
    """The server rejected one SMS and may accept others."""

    def __init__(self, reply_code: int) -> None:
        super().__init__(f"SMTP reply {reply_code}")
        self.is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE


class SmtpSmsGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send(self, phone: str, text: str) -> None:
        async with self._open_connection() as client:
            try:
                await client.send_message(self._build_email(phone, text))
            except aiosmtplib.SMTPRecipientsRefused as error:
                raise SmsRejectedError(error.recipients[0].code) from None
            except aiosmtplib.SMTPDataError as error:
                raise SmsRejectedError(error.code) from None

    async def probe_server(self) -> None:
        """Raise `SmtpOutageError` if the server would accept no SMS. Sends nothing."""
        async with self._open_connection() as client:
            await client.mail(self._settings.sender)

    @asynccontextmanager
    async def _open_connection(self) -> AsyncIterator[aiosmtplib.SMTP]:
        settings = self._settings
        try:
            async with aiosmtplib.SMTP(
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                tls_context=self._tls_context,
                timeout=SMTP_TIMEOUT_SECONDS,
            ) as client:
                yield client
        except (aiosmtplib.SMTPException, OSError) as error:
            raise SmtpOutageError(type(error).__name__) from None

    def _build_email(self, phone: str, text: str) -> EmailMessage:
        email = EmailMessage()
        email["From"] = self._settings.sender
        email["To"] = self._settings.recipient_template.format(phone=phone.removeprefix("+"))
        email["Date"] = formatdate(usegmt=True)
        email["Message-ID"] = make_msgid(domain=self._settings.sender.partition("@")[2])
        # Quoted-printable carries Urdu and Pashto through a server without 8BITMIME.
        email.set_content(text, cte="quoted-printable")
        return email
