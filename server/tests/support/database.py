from rawan.runtime.transaction import open_transaction


async def select_rows(runtime, statement):
    async with open_transaction(runtime) as transaction:
        return (await transaction.session.exec(statement)).all()
