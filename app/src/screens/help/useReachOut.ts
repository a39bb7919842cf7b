import { useState } from 'react';
import { numberIn } from '../../core/care/numberIn';
import { useCore } from '../context';

interface ReachOut {
  call: (phoneText: string) => void;
  text: (phoneText: string) => void;
  visit: (site: string) => void;
  /** What to do instead, when the phone could not. It has to stay on screen, so it is no toast. */
  problem: string | null;
}

export function useReachOut(): ReachOut {
  const { links } = useCore().ports;
  const [problem, setProblem] = useState<string | null>(null);

  const open = (url: string, instead: string): void => {
    setProblem(null);
    links
      .open(url)
      .catch(() => setProblem(`That did not open here. You can ${instead} from any phone.`));
  };

  return {
    call: (phoneText) => open(`tel:${numberIn(phoneText)}`, `call ${phoneText}`),
    text: (phoneText) => open(`sms:${numberIn(phoneText)}`, `text ${phoneText}`),
    visit: (site) => open(`https://${site}`, `visit ${site}`),
    problem,
  };
}
