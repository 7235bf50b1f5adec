from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from rawan.chat.models import SubjectType
from rawan.core.fields import LongText
from rawan.core.schemas import Schema
from rawan.listings.models import ListingStatus, ListingType

MessageSequence = Annotated[int, Field(ge=0, lt=2**31)]


class SubjectReference(Schema):
    type: SubjectType
    id: UUID


class MessageCreate(Schema):
    """Needs `threadId` or `subject`, and `text` or `photoId`. `threadId` takes precedence."""

    client_id: UUID
    thread_id: UUID | None = None
    subject: SubjectReference | None = None
    text: LongText | None = None
    photo_id: UUID | None = None

    @model_validator(mode="after")
    def check_required_fields(self) -> Self:
        self.get_destination()
        if not self.text and self.photo_id is None:
            raise PydanticCustomError("message_empty", "text and photo_id are both empty")
        return self

    def get_destination(self) -> UUID | SubjectReference:
        destination = self.thread_id or self.subject
        if destination is None:
            raise PydanticCustomError("missing", "thread_id and subject are both null")
        return destination


class ThreadReadUpdate(Schema):
    sequence: MessageSequence = Field(description="The newest message that the user has seen")


class MessagePublic(Schema):
    id: UUID
    client_id: UUID
    thread_id: UUID
    sequence: int = Field(description="Counts from 1 within the thread")
    sender_id: UUID
    text: str | None
    image_url: str | None = Field(description="Needs the Authorization header")
    thumbnail_url: str | None = Field(description="Needs the Authorization header")
    sent_at: datetime


class CounterpartPublic(Schema):
    id: UUID
    name: str = Field(description="Empty if the account is deleted")
    photo_url: str | None


class SubjectPublic(SubjectReference):
    title: str = Field(description="A listing's title, a ride's drop-off or an order's restaurant")
    price: int | None = Field(description="A listing's price, a ride's fare or an order's total")
    thumbnail_url: str | None
    listing_type: ListingType | None
    listing_status: ListingStatus | None


class ThreadHeaderPublic(Schema):
    id: UUID | None = Field(description="null until the first message creates the thread")
    subject: SubjectPublic
    counterpart: CounterpartPublic
    is_customer: bool = Field(description="The caller is the buyer or the job's customer")
    is_read_only: bool
    is_blocked: bool = Field(description="Either member has blocked the other")
    is_blocked_by_me: bool
    unread_count: int


class ThreadPublic(ThreadHeaderPublic):
    id: UUID
    last_message: str | None = Field(description="The start of the text; null for a lone photo")
    last_sender_id: UUID | None
    last_sequence: int
    last_at: datetime


class MessageEvent(Schema):
    """The response to a sent message, and the payload of `message:new`."""

    message: MessagePublic
    thread: ThreadPublic
    is_repeat: bool = Field(default=False, description="An earlier event may have carried it")
