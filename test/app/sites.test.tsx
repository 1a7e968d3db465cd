import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { createInstallation } from '../support/installation';
import { fillFields, getControl, pressControls, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

it.each([
  ['Motorcycle', { School: 'Rp 1,000', Campus: 'Rp 3,000', Shop: 'Rp 2,000' }],
  ['Car', { School: 'Rp 2,000', Campus: 'Rp 7,000', Shop: 'Rp 5,000' }],
])('collects each site’s own fee for the same %s parked 7 h at three sites', async (vehicleLabel, expectedFees) => {
  const dependencies = createTestDependencies();
  await renderApp(dependencies);
  await fillFields({
    'Site name': 'The School',
    Username: 'owner',
    Password: TEST_PASSWORD,
    'Repeat password': TEST_PASSWORD,
  });
  await pressControls('School', 'Get started', 'Settings', 'Sites');
  for (const siteLabel of ['Campus', 'Shop']) {
    await pressControls('Add site', siteLabel);
    await fillFields({ 'Site name': `The ${siteLabel}` });
    await pressControls('Save site');
  }
  await pressControls('Back', 'Entry');
  for (const siteLabel of Object.keys(expectedFees)) {
    await pressControls(/^Current site/, `The ${siteLabel}`);
    await fillFields({ 'Plate number': 'B 1234 XY' });
    await pressControls(vehicleLabel, 'Save', 'Done');
  }

  dependencies.clock.advanceMinutes(7 * 60);

  for (const [siteLabel, expectedFee] of Object.entries(expectedFees)) {
    await pressControls('Exit', /^Current site/, `The ${siteLabel}`);
    await fillFields({ 'Plate or ticket code': '1234' });
    await pressControls('B 1234 XY', `Confirm · ${expectedFee}`, 'Dashboard');
    expect(screen.getByLabelText(`Income today: ${expectedFee}`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Entries today: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Parked now: 0')).toBeOnTheScreen();
  }
});

it('shows no switcher with one site', async () => {
  const { dependencies, admin } = await createInstallation();

  await renderApp(dependencies, admin);

  expect(screen.getByText('North Gate')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Current site/)).toBeNull();
});

it('lists each site’s parked count and income today in the switcher', async () => {
  const { dependencies, admin, insertSite, insertActiveSession, insertCompletedSession } = await createInstallation();
  await insertCompletedSession({ siteId: (await insertSite()).id });
  await insertActiveSession();
  await renderApp(dependencies, admin);

  await pressControls(/^Current site/);

  expect(getControl('North Gate')).toHaveTextContent(/1 parked · Rp 0 today/);
  expect(getControl('Corner Shop')).toHaveTextContent(/0 parked · Rp 2,000 today/);
});

it('switches to the site of a scanned ticket, and charges that site’s tariff', async () => {
  const { dependencies, admin, insertSite, insertActiveSession } = await createInstallation();
  const session = await insertActiveSession({ siteId: (await insertSite()).id, minutesAgo: 130 });
  const app = await renderApp(dependencies, admin, { url: '/exit' });
  await app.scanTicket(session);
  expect(screen.getByText('Parked at Corner Shop')).toBeOnTheScreen();

  await pressControls('Switch', 'Confirm · Rp 2,000');

  expect(getControl('Current site: Corner Shop')).toBeOnTheScreen();
});

it('explains a duplicate site name at its field', async () => {
  const { dependencies, admin } = await createInstallation();
  await renderApp(dependencies, admin, { url: '/sites/new' });
  await fillFields({ 'Site name': ' north gate' });

  await pressControls('Save site');

  expect(screen.getByText('Another site has this name')).toBeOnTheScreen();
});

it('deletes a site only after confirmation', async () => {
  const { dependencies, admin, insertSite } = await createInstallation();
  await insertSite();
  await renderApp(dependencies, admin, { url: '/sites' });
  await pressControls('Corner Shop', 'Delete site');
  expect(await dependencies.repo.sites.listSites()).toHaveLength(2);

  await pressControls('Delete site');

  expect(screen.getByText('Site deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Corner Shop')).toBeNull();
});

it('archives and reopens a site that has sessions', async () => {
  const { dependencies, admin, insertSite, insertCompletedSession } = await createInstallation();
  await insertCompletedSession({ siteId: (await insertSite()).id });
  await renderApp(dependencies, admin, { url: '/sites' });

  await pressControls('Corner Shop', 'Archive site', 'Archive site');
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  await pressControls('Corner Shop', 'Reopen site');

  expect(screen.getByText('Shop · 0 parked')).toBeOnTheScreen();
});
