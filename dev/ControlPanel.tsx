import { formatQrPayload } from '@/domain/qrPayload';
import type { ParkingSession } from '@/domain/session';
import { type ReactElement, useState } from 'react';
import type { PreviewControls } from './previewEnvironment';
import { TEST_PASSWORD } from './testLogins';

const CLOCK_STEPS = [
  { label: '−1 h', minutes: -60 },
  { label: '+10 min', minutes: 10 },
  { label: '+1 h', minutes: 60 },
  { label: '+1 day', minutes: 1440 },
];

export function ControlPanel({ controls }: { controls: PreviewControls }): ReactElement {
  const [sessions, setSessions] = useState<ParkingSession[]>([]);
  const [scanText, setScanText] = useState('');

  async function refreshSessions(): Promise<void> {
    setSessions(await controls.listRecentSessions());
  }

  return (
    <details
      className="panel"
      open={window.innerWidth > 760}
      onPointerEnter={refreshSessions}
      onFocus={refreshSessions}
    >
      <summary>Preview</summary>
      <fieldset>
        <legend>Test logins</legend>
        <p>Admin: owner. Attendants: morning, evening.</p>
        <p>Password: {TEST_PASSWORD}</p>
      </fieldset>
      <fieldset>
        <legend>Scanner (open Exit first)</legend>
        <select aria-label="Recent tickets" value={scanText} onChange={({ target }) => setScanText(target.value)}>
          <option value="">Choose a ticket</option>
          {sessions.map((session) => (
            <option key={session.id} value={formatQrPayload(session)}>
              {`${session.plate} (${session.status})`}
            </option>
          ))}
        </select>
        <input
          aria-label="QR text"
          placeholder="or type any text"
          value={scanText}
          onChange={({ target }) => setScanText(target.value)}
        />
        <button onClick={() => controls.presentCode(scanText)}>Present</button>
      </fieldset>
      <fieldset>
        <legend>Camera</legend>
        <button onClick={() => controls.setCameraStatus('blocked')}>Deny</button>
        <button onClick={() => controls.setCameraStatus('granted')}>Allow</button>
      </fieldset>
      <fieldset>
        <legend>Clock</legend>
        {CLOCK_STEPS.map(({ label, minutes }) => (
          <button key={label} onClick={() => controls.advanceClock(minutes)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Start again with</legend>
        <button onClick={() => controls.reinstall('empty')}>Fresh install</button>
        <button onClick={() => controls.reinstall('demo')}>Demo data</button>
        <button onClick={() => controls.reinstall('longest')}>Longest values</button>
      </fieldset>
    </details>
  );
}
