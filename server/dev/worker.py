"""The dev worker and beat: the production tasks with in-memory gateways."""

from dev.gateways import FakePushGateway, InMemorySmsGateway
from dev.settings import DevSettings
from rawan.celery_app import create_celery_app
from rawan.runtime.gateways import Gateways

celery_app = create_celery_app(DevSettings(), Gateways(InMemorySmsGateway(), FakePushGateway()))
# This scheduler keeps no state file, so a restart leaves nothing behind.
celery_app.conf.beat_scheduler = "celery.beat:Scheduler"
