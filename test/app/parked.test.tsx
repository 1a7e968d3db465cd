import { screen } from '@testing-library/react-native';
import { createInstallation } from '../support/installation';
import {
  advanceTimers,
  fillFields,
  getControl,
  pressControls,
  pressHardwareBack,
  renderApp,
} from '../support/renderApp';

async function openActiveList(role = 'admin') {
  const installation = await createInstallation();
  await installation.insertActiveSession({ plate: 'B 1 A', minutesAgo: 60 });
  await installation.insertActiveSession({ plate: 'B 2 A', vehicleType: 'car', minutesAgo: 30 * 60 });
  await installation.insertActiveSession({ plate: 'B 3 A', minutesAgo: 20 * 60 });
  await renderApp(installation.dependencies, installation[role]);
  await pressControls('Parked now: 3');
  return installation;
}

it('says "No vehicles parked" when the list is empty', async () => {
  const { dependencies, attendant } = await createInstallation();

  await renderApp(dependencies, attendant, { url: '/parked' });

  expect(screen.getByText('No vehicles parked')).toBeOnTheScreen();
});

it('filters by vehicle type', async () => {
  await openActiveList();

  await pressControls('Cars 1');

  expect(screen.getByText(/^B \d A$/)).toHaveTextContent('B 2 A');
});

it('clears the search and the filter from the no-match state', async () => {
  await openActiveList();
  await pressControls('Cars 1');
  await fillFields({ 'Plate or ticket code': 'B 1 A' });

  await pressControls('Clear filters');

  expect(screen.getAllByText(/^B \d A$/)).toHaveLength(3);
});

it('updates running fees each minute', async () => {
  const { dependencies } = await openActiveList();
  expect(getControl('B 1 A')).toHaveTextContent(/Rp 2,000/);

  dependencies.clock.advanceMinutes(1);
  await advanceTimers(60_000);

  expect(getControl('B 1 A')).toHaveTextContent(/Rp 3,000/);
});

it('returns to a list without the vehicle after its checkout', async () => {
  await openActiveList();

  await pressControls('B 1 A', /^Confirm/);

  expect(getControl('All 2')).toBeOnTheScreen();
  expect(screen.getByText('Paid Rp 2,000 in cash')).toBeOnTheScreen();
});

it('voids several overnight entries with one reason', async () => {
  const { listActivePlates } = await openActiveList();

  await pressControls('Overnight 2', 'Select to void', 'Select all', 'Void 2 entries', 'Missed exit', 'Void');

  expect(await listActivePlates()).toEqual(['B 1 A']);
});

it('ends selection on the Android back button', async () => {
  await openActiveList();
  await pressControls('Select to void');

  await pressHardwareBack();

  expect(getControl('Select to void')).toBeOnTheScreen();
});

it('offers an attendant no selection', async () => {
  await openActiveList('attendant');

  expect(screen.queryByLabelText('Select to void')).toBeNull();
});
