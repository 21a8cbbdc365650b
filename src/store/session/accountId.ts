import { z } from 'zod';

// Hermes provides atob, but React Native's types do not declare it.
declare const atob: (base64: string) => string;

const claimsSchema = z.object({ sub: z.string() });

/** Returns the subject of a session token, or null when `token` is not a JWT. */
export function getAccountId(token: string | null): string | null {
  const payload = (token?.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/');
  try {
    const paddedPayload = payload.padEnd(Math.ceil(payload.length / 4) * 4, '=');
    return claimsSchema.parse(JSON.parse(atob(paddedPayload))).sub;
  } catch {
    return null;
  }
}
