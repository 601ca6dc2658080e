import { createHash, randomBytes } from 'node:crypto';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 of `secret` in base64url, which is also the PKCE S256 transformation. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
