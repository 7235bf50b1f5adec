from rawan.runtime.transaction import Transaction


async def seed_login_drivers(transaction: Transaction) -> None: ...


async def seed_sample_drivers(transaction: Transaction) -> None: ...
