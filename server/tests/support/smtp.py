"""A real SMTP server on loopback that requires TLS and a login."""

import re
import ssl
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tests.support.ports import find_free_port
from tests.support.waiting import wait_until

USERNAME = "rawan"
PASSWORD = "smtp-test-password"


def check_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


class SmtpServer:
    def __init__(self, directory):
        self.emails = []
        self.recipient_reply_codes = []
        self._port = find_free_port()
        self._controller = None
        authority = trustme.CA()
        authority.cert_pem.write_to_path(directory / "smtp-ca.pem")
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert("127.0.0.1").configure_cert(self.tls_context)
        self.environment = {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self._port),
            "SMTP_USERNAME": USERNAME,
            "SMTP_PASSWORD": PASSWORD,
            "SMTP_CA_FILE": str(directory / "smtp-ca.pem"),
            "SMTP_SENDER": "codes@rawan.test",
            "SMTP_RECIPIENT_TEMPLATE": "{phone}@sms.test",
        }

    def start_with_starttls(self):
        self.start_with_options(
            tls_context=self.tls_context,
            require_starttls=True,
            auth_required=True,
            authenticator=check_login,
        )

    def start_with_options(self, **options):
        self.stop_listening()
        self._controller = Controller(self, "127.0.0.1", self._port, ready_timeout=30, **options)
        self._controller.start()

    def stop_listening(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def list_texts(self, phone):
        recipient = f"{phone.removeprefix('+')}@sms.test"
        return [email.get_content().strip() for email in self.emails if email["To"] == recipient]

    async def wait_for_code(self, phone):
        await wait_until(lambda: self.list_texts(phone))
        return re.search(r"\d{6}", self.list_texts(phone)[-1])[0]

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.recipient_reply_codes:
            return f"{self.recipient_reply_codes.pop(0)} cannot deliver to {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.emails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
