import { listLatestExits } from '@/services/exit';
import { createInstallation } from '../support/installation';

async function listExitPlates({ dependencies, attendant, site }) {
  return (await listLatestExits(dependencies, attendant, { siteId: site.id })).map(({ plate }) => plate);
}

it('lists the three latest exits, newest first', async () => {
  const installation = await createInstallation();
  for (const plate of ['B 1 A', 'B 2 A', 'B 3 A', 'B 4 A']) {
    installation.dependencies.clock.advanceMinutes(1);
    await installation.insertCompletedSession({ plate });
  }

  expect(await listExitPlates(installation)).toEqual(['B 4 A', 'B 3 A', 'B 2 A']);
});

it('does not list a voided session as an exit', async () => {
  const installation = await createInstallation();
  await installation.insertVoidedSession();

  expect(await listExitPlates(installation)).toEqual([]);
});
