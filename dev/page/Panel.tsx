import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { PhoneSettings, Simulator } from '../browser/Simulator';

type Choices = {
  [Name in keyof PhoneSettings]: { legend: string; options: Record<string, PhoneSettings[Name]> };
};

const CHOICES: Choices = {
  network: { legend: 'Network', options: { 'Wi-Fi': 'wifi', Mobile: 'mobile', None: 'none' } },
  freeBytes: { legend: 'Free space', options: { '20 GB': 20e9, '150 MB': 150e6, Unknown: null } },
  passcode: { legend: 'Unlock prompt', options: { Asks: true, 'No passcode': false } },
  notificationsAllowed: { legend: 'Notifications', options: { Allowed: true, Refused: false } },
  fontScale: { legend: 'Text size', options: { '100%': 1, '150%': 1.5, '200%': 2 } },
};

const when = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

interface PanelProps {
  simulator: Simulator;
  children: ReactNode;
}

export const Panel = observer(function Panel({ simulator, children }: PanelProps) {
  const reminders = simulator.reminders.map(({ at, text }) => `${when.format(at)} · ${text}`);
  return (
    <div className="panel">
      <header>
        <h2>Play the phone</h2>
        <p>Set what a browser lacks.</p>
      </header>
      {Object.entries(CHOICES).map(([name, { legend, options }]) => (
        <fieldset key={name}>
          <legend>{legend}</legend>
          <div className="segments">
            {Object.entries<unknown>(options).map(([label, value]) => (
              <label key={label}>
                <input
                  type="radio"
                  name={name}
                  checked={simulator.settings[name as keyof PhoneSettings] === value}
                  onChange={() => simulator.set({ [name]: value })}
                />
                {label}
              </label>
            ))}
          </div>
        </fieldset>
      ))}
      <div className="actions">
        <button disabled={simulator.away} onClick={() => simulator.leave()}>
          Leave the app for a while
        </button>
        {children}
      </div>
      <div>
        <Log title="Reminders scheduled" lines={reminders} />
        <Log title="Links opened" lines={simulator.opened.toReversed()} />
      </div>
    </div>
  );
});

function Log({ title, lines }: { title: string; lines: string[] }) {
  return (
    <details name="log">
      <summary>
        {title} <span>{lines.length}</span>
      </summary>
      <ul>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
    </details>
  );
}
