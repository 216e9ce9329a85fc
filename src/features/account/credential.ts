import { getRandomBytes } from 'expo-crypto';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CREDENTIAL_LENGTH = 26;

/** 26 random Crockford base32 characters. 256 is a multiple of 32, so each is uniform. */
export function generateCredential(): string {
  return Array.from(getRandomBytes(CREDENTIAL_LENGTH), (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join('');
}
