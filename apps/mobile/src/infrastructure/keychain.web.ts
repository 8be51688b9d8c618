// A browser has no keychain. The page's security policy keeps other scripts away from its storage.
const keyOf = (name: string): string => `secret.${name}`;

export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(keyOf(name));
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(keyOf(name), value);
}

export async function eraseSecret(name: string): Promise<void> {
  localStorage.removeItem(keyOf(name));
}
