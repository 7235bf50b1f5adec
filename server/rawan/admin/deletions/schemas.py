from rawan.account_deletion.schemas import DeletionRequestPublic
from rawan.admin.schemas import ContactPublic


class AdminDeletionRequestPublic(DeletionRequestPublic, ContactPublic):
    pass
