import type { PasswordCredential } from '@/domain/user';
import type { Dependencies } from './dependencies';

const ROUND_COUNT = 10_000;
const ROUNDS_PER_YIELD = 1_000;
const SALT_BYTE_COUNT = 16;

function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns `sha256$<roundCount>$<hex digest>`, so that a later release can raise ROUND_COUNT. */
async function hashPassword(
  { crypto, clock }: Dependencies,
  password: string,
  salt: string,
  roundCount: number,
): Promise<string> {
  let bytes = new TextEncoder().encode(`${salt}:${password}`);
  for (let round = 0; round < roundCount; round += 1) {
    // The native digest is synchronous, so awaiting it alone would block rendering.
    if (round % ROUNDS_PER_YIELD === 0) await clock.yieldToEventLoop();
    bytes = await crypto.digestSha256(bytes);
  }
  return ['sha256', roundCount, toHex(bytes)].join('$');
}

export async function createCredential(dependencies: Dependencies, password: string): Promise<PasswordCredential> {
  const salt = toHex(dependencies.crypto.getRandomBytes(SALT_BYTE_COUNT));
  return { salt, passwordHash: await hashPassword(dependencies, password, salt, ROUND_COUNT) };
}

export async function verifyPassword(dependencies: Dependencies, userId: string, password: string): Promise<boolean> {
  const { passwordHash, salt } = await dependencies.repo.users.getCredential(userId);
  const roundCount = Number(passwordHash.split('$')[1]);
  return (await hashPassword(dependencies, password, salt, roundCount)) === passwordHash;
}
