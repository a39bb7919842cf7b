import { useState, type ReactNode } from 'react';
import { SYSTEM_SETTINGS } from '../browser/Simulator';

/** Says for a moment what a phone would have opened. Nothing is ever dialled from here. */
export function LinkBanner({ link }: { link: string }): ReactNode {
  const [gone, setGone] = useState(false);
  if (gone) return null;
  return (
    <p className="simulator banner" role="status" onAnimationEnd={() => setGone(true)}>
      {link === SYSTEM_SETTINGS
        ? 'A phone would open its settings. Here, permissions are behind the icon in the address bar.'
        : `A phone would now open ${link}`}
    </p>
  );
}
