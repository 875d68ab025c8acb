import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { z } from "zod";
import { signingKeyOf } from "./appleChain";
import { notGenuine, type Verifier } from "./verifier";

// The part of Apple's JWSTransactionDecodedPayload that matters here.
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  originalTransactionId: z.string(),
  appAccountToken: z.guid().optional(),
  environment: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});

interface AppleSettings {
  bundleId: string;
  /** The SHA-256 fingerprint of the one root certificate to trust. */
  rootFingerprint: string;
}

export function createAppleVerifier({ bundleId, rootFingerprint }: AppleSettings): Verifier {
  return async (proof) => {
    const transaction = await readSigned(proof, rootFingerprint);
    if (transaction.bundleId !== bundleId) throw notGenuine();
    const buyerId = transaction.appAccountToken?.toLowerCase() ?? null;
    return {
      // Apple keeps the original id when the same Apple Account subscribes again for someone else.
      id: `${transaction.originalTransactionId} ${buyerId}`,
      productId: transaction.productId,
      buyerId,
      endsAt: Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity),
      statedAt: transaction.signedDate,
      isTest: transaction.environment !== "Production",
    };
  };
}

async function readSigned(
  proof: string,
  rootFingerprint: string,
): Promise<z.infer<typeof transactionSchema>> {
  try {
    const transaction = transactionSchema.parse(decodeJwt(proof));
    const { x5c = [] } = decodeProtectedHeader(proof);
    // A yearly plan's transaction can outlive the certificate that signed it.
    const key = signingKeyOf(x5c, rootFingerprint, transaction.signedDate);
    await compactVerify(proof, key, { algorithms: ["ES256"] });
    return transaction;
  } catch (cause) {
    throw notGenuine(cause);
  }
}
