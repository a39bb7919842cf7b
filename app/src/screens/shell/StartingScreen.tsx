import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { HelpLink } from '../HelpLink';

/** Usually gone within a frame or two. If the keychain hangs, help is still a tap away. */
export function StartingScreen(): ReactNode {
  return <Screen action={<HelpLink />}>{null}</Screen>;
}
