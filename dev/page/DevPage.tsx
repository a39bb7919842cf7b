import { observer } from 'mobx-react-lite';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import type { Simulator } from '../browser/Simulator';
import { HomeScreen } from './HomeScreen';
import { LinkBanner } from './LinkBanner';
import { Panel } from './Panel';
import './simulator.css';
import { UnlockPrompt } from './UnlockPrompt';

/** As in phoneScreen.css. */
const roomForPanel = matchMedia('(min-width: 800px)');

function onRoomChange(listener: () => void) {
  roomForPanel.addEventListener('change', listener);
  return () => roomForPanel.removeEventListener('change', listener);
}

interface DevPageProps {
  simulator: Simulator;
  sampleDiary: ReactNode;
  children: ReactNode;
}

/** The app on a phone's screen, and the panel: beside it, or behind a handle in a small window. */
export const DevPage = observer(function DevPage({
  simulator,
  sampleDiary,
  children,
}: DevPageProps) {
  const wide = useSyncExternalStore(onRoomChange, () => roomForPanel.matches);
  const [open, setOpen] = useState(false);
  const { away, opened, unlockRequest } = simulator;
  const link = opened.at(-1);
  return (
    <>
      <div className="phone">
        <div className="app" inert={away}>
          {children}
        </div>
        {link && <LinkBanner key={opened.length} link={link} />}
        {away && <HomeScreen onReturn={(skipMs) => simulator.comeBack(skipMs)} />}
      </div>
      <aside className="simulator" aria-label="Simulator">
        {!wide && (
          <button
            className="handle"
            aria-label="Dev panel"
            aria-expanded={open}
            onClick={() => setOpen(!open)}
          />
        )}
        {(wide || (open && !away)) && <Panel simulator={simulator}>{sampleDiary}</Panel>}
      </aside>
      {unlockRequest && !away && <UnlockPrompt {...unlockRequest} />}
    </>
  );
});
