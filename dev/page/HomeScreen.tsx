import type { ReactNode } from 'react';

const RETURNS = { 'Come back now': 0, '1 minute later': 60_000, '3 minutes later': 180_000 };

export function HomeScreen({ onReturn }: { onReturn: (skipMs: number) => void }): ReactNode {
  return (
    <div className="simulator home">
      <h2>You have left the app</h2>
      <p>It is in the background until you come back.</p>
      {Object.entries(RETURNS).map(([label, skipMs]) => (
        <button key={label} onClick={() => onReturn(skipMs)}>
          {label}
        </button>
      ))}
    </div>
  );
}
