import { screen } from '@testing-library/react-native';
import { saveBackupText, setPickedFile } from '../support/databaseFiles';
import { createInstallation } from '../support/installation';
import { fillFields, getControl, pressControls, pressHardwareBack, renderApp } from '../support/renderApp';

async function openImport(rowsText) {
  const installation = await createInstallation();
  setPickedFile(installation.dependencies, `plate,vehicleType,entryAt\n${rowsText}`);
  await renderApp(installation.dependencies, installation.admin, { url: '/transfer' });
  await pressControls('Import parked vehicles');
  return installation;
}

async function openRestore(transformText = (text) => text) {
  const installation = await createInstallation();
  setPickedFile(installation.dependencies, transformText(await saveBackupText(installation)));
  await renderApp(installation.dependencies, installation.admin, { url: '/backup' });
  await pressControls('Restore a backup');
  return installation;
}

it('writes nothing until an import is confirmed', async () => {
  const { listActivePlates } = await openImport('B 1 A,car,2027-01-08 07:00');
  expect(screen.getByText('Add 1 vehicle to North Gate?')).toBeOnTheScreen();

  await pressControls('Cancel');

  expect(await listActivePlates()).toEqual([]);
});

it('summarizes the added and skipped rows', async () => {
  await openImport('B 1 A,car,2027-01-08 07:00\nB 77-AB,car,2027-01-08 07:00');

  await pressControls('Add');

  for (const text of ['1 vehicle added', '1 row skipped', 'Row 3', 'Plates use only letters, digits and spaces']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('asks for the date order and applies the answer', async () => {
  await openImport('B 1 A,car,11/12/2026 07:32');

  await pressControls('Day first', 'Add', 'See parked vehicles');

  expect(screen.getByText(/^In 11 Dec 2026, 07:32/)).toBeOnTheScreen();
});

it('says that a file without a valid row added nothing', async () => {
  await openImport('B 1 A,truck,2027-01-08 07:00');

  expect(screen.getByText('No vehicles were added')).toBeOnTheScreen();
});

it('offers an attendant export but not import', async () => {
  const { dependencies, attendant, readSharedFiles } = await createInstallation();
  await renderApp(dependencies, attendant, { url: '/transfer' });

  await pressControls('Export parked vehicles');

  expect(readSharedFiles()).toMatchObject([{ name: 'parked-north-gate-2027-01-08.csv' }]);
  expect(screen.queryByText('Import parked vehicles')).toBeNull();
});

it('clears the Dashboard reminder once a backup is saved', async () => {
  const { dependencies, admin, insertActiveSession } = await createInstallation();
  await insertActiveSession({ minutesAgo: 8 * 1440 });
  await renderApp(dependencies, admin);

  await pressControls('Back up', 'Save a backup', 'Back');

  expect(screen.getByLabelText('Parked now: 1')).toBeOnTheScreen();
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

it('offers to send a copy after a saved backup', async () => {
  const { dependencies, admin } = await createInstallation();
  await renderApp(dependencies, admin, { url: '/backup' });

  await pressControls('Save a backup', 'Send');

  expect(dependencies.sharedPaths).toHaveLength(1);
});

it('names the cause of a refused backup', async () => {
  await openRestore((text) => text.slice(0, -10));

  expect(screen.getByText('This backup is cut off')).toBeOnTheScreen();
});

it('keeps Restore disabled until RESTORE is typed', async () => {
  await openRestore();

  await fillFields({ 'Type RESTORE to confirm': 'REST' });

  expect(getControl('Restore')).toBeDisabled();
});

it('ends a restore from Settings at Sign-in', async () => {
  await openRestore();
  await fillFields({ 'Type RESTORE to confirm': 'RESTORE' });

  await pressControls('Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(getControl('Sign in')).toBeOnTheScreen();
});

it('ignores the Android back button during a restore', async () => {
  const { dependencies } = await openRestore();
  await fillFields({ 'Type RESTORE to confirm': 'RESTORE' });
  dependencies.driver.setFault({ pattern: 'COMMIT' });
  await pressControls('Restore');

  await pressHardwareBack();

  expect(screen.getByText('Restoring')).toBeOnTheScreen();
});

it('shows zeros on Dashboard after deleting the sessions', async () => {
  const { dependencies, admin, insertActiveSession, insertCompletedSession } = await createInstallation();
  await insertCompletedSession();
  await insertActiveSession();
  await renderApp(dependencies, admin);
  await pressControls('Settings', 'Reset data');
  expect(screen.getByText('This deletes 2 tickets, 1 of them still parked.')).toBeOnTheScreen();

  await pressControls('Delete all tickets');
  await fillFields({ 'Type RESET to confirm': 'RESET' });
  await pressControls('Reset', 'Dashboard');

  expect(screen.getByLabelText('Parked now: 0')).toBeOnTheScreen();
});
