import { parseQrPayload } from '@/domain/qrPayload';
import type { ActiveSession, CompletedSession, VoidedSession } from '@/domain/session';
import { hasSiteAccess, type User } from '@/domain/user';
import { assertSiteAccess, type SiteInput } from './access';
import type { Dependencies } from './dependencies';

const LATEST_EXIT_COUNT = 3;

interface ScanInput extends SiteInput {
  text: string;
}

/** `session` is null when it belongs to a site that the user may not access. */
export type ScanResult =
  | { kind: 'foreignFormat' }
  | { kind: 'notFound' }
  | { kind: 'active'; session: ActiveSession }
  | { kind: 'otherSite'; siteName: string; session: ActiveSession | null }
  | { kind: 'completed'; exitAt: string; session: CompletedSession | null }
  | { kind: 'voided'; session: VoidedSession | null };

export async function resolveScan(
  { repo }: Dependencies,
  currentUser: User,
  { siteId, text }: ScanInput,
): Promise<ScanResult> {
  assertSiteAccess(currentUser, siteId);
  const payload = parseQrPayload(text);
  if (!payload) return { kind: 'foreignFormat' };

  // Match on ticketCode alone: a session imported from another phone has a new id.
  const session = await repo.sessions.findByTicketCode(payload.ticketCode);
  if (!session) return { kind: 'notFound' };

  const isAccessible = hasSiteAccess(currentUser, session.siteId);
  if (session.status === 'completed') {
    return { kind: 'completed', exitAt: session.exitAt, session: isAccessible ? session : null };
  }
  if (session.status === 'voided') return { kind: 'voided', session: isAccessible ? session : null };
  if (session.siteId === siteId) return { kind: 'active', session };

  const site = await repo.sites.getById(session.siteId);
  return { kind: 'otherSite', siteName: site.name, session: isAccessible ? session : null };
}

export async function listLatestExits(
  { repo }: Dependencies,
  currentUser: User,
  { siteId }: SiteInput,
): Promise<CompletedSession[]> {
  assertSiteAccess(currentUser, siteId);
  return repo.gate.listLatestExits(siteId, LATEST_EXIT_COUNT);
}
