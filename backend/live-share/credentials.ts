import { hash, randomBytes } from 'node:crypto';

const SESSION_ID_BYTE_COUNT = 16;
const TOKEN_BYTE_COUNT = 32;
const SESSION_ID_PATTERN = /^[0-9a-f]{32}$/;

/** Hexadecimal, because messaging apps drop a `-` or `_` at the end of a link. */
export function generateSessionId(): string {
  return randomBytes(SESSION_ID_BYTE_COUNT).toString('hex');
}

export function isSessionId(text: string): boolean {
  return SESSION_ID_PATTERN.test(text);
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so it needs no salt or slow hash. */
export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function parseBearerToken(authorizationHeader: string | undefined): string | null {
  return authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1] ?? null;
}
