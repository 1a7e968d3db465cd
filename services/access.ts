import type { Tables } from '@/database/repo';
import { AppError } from '@/domain/errors';
import type { ParkingSession } from '@/domain/session';
import type { Site } from '@/domain/site';
import { hasSiteAccess, type User } from '@/domain/user';

export interface SiteInput {
  siteId: string;
}

export interface SessionInput {
  sessionId: string;
}

export function assertAdmin(user: User): void {
  if (user.role !== 'admin') {
    throw new AppError('accessDenied', `User ${user.id} has role "${user.role}", expected "admin"`);
  }
}

export function assertSiteAccess(user: User, siteId: string): void {
  if (!hasSiteAccess(user, siteId)) {
    throw new AppError('accessDenied', `User ${user.id} is not assigned to site ${siteId}`);
  }
}

export async function getOpenSite(tables: Tables, user: User, siteId: string): Promise<Site> {
  assertSiteAccess(user, siteId);
  const site = await tables.sites.getById(siteId);
  if (site.isArchived) throw new AppError('siteArchived', `Site ${siteId} is archived`);
  return site;
}

/** A session at a site that `user` may not access is reported as missing. */
export async function getAccessibleSession(tables: Tables, user: User, sessionId: string): Promise<ParkingSession> {
  const session = await tables.sessions.findById(sessionId);
  if (!session || !hasSiteAccess(user, session.siteId)) {
    throw new AppError('sessionNotFound', `No session with id ${sessionId} is accessible to user ${user.id}`);
  }
  return session;
}
