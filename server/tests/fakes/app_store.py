"""Signs transactions as the App Store does, with a generated certificate chain."""

import base64
from dataclasses import dataclass
from datetime import datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tests.helpers import add_to_now

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ORIGINAL_TRANSACTION_ID = "2000000000000001"
ASN1_NULL = b"\x05\x00"


@dataclass
class CertifiedKey:
    name: x509.Name
    private_key: ec.EllipticCurvePrivateKey
    der: bytes


def issue_certificate(common_name, issuer=None, oid=None, curve=ec.SECP384R1, not_valid_after=None):
    """Without `issuer`, the certificate is self-signed."""
    private_key = ec.generate_private_key(curve())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    builder = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(issuer.name if issuer else name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(add_to_now(days=-365))
        .not_valid_after(not_valid_after or add_to_now(days=365))
    )
    if oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), ASN1_NULL), False)
    certificate = builder.sign(issuer.private_key if issuer else private_key, hashes.SHA384())
    return CertifiedKey(name, private_key, certificate.public_bytes(Encoding.DER))


class FakeAppStore:
    def __init__(self):
        self.root = issue_certificate("Root")
        self.issue_intermediate()

    def issue_intermediate(self, oid=INTERMEDIATE_OID, **options):
        self.intermediate = issue_certificate("Intermediate", self.root, oid, **options)
        self.issue_leaf()

    def issue_leaf(self, oid=LEAF_OID, **options):
        self.leaf = issue_certificate("Leaf", self.intermediate, oid, ec.SECP256R1, **options)

    def encode_chain(self):
        return [base64.b64encode(entry.der).decode() for entry in (self.leaf, self.intermediate, self.root)]

    def sign_transaction(self, headers=None, **fields):
        default_fields = {
            "bundleId": "com.tarnapp",
            "environment": "Production",
            "productId": "tarn_monthly",
            "purchaseDate": add_to_now(days=-1),
            "expiresDate": add_to_now(days=29),
        }
        return self._sign_payload(default_fields | fields, headers)

    def sign_renewal_info(self, **fields):
        return self._sign_payload({"environment": "Production", "productId": "tarn_monthly"} | fields)

    def _sign_payload(self, fields, headers=None):
        """Datetimes become epoch milliseconds, and a field that is None is omitted."""
        fields = {"originalTransactionId": ORIGINAL_TRANSACTION_ID, "signedDate": add_to_now()} | fields
        payload = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in fields.items()
            if value is not None
        }
        signing_key = jwt.Key.load(self.leaf.private_key, "ES256")
        return jwt.encode(payload, signing_key, "ES256", headers or {"x5c": self.encode_chain()})
