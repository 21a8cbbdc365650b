"""Encryption at rest of credentials and webhook secrets, with keys derived from SECRET_KEY."""

import base64
import hmac

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from pydantic import SecretStr

from danji.core.settings import get_settings


def encrypt_secret(secret: str) -> bytes:
    return create_cipher().encrypt(secret.encode())


def decrypt_secret(ciphertext: bytes | None) -> str | None:
    """Return None when there is no ciphertext, or when its key is no longer configured."""
    try:
        return create_cipher().decrypt(ciphertext).decode() if ciphertext else None
    except InvalidToken:
        return None


def create_cipher() -> MultiFernet:
    settings = get_settings()
    secret_keys = [settings.secret_key, *settings.previous_secret_keys]
    return MultiFernet([Fernet(derive_key(secret_key)) for secret_key in secret_keys])


def derive_key(secret_key: SecretStr) -> bytes:
    key = hmac.digest(secret_key.get_secret_value().encode(), b"channel credentials", "sha256")
    return base64.urlsafe_b64encode(key)
