"""The dev worker and beat: the production tasks with in-memory gateways."""

from dev.gateways import FakePushGateway, InMemorySmsGateway
from dev.settings import DevSettings
from rawan.celery_app import create_celery_app
from rawan.runtime.gateways import Gateways

celery_app = create_celery_app(DevSettings(), Gateways(InMemorySmsGateway(), FakePushGateway()))
