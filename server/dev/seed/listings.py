from pathlib import Path

from rawan.runtime.transaction import Transaction


async def seed_sample_listings(transaction: Transaction, photo_directory: Path | None) -> None: ...
