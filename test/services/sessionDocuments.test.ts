import { basename } from 'node:path';
import { printSessionPdf } from '@/services/sessionDocuments';
import { createInstallation } from '../support/installation';

it('names a printed ticket by its plate and ticketCode', async () => {
  const { dependencies, attendant, insertActiveSession } = await createInstallation();
  const session = await insertActiveSession({ plate: 'B 1234 XY' });

  await printSessionPdf(dependencies, attendant, { sessionId: session.id, kind: 'ticket' });

  expect(basename(dependencies.printedPaths[0])).toBe(`ticket-B1234XY-${session.ticketCode}.pdf`);
});
