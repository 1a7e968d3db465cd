import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, BackHandler } from 'react-native';
import { DependenciesContext } from '@/context/DependenciesContext';
import { createFakeCamera } from '@/dev/fakes/fakeCamera';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { formatQrPayload } from '@/domain/qrPayload';

const CONTROL_ROLE = /^(button|tab|radio|checkbox|switch)$/;

/** Replaces a native event source, and returns its live list of listeners. */
function captureListeners(eventSource) {
  const listeners = [];
  jest.spyOn(eventSource, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

/** Runs timers, queries and the renders that follow from them. A screen can need several rounds to settle. */
export async function advanceTimers(durationMs = 0) {
  for (const stepMs of [durationMs, 20, 20, 20]) await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

export async function runAndSettle(callback) {
  await act(async () => void callback());
  await advanceTimers();
}

/** Renders the real routes on the real SQL, signed in as `user` if one is given. */
export async function renderApp(dependencies, user = null, { url = '/', cameraStatus = 'granted' } = {}) {
  if (user) await dependencies.secureStore.setUserId(user.id);
  const camera = createFakeCamera();
  camera.setStatus(cameraStatus);
  const appDependencies = {
    ...dependencies,
    Scanner: camera.Scanner,
    cameraPermission: camera.permission,
    viewCapture: { capturePng: async () => dependencies.fileSystem.writeTemporaryFile('capture.png', 'image') },
  };

  const { getPathname, unmount } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <DependenciesContext value={appDependencies}>{children}</DependenciesContext>,
  });
  await advanceTimers();

  const scanText = (text) => runAndSettle(() => camera.presentCode(text));
  return { camera, getPathname, unmount, scanText, scanTicket: (session) => scanText(formatQrPayload(session)) };
}

/** An open sheet renders last, so its control wins over a covered one with the same name. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLE, { name }).at(-1);
}

export async function pressControls(...names) {
  for (const name of names) await runAndSettle(() => fireEvent.press(getControl(name)));
}

export async function pressTwice(name) {
  const control = getControl(name);
  await runAndSettle(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export async function signInAs(username, password = TEST_PASSWORD) {
  await fillFields({ Username: username, Password: password });
  await pressControls('Sign in');
}

export function returnToForeground() {
  return runAndSettle(() => [...appStateListeners].forEach((listener) => listener('active')));
}

export function pressHardwareBack() {
  return runAndSettle(() => backListeners.findLast((listener) => listener()));
}
