import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const newUuid: () => string = randomUUID;

/** 32 random characters, the most that an order reference may have. */
export function newId(): string {
  return randomUUID().replaceAll('-', '');
}

/** Names an account's journal without storing the username. */
export async function accountId(exchange: string, username: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${exchange}\n${username.toLowerCase()}`);
  return digest.slice(0, 24);
}
