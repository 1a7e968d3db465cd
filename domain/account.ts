import { type InferType, object, string } from 'yup';
import { type Site, SITE_TYPES, siteNameSchema } from './site';
import { newPasswordFields, type User, usernameSchema } from './user';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  currentSiteId: string | null;
  theme: ThemePreference;
  currency: string;
  lastBackupAt: string | null;
}

/** The state that navigation and every screen depend on. */
export interface Account {
  hasUsers: boolean;
  currentUser: User | null;
  /** The sites that currentUser may access, archived ones included. */
  sites: Site[];
  /** Null when signed out, or when every site of currentUser is archived. */
  currentSite: Site | null;
  settings: Settings;
}

export const setupSchema = object({
  siteName: siteNameSchema,
  siteType: string().oneOf(SITE_TYPES).required(),
  username: usernameSchema,
  ...newPasswordFields,
});
export type SetupInput = InferType<typeof setupSchema>;

export const signInSchema = object({
  username: string().trim().required('Enter your username'),
  password: string().required('Enter your password'),
});
export type SignInInput = InferType<typeof signInSchema>;
