import { screen } from '@testing-library/react-native';
import { createPopulatedInstallation } from '../support/databaseFiles';
import { fillFields, pressControls, renderApp, signInAs } from '../support/renderApp';

it('check 12: after Reset everything, a restored backup brings back every row, and the old password signs in', async () => {
  const { dependencies, admin, dumpTables } = await createPopulatedInstallation();
  await renderApp(dependencies, admin);
  await pressControls('Settings', 'Reset data', 'Back up');
  const expectedTables = dumpTables();

  await pressControls('Everything', 'Delete everything');
  await fillFields({ 'Type RESET to confirm': 'RESET' });
  await pressControls('Reset');
  expect(dumpTables()).toMatchObject({ sessions: [], users: [], sites: [], tariffs: [] });

  [dependencies.fileSystem.pickedPath] = dependencies.fileSystem.listSavedPaths();
  await pressControls('Restore a backup');
  await fillFields({ 'Type RESTORE to confirm': 'RESTORE' });
  await pressControls('Restore');

  expect(dumpTables()).toEqual(expectedTables);
  await signInAs('owner');
  expect(screen.getByLabelText('Income today: Rp 4,000')).toBeOnTheScreen();
});
