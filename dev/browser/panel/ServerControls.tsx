import { useQuery } from '@tanstack/react-query';
import { hoursToMilliseconds, millisecondsToHours } from 'date-fns';
import type { ReactElement } from 'react';
import { createSessionStore } from '../../../src/stores/sessionStore';
import { browserStorages } from '../browserStorage';
import { Choices } from './Choices';
import { createTestSession, fetchDevState, setClockOffset, type TestLogin } from './devApi';

const POLL_INTERVAL_MS = 1000;
const CLOCK_STEPS_HOURS = [1, 3, 24];

/** `restartApp` reloads the app, at `path` when one is given. */
export function ServerControls({
  restartApp,
}: {
  restartApp: (path?: string) => void;
}): ReactElement {
  const { data } = useQuery({
    queryKey: ['devState'],
    queryFn: fetchDevState,
    refetchInterval: POLL_INTERVAL_MS,
  });
  if (!data) return <p className="note">Waiting for the API…</p>;
  const { session, startSession, endSession } = createSessionStore(browserStorages).getState();
  const mail = data.outbox.at(-1);
  const signInPath = mail?.text.match(/\/sign-in\?\S+/)?.[0];

  async function switchLogin(login: TestLogin | null): Promise<void> {
    if (login) startSession(await createTestSession(login));
    else endSession({ isExpired: false });
    restartApp();
  }

  async function moveClock(offsetMs: number): Promise<void> {
    await setClockOffset(offsetMs);
    restartApp();
  }

  return (
    <>
      <Choices
        title="Test login"
        choices={[
          { label: 'Guest', isSelected: !session, onSelect: () => void switchLogin(null) },
          ...Object.entries(data.logins).map(([role, login]) => ({
            label: `${login.displayName} (${role})`,
            isSelected: session?.user.email === login.email,
            onSelect: () => void switchLogin(login),
          })),
        ]}
      />
      <Choices
        title={`Server clock (${millisecondsToHours(data.clockOffsetMs)} h ahead)`}
        choices={[
          ...CLOCK_STEPS_HOURS.map((hours) => ({
            label: `+${hours} h`,
            onSelect: () => void moveClock(data.clockOffsetMs + hoursToMilliseconds(hours)),
          })),
          { label: 'Reset', onSelect: () => void moveClock(0) },
        ]}
      />
      <Choices
        title={`Mail outbox (${data.outbox.length})`}
        choices={
          signInPath
            ? [{ label: 'Open the sign-in link', onSelect: () => restartApp(signInPath) }]
            : []
        }
      />
      {mail && <pre>{`To: ${mail.to}\n${mail.subject}\n\n${mail.text}`}</pre>}
    </>
  );
}
