/** Usernames and site names ignore case and surrounding spaces. */
export function toNameKey(name: string): string {
  return name.trim().toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return toNameKey(first) === toNameKey(second);
}
