import { formatPhone } from '@porukam/api/format';
import { useMutation, useQuery } from '@tanstack/react-query';

import { TOKEN_KEY } from '../../src/queries/session';
import {
  apiUrl,
  createSessionToken,
  fetchLastSms,
  fetchTestLogins,
  type TestLogin,
} from '../dev-api';
import { devQueryClient } from '../dev-queries';
import {
  getGpsPreset,
  isLocationDenied,
  setGpsPreset,
  setLocationDenied,
  type GpsPreset,
} from '../fakes/gps-settings';

const SMS_POLL_INTERVAL_MS = 1000;
const CONSOLE_URL = `${apiUrl}/console/`;
/** The app's storage keys that hold one user's data. */
const USER_DATA_KEYS = ['query-cache', 'trip-actions'];

const GPS_PRESET_LABELS: Record<GpsPreset, string> = {
  center: 'City centre',
  north: '2 km north of the centre',
  outside: 'Outside every city',
};

type Props = { onRestart: () => void };

function TestLogins({ logins, onRestart }: Props & { logins: TestLogin[] }) {
  const signIn = useMutation(
    {
      mutationFn: createSessionToken,
      onSuccess(token) {
        USER_DATA_KEYS.forEach((key) => localStorage.removeItem(key));
        localStorage.setItem(TOKEN_KEY, token);
        onRestart();
      },
    },
    devQueryClient,
  );

  return (
    <section>
      <h2>Sign in with one click</h2>
      {logins.map(
        ({ role, name, phone }) =>
          phone && (
            <button key={phone} className="login" onClick={() => signIn.mutate(phone)}>
              <span>
                <strong>{name}</strong>
                <small>{formatPhone(phone)}</small>
              </span>
              <span className={`role ${role}`}>{role}</span>
            </button>
          ),
      )}
      {signIn.error && <p role="alert">Sign-in failed: {signIn.error.message}</p>}
      <p>To play both roles at once, open this page in a private window too.</p>
    </section>
  );
}

function LastCode() {
  const { data: sms } = useQuery(
    { queryKey: ['sms'], queryFn: fetchLastSms, refetchInterval: SMS_POLL_INTERVAL_MS },
    devQueryClient,
  );
  return (
    <section aria-live="polite">
      <h2>Last sign-in code</h2>
      {sms && <output>{sms.code}</output>}
      <p>{sms ? `Sent to ${formatPhone(sms.phone)}` : 'Enter any +7 9… number in the app.'}</p>
    </section>
  );
}

function GpsControls({ onRestart }: Props) {
  return (
    <section>
      <h2>GPS</h2>
      <select
        aria-label="Position"
        defaultValue={getGpsPreset()}
        onChange={(event) => setGpsPreset(event.target.value as GpsPreset)}
      >
        {Object.entries(GPS_PRESET_LABELS).map(([preset, label]) => (
          <option key={preset} value={preset}>
            {label}
          </option>
        ))}
      </select>
      <label>
        <input
          type="checkbox"
          defaultChecked={!isLocationDenied()}
          onChange={(event) => {
            setLocationDenied(!event.target.checked);
            onRestart();
          }}
        />
        Location permission
      </label>
    </section>
  );
}

export function SidePanel({ onRestart }: Props) {
  const { data: logins } = useQuery(
    { queryKey: ['logins'], queryFn: fetchTestLogins },
    devQueryClient,
  );
  const operator = logins?.find(({ role }) => role === 'operator');

  return (
    <aside className="side-panel">
      <h1>Porukam preview</h1>
      {logins ? (
        <TestLogins logins={logins} onRestart={onRestart} />
      ) : (
        <section>
          <p>Waiting for the dev server at {apiUrl}…</p>
        </section>
      )}
      <LastCode />
      <GpsControls onRestart={onRestart} />
      {operator && (
        <section>
          <h2>Operator</h2>
          <a href={CONSOLE_URL} target="_blank" rel="noreferrer">
            Open the console
          </a>
          <p>
            Login <code>{operator.login}</code>, password <code>{operator.password}</code>
          </p>
        </section>
      )}
    </aside>
  );
}
