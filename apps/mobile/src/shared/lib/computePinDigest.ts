import { buildPinPreimage } from '@qamariya/contracts/identity';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** The digest is as secret as the PIN. Never store or log it. */
export function computePinDigest(pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, buildPinPreimage(pin));
}
