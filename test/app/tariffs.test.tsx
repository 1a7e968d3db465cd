import { screen } from '@testing-library/react-native';
import { createInstallation } from '../support/installation';
import { fillFields, pressControls, pressHardwareBack, renderApp } from '../support/renderApp';

beforeEach(async () => {
  const { dependencies, admin } = await createInstallation();
  await renderApp(dependencies, admin, { url: '/tariffs' });
  await pressControls('Car');
});

it('previews the fees for 30 min, 2 h and 5 h while typing', async () => {
  await fillFields({ 'First amount': '6.000' });

  for (const label of ['30 min: Rp 6,000', '2 h: Rp 9,000', '5 h: Rp 18,000']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('explains a refused amount at its field, and keeps the text', async () => {
  await fillFields({ 'First amount': '2.5' });

  await pressControls('Save tariff');

  expect(screen.getByText('Enter a whole number from 0 to 10,000,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('First amount')).toHaveDisplayValue('2.5');
});

it('replaces the currency prefix of an empty daily cap with "None"', async () => {
  await fillFields({ 'Daily cap (optional)': '' });

  expect(screen.getByPlaceholderText('None')).toBeOnTheScreen();
  expect(screen.getAllByText('Rp', { includeHiddenElements: true })).toHaveLength(2);
});

it('shows the "min" suffix only after a typed period', async () => {
  await fillFields({ 'First period (min)': '' });

  expect(screen.getAllByText('min', { includeHiddenElements: true })).toHaveLength(2);
});

it('shows a removed daily cap in the list after saving', async () => {
  await fillFields({ 'Daily cap (optional)': '' });

  await pressControls('Save tariff');

  expect(screen.getByLabelText('Daily cap: None')).toBeOnTheScreen();
});

it('asks before the Android back button leaves an edited form', async () => {
  await fillFields({ 'First amount': '6000' });

  await pressHardwareBack();
  await pressControls('Keep editing');

  expect(screen.getByLabelText('First amount')).toHaveDisplayValue('6000');
});

it('leaves the tariff unchanged after Discard', async () => {
  await fillFields({ 'First amount': '6000' });

  await pressControls('Back', 'Discard');

  expect(screen.getByLabelText('First 1 h: Rp 5,000')).toBeOnTheScreen();
});
