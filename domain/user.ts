import { ref, string } from 'yup';
import { nameSchema } from './names';

export const ROLES = ['attendant', 'admin'] as const;
type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', attendant: 'Attendant' };

export interface User {
  id: string;
  username: string;
  role: Role;
  active: boolean;
  createdAt: string;
  /** The sites assigned to an attendant. An admin works at every site. */
  siteIds: string[];
}

export interface PasswordCredential {
  passwordHash: string;
  salt: string;
}

export const usernameSchema = nameSchema
  .required('Enter a username')
  .matches(/^.{3,20}$/, { message: 'Use 3 to 20 characters', excludeEmptyString: true });

/** The fields of every form that sets a password. */
export const newPasswordFields = {
  password: string().default('').min(8, 'Use at least 8 characters'),
  passwordConfirmation: string()
    .default('')
    .oneOf([ref('password')], 'The passwords do not match'),
};

export function hasSiteAccess(user: User, siteId: string): boolean {
  return user.role === 'admin' || user.siteIds.includes(siteId);
}

export function isActiveAdmin(user: User): boolean {
  return user.active && user.role === 'admin';
}
