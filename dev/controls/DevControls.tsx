import { useEffect, useState } from 'react';

import { fetchDevState, fetchLatestEmail, type LatestEmail, updateDevState } from './controlClient';
import { OutcomePicker } from './OutcomePicker';
import { AI_OUTCOMES } from '../modelServer/outcomes';
import { DEMO_EMAIL } from '../server/demoAccount';
import { BILLING_OUTCOMES, type DevState } from '../server/devState';

const POLL_INTERVAL_MS = 1_000;
const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_STEPS = [
  { label: '+1 hour', stepMs: HOUR_MS },
  { label: '+1 day', stepMs: DAY_MS },
  { label: '+1 week', stepMs: 7 * DAY_MS },
];

interface Snapshot {
  state: DevState;
  email: LatestEmail;
  now: Date;
}

async function fetchSnapshot(controlUrl: string): Promise<Snapshot> {
  const [state, email] = await Promise.all([
    fetchDevState(controlUrl),
    fetchLatestEmail(controlUrl),
  ]);
  return { state, email, now: new Date(Date.now() + state.clockOffsetMs) };
}

export function DevControls({ controlUrl }: { controlUrl: string }) {
  const [snapshot, setSnapshot] = useState<Snapshot | Error>();

  useEffect(() => {
    const refreshSnapshot = () => void fetchSnapshot(controlUrl).then(setSnapshot, setSnapshot);
    refreshSnapshot();
    const timer = setInterval(refreshSnapshot, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controlUrl]);

  if (!snapshot) return null;
  if (snapshot instanceof Error) {
    return (
      <section role="alert">
        <h2>No control server</h2>
        <p>
          Nothing answers at {controlUrl}. Start it with <code>npm run dev</code>.
        </p>
      </section>
    );
  }
  const { state, email, now } = snapshot;

  function changeState(update: Partial<DevState>): void {
    updateDevState(controlUrl, update)
      .then(() => fetchSnapshot(controlUrl))
      .then(setSnapshot, setSnapshot);
  }

  // The app reads the clock offset once, at start.
  function changeClock(clockOffsetMs: number): void {
    updateDevState(controlUrl, { clockOffsetMs }).then(() => location.reload(), setSnapshot);
  }

  return (
    <>
      <h1>Dev controls</h1>
      <section>
        <h2>Sign in</h2>
        <p>
          <code>{DEMO_EMAIL}</code> opens a filled, paid account. Any other address is a new, empty
          one.
        </p>
        <output aria-label="Latest emailed code">{email.code ?? '······'}</output>
        <p>{email.to ? `Latest code, sent to ${email.to}` : 'The emailed code appears here.'}</p>
      </section>
      <section>
        <h2>Clock</h2>
        <p>{now.toLocaleString(undefined, { dateStyle: 'full', timeStyle: 'short' })}</p>
        <div className="buttons">
          {CLOCK_STEPS.map(({ label, stepMs }) => (
            <button key={label} onClick={() => changeClock(state.clockOffsetMs + stepMs)}>
              {label}
            </button>
          ))}
          <button disabled={state.clockOffsetMs === 0} onClick={() => changeClock(0)}>
            reset
          </button>
        </div>
      </section>
      <OutcomePicker
        title="Purchase outcome"
        outcomes={BILLING_OUTCOMES}
        selectedOutcome={state.billingOutcome}
        onSelect={(billingOutcome) => changeState({ billingOutcome })}
      />
      <OutcomePicker
        title="AI outcome"
        outcomes={AI_OUTCOMES}
        selectedOutcome={state.aiOutcome}
        onSelect={(aiOutcome) => changeState({ aiOutcome })}
      />
    </>
  );
}
