import type { Tables } from '@/database/repo';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { ParkingSession } from '@/domain/session';
import type { Site } from '@/domain/site';
import { hasSiteAccess, type User } from '@/domain/user';

export interface SiteInput {
  siteId: string;
}

export interface SessionInput {
  sessionId: string;
}

const STATUS_ERROR_CODES: Record<ParkingSession['status'], ErrorCode> = {
  active: 'sessionActive',
  completed: 'sessionCompleted',
  voided: 'sessionVoided',
};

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

export function assertStatus<Status extends ParkingSession['status']>(
  session: ParkingSession,
  expectedStatus: Status,
): asserts session is Extract<ParkingSession, { status: Status }> {
  if (session.status !== expectedStatus) {
    throw new AppError(
      STATUS_ERROR_CODES[session.status],
      `Session ${session.id} has status "${session.status}", expected "${expectedStatus}"`,
    );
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
