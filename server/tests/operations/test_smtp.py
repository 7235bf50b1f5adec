import pytest

from rawan.core.settings import SmtpSettings
from rawan.core.translations import Locale, translate_message
from rawan.operations.smtp import SmsRejectedError, SmtpOutageError, SmtpSmsGateway

PHONE = "+923001234567"


async def send_sms(text="code"):
    await SmtpSmsGateway(SmtpSettings()).send(PHONE, text)


@pytest.mark.parametrize("locale", Locale)
async def test_text_arrives_unchanged(smtp_server, locale):
    text = translate_message(locale, "sms.sign_in_code", {"code": "123456"})

    await send_sms(text)

    assert smtp_server.list_texts(PHONE) == [text]


async def test_sends_over_implicit_tls(smtp_server, monkeypatch):
    smtp_server.start_with_options(ssl_context=smtp_server.tls_context)
    monkeypatch.setenv("SMTP_SECURITY", "tls")
    monkeypatch.delenv("SMTP_USERNAME")
    monkeypatch.delenv("SMTP_PASSWORD")

    await send_sms()

    assert smtp_server.list_texts(PHONE) == ["code"]


async def test_untrusted_certificate_is_an_outage(smtp_server, monkeypatch):
    monkeypatch.delenv("SMTP_CA_FILE")

    with pytest.raises(SmtpOutageError):
        await send_sms()


async def test_server_without_starttls_is_an_outage(smtp_server):
    smtp_server.start_with_options()

    with pytest.raises(SmtpOutageError):
        await send_sms()


async def test_wrong_password_is_an_outage(smtp_server, monkeypatch):
    monkeypatch.setenv("SMTP_PASSWORD", "wrong")

    with pytest.raises(SmtpOutageError, match="SMTPAuthenticationError"):
        await send_sms()


async def test_rejection_omits_the_reply_text(smtp_server):
    smtp_server.recipient_reply_codes = [550]

    with pytest.raises(SmsRejectedError, match=r"^SMTP reply 550$"):
        await send_sms()
