"""Sample conversations of the customer login, as a buyer and as a seller."""

from dataclasses import dataclass, replace
from datetime import timedelta
from itertools import cycle
from uuid import uuid4

from dev.logins import CUSTOMER
from rawan.accounts.models import User
from rawan.chat.history import mark_thread_read
from rawan.chat.lookup import find_or_create_thread
from rawan.chat.models import SubjectType
from rawan.chat.schemas import MessageCreate, SubjectReference
from rawan.chat.sending import send_message
from rawan.listings.models import Listing
from rawan.realtime.events import EventBuffer
from rawan.runtime.transaction import Transaction

MESSAGE_INTERVAL = timedelta(minutes=2)


@dataclass(frozen=True)
class Conversation:
    """The buyer sends the first of `texts`, and the two members alternate."""

    listing_title: str
    buyer_name: str
    age: timedelta
    texts: list[str]


CONVERSATIONS = [
    Conversation(
        "150cc bike, one owner",
        CUSTOMER.name,
        timedelta(minutes=20),
        [
            "Salaam, is this still available?",
            "هو، لا شته. ماښام یې کتلی شئ.",
            "Can I come at seven?",
            "Seven is fine. I am near Saddar Bazaar.",
        ],
    ),
    Conversation(
        "Samsung Galaxy M32",
        "Waqas Ahmad",
        timedelta(hours=2),
        [
            "السلام علیکم، آخری قیمت کیا ہے؟",
            "وعلیکم السلام۔ 26,000 میں مل جائے گا۔",
            "ٹھیک ہے۔ کل کہاں مل سکتے ہیں؟",
        ],
    ),
    Conversation(
        "Dining table for six",
        CUSTOMER.name,
        timedelta(hours=25),
        ["Are the chairs included?", "Yes, all six.", "Thank you. I will ask at home."],
    ),
]


async def seed_conversations(
    transaction: Transaction, users_by_name: dict[str, User], listings_by_title: dict[str, Listing]
) -> None:
    for conversation in CONVERSATIONS:
        listing = listings_by_title[conversation.listing_title]
        buyer = users_by_name[conversation.buyer_name]
        await _seed_conversation(transaction, conversation, listing, buyer)


async def _seed_conversation(
    transaction: Transaction, conversation: Conversation, listing: Listing, buyer: User
) -> None:
    seller = await transaction.session.get_one(User, listing.seller_id)
    subject = SubjectReference(type=SubjectType.LISTING, id=listing.id)
    thread_id = await find_or_create_thread(transaction, buyer, subject)
    sent_at = transaction.now - conversation.age
    for sender, text in zip(cycle([buyer, seller]), conversation.texts):
        sent_at += MESSAGE_INTERVAL
        # A separate buffer is never flushed, so seeding emits no socket events.
        past_transaction = replace(transaction, now=sent_at, events=EventBuffer())
        values = MessageCreate(client_id=uuid4(), thread_id=thread_id, text=text)
        event = await send_message(past_transaction, sender, values)
        await mark_thread_read(past_transaction, sender, thread_id, event.message.sequence)
