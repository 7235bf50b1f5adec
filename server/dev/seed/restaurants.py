from pathlib import Path

from rawan.runtime.transaction import Transaction


async def seed_login_restaurant(transaction: Transaction, photo_directory: Path | None) -> None: ...


async def seed_sample_restaurants(
    transaction: Transaction, photo_directory: Path | None
) -> None: ...
