import type { HtmlDocument } from '@/device/types';
import { buildReceiptDocument } from '@/documents/receipt';
import { buildTicketDocument } from '@/documents/ticket';
import { runWithErrorCode } from '@/domain/errors';
import { toPlateKey } from '@/domain/plate';
import { assertStatus, type ParkingSession, type SessionDetail } from '@/domain/session';
import type { User } from '@/domain/user';
import { getAccessibleSession, type SessionInput } from './access';
import type { Dependencies } from './dependencies';
import { exportRenderedFile, type RenderedFile, shareRenderedFile } from './exportFiles';
import { getSessionDetail } from './sessions';

type DocumentKind = 'ticket' | 'receipt';

interface DocumentInput extends SessionInput {
  kind: DocumentKind;
}

interface TicketImageInput extends SessionInput {
  capturePng(): Promise<string>;
}

function formatBaseName(kind: DocumentKind, session: ParkingSession): string {
  return `${kind}-${toPlateKey(session.plate)}-${session.ticketCode}`;
}

async function buildDocument({ repo }: Dependencies, kind: DocumentKind, detail: SessionDetail): Promise<HtmlDocument> {
  if (kind === 'ticket') return buildTicketDocument(detail);
  const { session } = detail;
  assertStatus(session, 'completed');
  const { currency } = await repo.settings.getSettings();
  return buildReceiptDocument({ ...detail, session }, currency);
}

async function prepareSessionPdf(
  dependencies: Dependencies,
  currentUser: User,
  input: DocumentInput,
): Promise<RenderedFile> {
  const detail = await getSessionDetail(dependencies, currentUser, input);
  const document = await buildDocument(dependencies, input.kind, detail);
  return {
    baseName: formatBaseName(input.kind, detail.session),
    fileType: 'pdf',
    renderFile: () => dependencies.printer.renderPdf(document),
  };
}

export async function shareTicketImage(
  dependencies: Dependencies,
  currentUser: User,
  { sessionId, capturePng }: TicketImageInput,
): Promise<void> {
  const session = await getAccessibleSession(dependencies.repo, currentUser, sessionId);
  await shareRenderedFile(dependencies, {
    baseName: formatBaseName('ticket', session),
    fileType: 'png',
    renderFile: capturePng,
  });
}

export async function shareSessionPdf(
  dependencies: Dependencies,
  currentUser: User,
  input: DocumentInput,
): Promise<void> {
  await shareRenderedFile(dependencies, await prepareSessionPdf(dependencies, currentUser, input));
}

export async function printSessionPdf(
  dependencies: Dependencies,
  currentUser: User,
  input: DocumentInput,
): Promise<void> {
  const uri = await exportRenderedFile(dependencies, await prepareSessionPdf(dependencies, currentUser, input));
  await runWithErrorCode('printFailed', () => dependencies.printer.printPdf(uri));
}
