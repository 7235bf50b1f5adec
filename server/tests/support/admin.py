from uuid import uuid4

from tests.support.responses import get_items, get_json

DELETION_PATH = "/users/me/deletion-request"


async def request_deletion(user):
    return get_json(await user.put(DELETION_PATH))["request"]


async def post_completion(admin, user):
    return await admin.post(f"/admin/deletion-requests/{user.id}/complete")


async def delete_account(admin, user):
    await request_deletion(user)
    (await post_completion(admin, user)).raise_for_status()


async def post_suspension(admin, user, reason="Threatened a customer"):
    return await admin.post(f"/admin/users/{user.id}/suspend", json={"reason": reason})


async def suspend_user(admin, user):
    return get_json(await post_suspension(admin, user))


async def post_report(reporter, target_type, target_id, **overrides):
    target = {"type": target_type, "id": str(target_id)}
    body = {"clientId": str(uuid4()), "target": target, "reason": "scam", **overrides}
    return await reporter.post("/reports", json=body)


async def create_report(reporter, target_type, target_id, note=""):
    return get_json(await post_report(reporter, target_type, target_id, note=note))


async def get_overview(admin):
    return get_json(await admin.get("/admin/overview"))


async def list_audit_details(admin, action):
    entries = get_items(await admin.get("/admin/audit-log"))
    return [entry["detail"] for entry in entries if entry["action"] == action]
