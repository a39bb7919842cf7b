import { setMaxListeners } from 'node:events';
import { memoryPorts } from './memoryPorts';
import { nodeCrypto } from './nodeCrypto';
import { TestClock } from './TestClock';

// Each part of a session listens for its end, which Node would report as a leak.
setMaxListeners(50);

/** One phone's hardware, in memory. Two cores made from it in turn are that phone, relaunched. */
export const testPorts = () => ({ ...memoryPorts(), clock: new TestClock(), crypto: nodeCrypto });

export type TestPorts = ReturnType<typeof testPorts>;
