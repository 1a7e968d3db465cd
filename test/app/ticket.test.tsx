import { screen } from '@testing-library/react-native';
import { createInstallation } from '../support/installation';
import { getControl, pressControls, renderApp } from '../support/renderApp';

async function openTicket() {
  const installation = await createInstallation();
  const session = await installation.insertActiveSession();
  await renderApp(installation.dependencies, installation.attendant, { url: `/ticket/${session.id}` });
  return { ...installation, session };
}

it.each([
  ['Image', 'png'],
  ['PDF', 'pdf'],
])('shares the ticket from the %s button under a readable name', async (label, extension) => {
  const { session, readSharedFiles } = await openTicket();

  await pressControls(label);

  expect(readSharedFiles()).toMatchObject([{ name: `ticket-B1234XY-${session.ticketCode}.${extension}` }]);
});

it('reports a failed print, and prints on the next attempt', async () => {
  const { dependencies } = await openTicket();
  jest.spyOn(dependencies.printer, 'printPdf').mockRejectedValueOnce(new Error('No printer'));

  await pressControls('Print');
  expect(screen.getByText('Could not print')).toBeOnTheScreen();
  await pressControls('Print');

  expect(dependencies.printedPaths).toHaveLength(1);
});

it('reports a failed share', async () => {
  const { dependencies } = await openTicket();
  jest.spyOn(dependencies.sharing, 'shareFile').mockRejectedValueOnce(new Error('No activity'));

  await pressControls('PDF');

  expect(screen.getByText('Could not share')).toBeOnTheScreen();
});

it('disables the other actions while the share sheet is open', async () => {
  const { dependencies } = await openTicket();
  jest.spyOn(dependencies.sharing, 'shareFile').mockReturnValue(new Promise(jest.fn()));

  await pressControls('PDF');

  expect(getControl('Print')).toBeDisabled();
});

it('shares the receipt of a completed session', async () => {
  const { dependencies, attendant, insertCompletedSession, readSharedFiles } = await createInstallation();
  const session = await insertCompletedSession();
  await renderApp(dependencies, attendant, { url: `/receipt/${session.id}` });

  await pressControls('Share receipt');

  expect(readSharedFiles()).toEqual([
    { name: `receipt-B1234XY-${session.ticketCode}.pdf`, text: expect.stringMatching(/Rp\s4,000/) },
  ]);
});
