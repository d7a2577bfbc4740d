import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, purpose: str, *values: str) -> bytes:
    """Return an HMAC of `values`, which a database dump alone cannot be searched for."""
    message = "\0".join([purpose, *values])
    return hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256")
