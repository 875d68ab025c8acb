import { generateKeyPairSync, sign, X509Certificate } from "node:crypto";
import { AsnConvert, OctetString } from "@peculiar/asn1-schema";
import * as x509 from "@peculiar/asn1-x509";
import { SignJWT } from "jose";
import { DAY_MS } from "@/core/time";

const COMMON_NAME = "2.5.4.3";
const ECDSA_SHA256 = new x509.AlgorithmIdentifier({ algorithm: "1.2.840.10045.4.3.2" });
const ASN1_NULL = new Uint8Array([5, 0]);

/** A make-believe App Store, with certificates shaped like Apple's unless told otherwise. */
export function appStore({ intermediate: middle = {}, signer: leaf = {} } = {}) {
  const root = certificate({ name: "Root", isCa: true });
  const intermediate = certificate({
    name: "Intermediate",
    issuer: root,
    isCa: true,
    marks: ["1.2.840.113635.100.6.2.1"],
    ...middle,
  });
  const signer = certificate({
    name: "Signer",
    issuer: intermediate,
    marks: ["1.2.840.113635.100.6.11.1"],
    ...leaf,
  });
  const chain = [signer, intermediate, root].map(({ der }) => der.toString("base64"));
  return {
    chain,
    rootFingerprint: new X509Certificate(root.der).fingerprint256,
    sign: (transaction, x5c = chain) =>
      new SignJWT(transaction).setProtectedHeader({ alg: "ES256", x5c }).sign(signer.privateKey),
  };
}

function certificate({ name, issuer, isCa = false, marks = [], validUntil = Date.now() + DAY_MS }) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const spki = publicKey.export({ type: "spki", format: "der" });
  const constraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isCa }));
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: new Uint8Array([1]).buffer,
    signature: ECDSA_SHA256,
    issuer: nameOf(issuer?.name ?? name),
    subject: nameOf(name),
    validity: new x509.Validity({ notBefore: new Date(0), notAfter: new Date(validUntil) }),
    subjectPublicKeyInfo: AsnConvert.parse(spki, x509.SubjectPublicKeyInfo),
    extensions: new x509.Extensions([
      extension(x509.id_ce_basicConstraints, constraints),
      ...marks.map((mark) => extension(mark, ASN1_NULL)),
    ]),
  });
  const signature = sign("sha256", derOf(tbsCertificate), issuer?.privateKey ?? privateKey);
  const signatureValue = new Uint8Array(signature).buffer;
  const signed = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_SHA256,
    signatureValue,
  });
  return { name, privateKey, der: derOf(signed) };
}

function nameOf(utf8String) {
  const value = new x509.AttributeValue({ utf8String });
  const attribute = new x509.AttributeTypeAndValue({ type: COMMON_NAME, value });
  return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
}

const extension = (extnID, bytes) =>
  new x509.Extension({ extnID, extnValue: new OctetString(bytes) });
const derOf = (value) => Buffer.from(AsnConvert.serialize(value));
