import { screen } from '@testing-library/react-native';
import { archiveSite } from '@/services/sites';
import { createInstallation } from '../support/installation';
import { fillFields, getControl, pressControls, renderApp, signInAs } from '../support/renderApp';

/** Adds "Corner Shop", where the attendant does not work, with one session of each status. */
async function createForeignSessions() {
  const installation = await createInstallation();
  const { id: siteId } = await installation.insertSite();
  const sessions = {
    completed: await installation.insertCompletedSession({ siteId }),
    voided: await installation.insertVoidedSession({ siteId }),
    active: await installation.insertActiveSession({ siteId }),
  };
  return { ...installation, sessions };
}

it.each(['/tariffs', '/tariffs/car', '/sites', '/sites/new', '/users', '/users/new', '/backup', '/reset'])(
  'sends an attendant’s deep link to %s to Dashboard',
  async (url) => {
    const { dependencies, attendant } = await createInstallation();

    await renderApp(dependencies, attendant, { url });

    expect(screen.getByLabelText('Parked now: 0')).toBeOnTheScreen();
  },
);

it.each([
  ['ticket', 'active'],
  ['checkout', 'active'],
  ['receipt', 'completed'],
])('shows nothing for a deep link to the %s of another site', async (route, status) => {
  const { dependencies, attendant, sessions } = await createForeignSessions();

  await renderApp(dependencies, attendant, { url: `/${route}/${sessions[status].id}` });

  expect(screen.getByText('Ticket not found')).toBeOnTheScreen();
  expect(screen.queryByText(/1234/)).toBeNull();
});

it.each([
  ['active', 'Parked at Corner Shop'],
  ['completed', 'Already exited at 09:42'],
  ['voided', 'Ticket voided'],
])('shows no plate, amount or link for a scan of another site’s %s ticket', async (status, expectedTitle) => {
  const { dependencies, attendant, sessions } = await createForeignSessions();
  const app = await renderApp(dependencies, attendant, { url: '/exit' });

  await app.scanTicket(sessions[status]);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryAllByText(/1234|Rp|Switch|View/)).toHaveLength(0);
});

it('keeps nothing of the last user’s site or data after a switch of user', async () => {
  const { dependencies, admin } = await createForeignSessions();
  await renderApp(dependencies, admin);
  await pressControls(/^Current site/, 'Corner Shop', 'Exit', 'History', 'Entry');
  await fillFields({ 'Plate number': 'D 77' });

  await pressControls('Settings', 'Sign out');
  await signInAs('morning');
  await pressControls('Exit', 'History', 'Entry');

  expect(screen.queryAllByText(/Corner Shop|1234|owner/, { includeHiddenElements: true })).toHaveLength(0);
  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('');
});

it('offers only Sign out to an attendant whose sites are all archived', async () => {
  const { dependencies, admin, attendant, site } = await createForeignSessions();
  await archiveSite(dependencies, admin, { siteId: site.id });
  await renderApp(dependencies, attendant);
  expect(screen.getByText('Your sites are archived')).toBeOnTheScreen();

  await pressControls('Sign out');

  expect(getControl('Sign in')).toBeOnTheScreen();
});
