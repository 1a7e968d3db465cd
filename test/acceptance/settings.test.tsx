import { screen } from '@testing-library/react-native';
import { createInstallation } from '../support/installation';
import { fillFields, pressControls, renderApp } from '../support/renderApp';

it('check 9: after a switch to flat 5,000, a car parked 4 h pays 5,000 and tariffSnapshot has mode flat', async () => {
  const { dependencies, admin, insertActiveSession, readSession } = await createInstallation();
  const session = await insertActiveSession({ vehicleType: 'car', minutesAgo: 240 });
  const app = await renderApp(dependencies, admin);

  await pressControls('Settings', 'Tariffs', 'Car', 'Flat');
  await fillFields({ Amount: '5000' });
  await pressControls('Save tariff', 'Back', 'Exit');
  await app.scanTicket(session);
  await pressControls('Confirm · Rp 5,000');

  expect(await readSession(session)).toMatchObject({ fee: 5_000, tariffSnapshot: { mode: 'flat', flatAmount: 5_000 } });
});

it('check 10: Settings offers an attendant no Tariffs, Users, Restore or Reset', async () => {
  const { dependencies, attendant } = await createInstallation();
  await renderApp(dependencies, attendant);

  await pressControls('Settings');

  expect(screen.getByText('Change password')).toBeOnTheScreen();
  expect(screen.queryAllByText(/tariffs|sites|users|restore|reset/i)).toHaveLength(0);
});
