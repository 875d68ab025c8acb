import { X509Certificate, type KeyObject } from "node:crypto";
import { AsnConvert } from "@peculiar/asn1-schema";
import { Certificate } from "@peculiar/asn1-x509";

// Apple issues certificates to every developer. Only these marks single out the App Store's own.
const RECEIPT_SIGNER_MARK = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_MARK = "1.2.840.113635.100.6.2.1";

/** The key of a chain that leads from the App Store to the trusted root. Throws for any other. */
export function signingKeyOf(chain: string[], rootFingerprint: string, at: number): KeyObject {
  const certificates = chain.map((der) => new X509Certificate(Buffer.from(der, "base64")));
  const [signer, intermediate, root] = certificates;
  const isTrusted =
    certificates.length === 3 &&
    root.fingerprint256 === rootFingerprint &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(signer, intermediate) &&
    hasMark(intermediate, INTERMEDIATE_MARK) &&
    hasMark(signer, RECEIPT_SIGNER_MARK) &&
    certificates.every((certificate) => isValidAt(certificate, at));
  if (!isTrusted) throw new Error("The certificates aren't the App Store's.");
  return signer.publicKey;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasMark({ raw }: X509Certificate, mark: string): boolean {
  const { extensions } = AsnConvert.parse(raw, Certificate).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === mark) ?? false;
}

function isValidAt({ validFrom, validTo }: X509Certificate, at: number): boolean {
  return Date.parse(validFrom) <= at && at <= Date.parse(validTo);
}
