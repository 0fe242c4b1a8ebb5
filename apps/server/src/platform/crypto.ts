import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

import { v7 as createUuidV7 } from 'uuid';

const KEY_ID_LENGTH = 4;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export interface Secrets {
  /** Keys PIN hashes and HMACs. It is never stored in the database. */
  pepper: string;
  /** The first key encrypts. Every key decrypts, which allows rotation. */
  encryptionKeys: readonly [string, ...string[]];
}

export interface Keyring {
  pepper: Buffer;
  /** The id of the key that `encrypt` uses. */
  currentKeyId: Buffer;
  /** Returns the base64 HMAC-SHA256 of `message` under the pepper. */
  computeHmac(message: string): string;
  /** Returns key id ‖ nonce ‖ AES-256-GCM ciphertext ‖ tag. */
  encrypt(plaintext: Buffer | string): Buffer;
  decrypt(envelope: Buffer): Buffer;
}

function deriveKey(secret: string): { id: Buffer; key: Buffer } {
  const material = Buffer.from(
    hkdfSync('sha256', secret, '', 'qamariya-encryption', KEY_ID_LENGTH + 32)
  );
  return { id: material.subarray(0, KEY_ID_LENGTH), key: material.subarray(KEY_ID_LENGTH) };
}

export function createKeyring(secrets: Secrets): Keyring {
  const pepper = Buffer.from(secrets.pepper);
  const hmacKey = createSecretKey(pepper);
  const currentKey = deriveKey(secrets.encryptionKeys[0]);
  const keys = secrets.encryptionKeys.map(deriveKey);

  return {
    pepper,
    currentKeyId: currentKey.id,
    computeHmac: (message) => createHmac('sha256', hmacKey).update(message).digest('base64'),
    encrypt(plaintext) {
      const nonce = randomBytes(NONCE_LENGTH);
      const cipher = createCipheriv('aes-256-gcm', currentKey.key, nonce);
      return Buffer.concat([
        currentKey.id,
        nonce,
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    decrypt(envelope) {
      const keyId = envelope.subarray(0, KEY_ID_LENGTH);
      const matchingKey = keys.find(({ id }) => id.equals(keyId));
      if (!matchingKey) throw new Error(`No encryption key has the id ${keyId.toString('hex')}`);

      const ciphertextOffset = KEY_ID_LENGTH + NONCE_LENGTH;
      const nonce = envelope.subarray(KEY_ID_LENGTH, ciphertextOffset);
      const decipher = createDecipheriv('aes-256-gcm', matchingKey.key, nonce);
      decipher.setAuthTag(envelope.subarray(-TAG_LENGTH));
      return Buffer.concat([
        decipher.update(envelope.subarray(ciphertextOffset, -TAG_LENGTH)),
        decipher.final(),
      ]);
    },
  };
}

/** Creates a UUIDv7. Ids sort by creation time, so lists can be paged by id. */
export function createId(): string {
  return createUuidV7();
}

/** Generates a uniformly random code. `alphabet` defaults to decimal digits. */
export function generateCode(length: number, alphabet = '0123456789'): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function hashSha256(data: Buffer | string): string {
  return hash('sha256', data);
}

/** Compares two secrets in constant time. */
export function isSameSecret(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
