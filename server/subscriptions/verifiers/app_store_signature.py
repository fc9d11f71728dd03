"""Verifies the App Store's JSON Web Signatures offline."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from django.conf import settings

from subscriptions.errors import InvalidReceiptError

# Apple's root also certifies keys that developers hold. These extensions identify the App Store's own chain.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

SIGNATURE_ALGORITHM = "ES256"
CHAIN_LENGTH = 3


def decode_signed_payload(token: str) -> dict[str, Any]:
    """Return the payload of `token`, or raise InvalidReceiptError unless the App Store signed it."""
    leaf, intermediate = _read_certificates(token)
    # The root in the token is ignored, because its sender chooses it.
    root = x509.load_der_x509_certificate(settings.APP_STORE_ROOT_CERTIFICATE_PATH.read_bytes())
    _verify_certificate("intermediate", intermediate, issuer=root, required_oid=INTERMEDIATE_AUTHORITY_OID)
    _verify_certificate("leaf", leaf, issuer=intermediate, required_oid=RECEIPT_SIGNING_OID)

    payload = _verify_signature(token, leaf)

    # A yearly plan can outlast the certificate that signed it, so validity is checked at the time of signing.
    signed_at = read_timestamp(payload, "signedDate")
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError("signedDate is outside the validity period of the certificate chain.")
    return payload


def read_timestamp(payload: dict[str, Any], field_name: str) -> datetime:
    try:
        return datetime.fromtimestamp(payload[field_name] / 1000, UTC)
    except (KeyError, TypeError, ValueError, OverflowError) as error:
        raise InvalidReceiptError(f"{field_name} must be a time in epoch milliseconds.") from error


def _read_certificates(token: str) -> tuple[x509.Certificate, x509.Certificate]:
    """Return the leaf and intermediate certificates of the header, unverified."""
    try:
        header = jwt.get_unverified_header(token)
    except (jwt.InvalidTokenError, RecursionError) as error:
        raise InvalidReceiptError("The receipt is not a JSON Web Signature.") from error

    if header.get("alg") != SIGNATURE_ALGORITHM:
        raise InvalidReceiptError(f"alg must be {SIGNATURE_ALGORITHM}.")
    chain = header.get("x5c")
    if not isinstance(chain, list) or len(chain) != CHAIN_LENGTH:
        raise InvalidReceiptError(f"x5c must hold {CHAIN_LENGTH} certificates.")

    try:
        leaf, intermediate = (x509.load_der_x509_certificate(base64.b64decode(entry)) for entry in chain[:2])
    except (TypeError, ValueError, x509.InvalidVersion) as error:
        raise InvalidReceiptError("x5c holds a malformed certificate.") from error
    return leaf, intermediate


def _verify_certificate(
    name: str, certificate: x509.Certificate, *, issuer: x509.Certificate, required_oid: x509.ObjectIdentifier
) -> None:
    try:
        certificate.verify_directly_issued_by(issuer)
    except (InvalidSignature, UnsupportedAlgorithm, TypeError, ValueError) as error:
        raise InvalidReceiptError(f"The {name} certificate has no trusted issuer.") from error
    if all(extension.oid != required_oid for extension in certificate.extensions):
        raise InvalidReceiptError(f"The {name} certificate lacks the extension {required_oid.dotted_string}.")


def _verify_signature(token: str, leaf: x509.Certificate) -> dict[str, Any]:
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("The leaf certificate must hold an elliptic curve key.")
    try:
        return jwt.decode(token, jwt.Key.load(public_key, SIGNATURE_ALGORITHM), algorithms=[SIGNATURE_ALGORITHM])
    except jwt.PyJWTError as error:
        raise InvalidReceiptError("The signature does not match the payload.") from error
