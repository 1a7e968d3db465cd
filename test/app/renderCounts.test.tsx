import { Screen } from '@/components/layout/Screen';
import { createInstallation } from '../support/installation';
import { fillFields, pressControls, renderApp } from '../support/renderApp';

// Every tab renders Screen whenever it renders, so the calls to Screen count the renders of each tab.
jest.mock('@/components/layout/Screen', () => ({
  Screen: jest.fn(jest.requireActual('@/components/layout/Screen').Screen),
}));

const listRenderedTitles = () => [...new Set(Screen.mock.calls.map(([{ header }]) => header.props.title))];

let dependencies;

beforeEach(async () => {
  const installation = await createInstallation();
  ({ dependencies } = installation);
  await installation.insertCompletedSession();
  await renderApp(dependencies, installation.admin);
  await pressControls('Exit', 'History', 'Settings', 'Entry');
  await fillFields({ 'Plate number': 'B 12' });
});

it('renders no other tab for a keystroke on Entry', async () => {
  Screen.mockClear();

  await fillFields({ 'Plate number': 'B 123' });

  expect(listRenderedTitles()).toEqual(['Entry']);
});

it('refetches no hidden tab after an entry', async () => {
  const listLatestExits = jest.spyOn(dependencies.repo.gate, 'listLatestExits');
  const listFinishedBefore = jest.spyOn(dependencies.repo.history, 'listFinishedBefore');

  await pressControls('Save', 'Done');

  expect(listLatestExits).not.toHaveBeenCalled();
  expect(listFinishedBefore).not.toHaveBeenCalled();
});

it('renders no other tab for an entry and its ticket', async () => {
  Screen.mockClear();

  await pressControls('Save', 'Done');

  expect(listRenderedTitles()).toEqual(['Entry', 'Ticket']);
});
