"""Encryption at rest of national identity card numbers."""

import base64

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from rawan.core.settings import Settings

FERNET_KEY_BYTES = 32


def encrypt_cnic(settings: Settings, cnic: str) -> bytes:
    return _build_cipher(settings).encrypt(cnic.encode())


def decrypt_cnic(settings: Settings, encrypted_cnic: bytes) -> str:
    return _build_cipher(settings).decrypt(encrypted_cnic).decode()


def _build_cipher(settings: Settings) -> Fernet:
    key_derivation = HKDF(SHA256(), FERNET_KEY_BYTES, salt=None, info=b"rawan.cnic")
    key = key_derivation.derive(settings.cnic_secret.get_secret_value().encode())
    return Fernet(base64.urlsafe_b64encode(key))
