import { TEST_PASSWORD } from '@/dev/testLogins';
import { saveBackup } from '@/services/backup';
import { selectCurrentUserOrNull } from '@/store/accountSlice';
import { accountThunks } from '@/store/accountThunks';
import { gateApi } from '@/store/gateApi';
import { createAccountQueryFn } from '@/store/queryFn';
import { createAppStore } from '@/store/store';
import { createInstallation } from '../support/installation';

it('holds no record, site name or username after sign-out', async () => {
  const { dependencies, site, insertActiveSession } = await createInstallation();
  await insertActiveSession({ plate: 'B 1234 XY' });
  const { dispatch, getState } = createAppStore(dependencies);
  await dispatch(accountThunks.signIn({ username: 'owner', password: TEST_PASSWORD }));
  await dispatch(gateApi.endpoints.listActiveSessions.initiate({ siteId: site.id, searchText: '' }));
  expect(JSON.stringify(getState())).toContain('B 1234 XY');

  await dispatch(accountThunks.signOut());

  expect(JSON.stringify(getState())).not.toMatch(/B 1234 XY|North Gate|owner/);
});

it('stays signed out when a backup finishes after sign-out', async () => {
  const { dependencies } = await createInstallation();
  const { dispatch, getState } = createAppStore(dependencies);
  await dispatch(accountThunks.signIn({ username: 'owner', password: TEST_PASSWORD }));
  const directory = await dependencies.fileSystem.pickDirectory();
  jest.spyOn(dependencies.fileSystem, 'pickDirectory').mockResolvedValue({
    copyFile: (uri) => dispatch(accountThunks.signOut()).then(() => directory.copyFile(uri)),
  });

  // Sign-out aborts the endpoint's promise, so await its queryFn, which keeps running.
  await createAccountQueryFn(saveBackup)({}, { dispatch, getState, extra: dependencies });

  expect(selectCurrentUserOrNull(getState())).toBeNull();
});
