import { screen } from '@testing-library/react-native';
import { createInstallation, DISK_FULL_ERROR, IO_ERROR } from '../support/installation';
import { fillFields, getControl, pressControls, pressTwice, renderApp } from '../support/renderApp';

async function openEntry(siteDetails = {}) {
  const installation = await createInstallation({ siteDetails });
  return {
    ...installation,
    app: await renderApp(installation.dependencies, installation.attendant, { url: '/entry' }),
  };
}

it('records a returning vehicle with its four digits, a suggestion and Save', async () => {
  const { dependencies, site, insertCompletedSession } = await openEntry();
  await insertCompletedSession({ plate: 'D 1234 KLM', vehicleType: 'car' });

  await fillFields({ 'Plate number': '1234' });
  await pressControls('D 1234 KLM', 'Save');

  expect(await dependencies.repo.sessions.findActiveByPlate(site.id, 'D 1234 KLM')).toMatchObject({
    vehicleType: 'car',
  });
});

it('explains an invalid plate at its field while it is typed', async () => {
  await openEntry();

  await fillFields({ 'Plate number': 'B 77-AB' });

  expect(screen.getByText('Plates use only letters, digits and spaces')).toBeOnTheScreen();
});

it('reports a one-character plate only after Save', async () => {
  await openEntry();
  await fillFields({ 'Plate number': 'B' });
  expect(screen.queryByRole('alert')).toBeNull();

  await pressControls('Save');

  expect(screen.getByText('Plates have at least 2 characters')).toBeOnTheScreen();
});

it('resets the form and shows the last entry after Done', async () => {
  await openEntry();
  await fillFields({ 'Plate number': 'B 9 A' });

  await pressControls('Car', 'Save', 'Done');

  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('');
  expect(getControl('Motorcycle')).toBeChecked();
  expect(screen.getByText('Last entry B 9 A at 09:42')).toBeOnTheScreen();
});

it('keeps the typed plate after viewing its duplicate', async () => {
  const { insertActiveSession } = await openEntry();
  await insertActiveSession({ plate: 'B 1234 XY' });
  await fillFields({ 'Plate number': 'b1234xy' });

  await pressControls('View', 'Cancel');

  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('b1234xy');
});

it('writes once and shows no error after a double tap on Save', async () => {
  const { listActivePlates } = await openEntry({ showsTicketAfterEntry: false });
  await fillFields({ 'Plate number': 'B 9 A' });

  await pressTwice('Save');

  expect(await listActivePlates()).toEqual(['B 9 A']);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('stays on Entry when showsTicketAfterEntry is false', async () => {
  const { app } = await openEntry({ showsTicketAfterEntry: false });
  await fillFields({ 'Plate number': 'B 9 A' });

  await pressControls('Save');

  expect(app.getPathname()).toBe('/entry');
  expect(screen.getByText('Last entry B 9 A at 09:42')).toBeOnTheScreen();
});

it('says "Full" at capacity and still saves', async () => {
  const { listActivePlates } = await openEntry({ capacity: { motorcycle: 1, car: null } });
  await fillFields({ 'Plate number': 'B 1 A' });
  await pressControls('Save', 'Done');
  expect(screen.getByText('Full')).toBeOnTheScreen();

  await fillFields({ 'Plate number': 'B 2 A' });
  await pressControls('Save');

  expect(await listActivePlates()).toHaveLength(2);
});

it('shows a failed write and keeps the typed plate', async () => {
  const { dependencies } = await openEntry();
  await fillFields({ 'Plate number': 'B 9 A' });
  dependencies.driver.setFault({ pattern: 'INSERT', message: DISK_FULL_ERROR });

  await pressControls('Save');

  expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('B 9 A');
});

it('reloads the prices from the Retry of their error notice', async () => {
  const { dependencies, attendant } = await createInstallation();
  await renderApp(dependencies, attendant);
  dependencies.driver.setFault({ pattern: 'FROM sessions', message: IO_ERROR });
  await pressControls('Entry');
  dependencies.driver.setFault(null);

  await pressControls('Retry');

  expect(screen.getByText('Rp 2,000 first hour')).toBeOnTheScreen();
});
