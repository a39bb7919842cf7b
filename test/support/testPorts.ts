import { memoryPorts } from './memoryPorts';
import { nodeCrypto } from './nodeCrypto';
import { TestClock } from './TestClock';

/** One phone's hardware, in memory. Two cores made from it in turn are that phone, relaunched. */
export const testPorts = () => ({ ...memoryPorts(), clock: new TestClock(), crypto: nodeCrypto });

export type TestPorts = ReturnType<typeof testPorts>;
