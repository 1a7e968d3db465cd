import type { Dependencies } from './dependencies';

/**
 * Removes what a reset or restore leaves in cached files and in the write-ahead log.
 * The change has been committed by then, so a failure here is logged and must not be reported as its failure.
 */
export async function eraseDeletedData(
  { repo, fileSystem }: Dependencies,
  { shouldVacuum }: { shouldVacuum: boolean },
): Promise<void> {
  const results = await Promise.allSettled([
    fileSystem.clearCachedFiles(),
    shouldVacuum && repo.bulk.vacuumDatabase(),
    repo.bulk.truncateLog(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') console.warn('Cannot erase deleted data', result.reason);
  }
}
