from http import HTTPStatus

from fastapi import APIRouter, Request

from rawan.accounts import codes, service, sessions
from rawan.accounts.code_limits import RESEND_COOLDOWN_SECONDS
from rawan.accounts.dependencies import CurrentIdentity
from rawan.accounts.schemas import CodeRequest, CodeRequestResult, CodeVerification, SignInResult
from rawan.runtime.dependencies import LocaleDep, TransactionDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def request_code(
    body: CodeRequest, request: Request, transaction: TransactionDep, locale: LocaleDep
) -> CodeRequestResult:
    ip_address = request.client.host if request.client else ""
    await codes.send_code(transaction, body.phone, ip_address, locale)
    return CodeRequestResult(phone=body.phone, resend_after_seconds=RESEND_COOLDOWN_SECONDS)


@router.post("/verify")
async def verify_code(
    body: CodeVerification, transaction: TransactionDep, locale: LocaleDep
) -> SignInResult:
    return await service.sign_in_with_code(transaction, body.phone, body.code, locale)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
async def revoke_session(transaction: TransactionDep, identity: CurrentIdentity) -> None:
    await sessions.revoke_session(transaction, identity.auth_session_id)
