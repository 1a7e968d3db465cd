import { string } from 'yup';

/** Yup's own trim() throws a TypeError for an array or an object, which a damaged backup can hold. */
export const nameSchema = string().transform((value: unknown) => (typeof value === 'string' ? value.trim() : value));

/** Usernames and site names ignore case and surrounding spaces. */
export function toNameKey(name: string): string {
  return name.trim().toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return toNameKey(first) === toNameKey(second);
}
