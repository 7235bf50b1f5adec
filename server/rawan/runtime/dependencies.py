"""FastAPI dependencies. They are coroutines because FastAPI runs plain functions in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request

from rawan.core.error_handlers import get_request_locale
from rawan.core.pagination import PageQuery
from rawan.core.translations import Locale
from rawan.runtime.context import Runtime
from rawan.runtime.transaction import Transaction, open_transaction


async def provide_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def provide_transaction(request: Request) -> AsyncIterator[Transaction]:
    is_read_only = request.method == "GET"
    async with open_transaction(request.app.state.runtime, autocommit=is_read_only) as transaction:
        yield transaction


async def provide_locale(request: Request) -> Locale:
    return get_request_locale(request)


RuntimeDep = Annotated[Runtime, Depends(provide_runtime)]
# scope="function" commits before the response is sent, so a failed commit is not acknowledged.
TransactionDep = Annotated[Transaction, Depends(provide_transaction, scope="function")]
LocaleDep = Annotated[Locale, Depends(provide_locale)]
PageQueryDep = Annotated[PageQuery, Query()]
