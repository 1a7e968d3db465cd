import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createInstallation } from '../support/installation';
import { fillFields, pressControls, renderApp, runAndSettle } from '../support/renderApp';

const getList = () => screen.UNSAFE_getByType(FlatList);

async function openLongHistory() {
  const installation = await createInstallation();
  await installation.insertFinishedSessions(120);
  await renderApp(installation.dependencies, installation.attendant, { url: '/history' });
  await runAndSettle(() => fireEvent(getList(), 'endReached'));
  return installation;
}

it('says "No completed vehicles yet" when empty', async () => {
  const { dependencies, attendant } = await createInstallation();

  await renderApp(dependencies, attendant, { url: '/history' });

  expect(screen.getByText('No completed vehicles yet')).toBeOnTheScreen();
});

it('lists days newest first, each with its totals', async () => {
  const { dependencies, attendant, insertCompletedSession } = await createInstallation();
  await insertCompletedSession();
  dependencies.clock.advanceMinutes(1440);
  await insertCompletedSession({ vehicleType: 'car' });

  await renderApp(dependencies, attendant, { url: '/history' });

  const [today, yesterday] = screen.getAllByRole('heading', { name: /exit/ });
  expect(today).toHaveTextContent(/Today.*1 exit · Rp 11,000/);
  expect(yesterday).toHaveTextContent(/Yesterday.*1 exit · Rp 4,000/);
});

it('shows who voided a session, when and why', async () => {
  const { dependencies, attendant, insertVoidedSession } = await createInstallation();
  await insertVoidedSession();
  await renderApp(dependencies, attendant, { url: '/history' });

  await pressControls('B 1234 XY');

  for (const label of ['Voided by: owner', 'Voided at: 8 Jan 2027, 09:42', 'Reason: Wrong plate']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('shows another site’s sessions under "All sites"', async () => {
  const { dependencies, admin, insertSite, insertCompletedSession } = await createInstallation();
  await insertCompletedSession({ siteId: (await insertSite()).id });
  await renderApp(dependencies, admin, { url: '/history' });

  await pressControls('Site: This site', 'All sites');

  expect(screen.getByText('B 1234 XY')).toBeOnTheScreen();
});

it.each([
  ['/history', 'Site: This site'],
  ['/reports', 'Site: North Gate'],
])('labels the current site’s filter on %s as "%s"', async (url, expectedLabel) => {
  const { dependencies, admin, insertSite } = await createInstallation();
  await insertSite();

  await renderApp(dependencies, admin, { url });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('keeps its loaded pages while a receipt is open', async () => {
  await openLongHistory();

  await pressControls(getList().props.data[0].session.plate, 'Back');

  expect(getList().props.data).toHaveLength(100);
});

it('mounts fewer rows than it has loaded', async () => {
  await openLongHistory();

  expect(screen.getAllByText(/09:42 ·/).length).toBeLessThan(30);
});

it('refetches only its first page after a write', async () => {
  await openLongHistory();

  await pressControls('Entry');
  await fillFields({ 'Plate number': 'Z 1 Z' });
  await pressControls('Save', 'Done', 'History');

  expect(getList().props.data).toHaveLength(50);
});

it('returns to the current site when the filtered site is deleted', async () => {
  const { dependencies, admin, insertSite, insertCompletedSession } = await createInstallation();
  await insertSite();
  await insertCompletedSession();
  await renderApp(dependencies, admin, { url: '/history' });
  await pressControls('Site: This site', 'Corner Shop');

  await pressControls('Settings', /^Sites/, 'Corner Shop', 'Delete site', 'Delete site', 'Back', 'History');

  expect(screen.getByText('B 1234 XY')).toBeOnTheScreen();
});
