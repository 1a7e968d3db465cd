import { formatActiveCsv } from '@/domain/activeCsv';
import { toLocalDate } from '@/domain/days';
import { toFileNamePart } from '@/domain/format';
import type { User } from '@/domain/user';
import { getOpenSite, type SiteInput } from './access';
import type { Dependencies } from './dependencies';
import { openShareSheet, writeExportFile } from './exportFiles';

export async function shareActiveCsv(
  dependencies: Dependencies,
  currentUser: User,
  { siteId }: SiteInput,
): Promise<void> {
  const { repo, clock } = dependencies;
  const site = await getOpenSite(repo, currentUser, siteId);
  const fileName = `parked-${toFileNamePart(site.name)}-${toLocalDate(clock.getTime())}.csv`;
  const file = await writeExportFile(dependencies, fileName, async (writeText) =>
    writeText(formatActiveCsv(await repo.gate.listActiveSessions(siteId, null))),
  );
  await openShareSheet(dependencies, file.uri, 'csv');
}
