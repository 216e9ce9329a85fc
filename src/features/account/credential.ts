import { getRandomBytes } from 'expo-crypto';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CREDENTIAL_LENGTH = 26;
const GROUP_OFFSETS = [0, 4, 8, 12, 16, 21];

/** 26 random Crockford base32 characters. 256 is a multiple of 32, so each is uniform. */
export function generateCredential(): string {
  return Array.from(getRandomBytes(CREDENTIAL_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join('');
}

/** The groups in which users see `credential`. */
export function splitCredential(credential: string): string[] {
  return GROUP_OFFSETS.map((offset, index) => credential.slice(offset, GROUP_OFFSETS[index + 1]));
}

/** Folds case, removes separators, and reads O as 0, and I and L as 1, as Crockford base32 does. */
export function normalizeCredential(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** A react-hook-form validator: `true`, or the message to show beside the field. */
export function validateCredential(text: string): true | string {
  const credential = normalizeCredential(text);
  if (credential.length !== CREDENTIAL_LENGTH) {
    return `A key has ${CREDENTIAL_LENGTH} letters and numbers. This has ${credential.length}.`;
  }
  return !credential.includes('U') || 'A key never has a U. It may be a V.';
}
