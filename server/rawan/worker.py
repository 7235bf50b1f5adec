"""The production workers and beat: `celery --app rawan.worker worker|beat`."""

from celery.signals import setup_logging

from rawan.celery_app import create_celery_app
from rawan.core.logging import configure_logging
from rawan.core.settings import Settings, SmtpSettings, check_environment
from rawan.operations.push import LoggingPushGateway
from rawan.operations.sms_store import SmsStore
from rawan.operations.sms_tasks import register_sms_tasks
from rawan.operations.smtp import SmtpSmsGateway
from rawan.runtime.gateways import Gateways

check_environment(Settings, SmtpSettings)
settings = Settings()
sms_gateway = SmtpSmsGateway(SmtpSettings())

app = create_celery_app(settings, Gateways(sms_gateway, LoggingPushGateway()))
register_sms_tasks(app, SmsStore(settings), sms_gateway)


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    """Celery installs its own log format unless this signal has a receiver."""
    configure_logging(settings.log_level)
