import { string } from 'yup';

/** A damaged backup can hold any type here. Yup's own trim() casts a number to text, and throws for an object. */
export const nameSchema = string().transform((_value: unknown, input: unknown) =>
  typeof input === 'string' ? input.trim() : input,
);

/** Usernames and site names ignore case and surrounding spaces. */
export function toNameKey(name: string): string {
  return name.trim().toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return toNameKey(first) === toNameKey(second);
}
