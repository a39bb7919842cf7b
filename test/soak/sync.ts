import { parseArgs } from 'node:util';
import { runHistory } from '../support/histories/runHistory';

const { values } = parseArgs({
  options: { from: { type: 'string', default: '1' }, count: { type: 'string', default: '20000' } },
});
const [from, count] = [Number(values.from), Number(values.count)];

let failed = 0;
for (let done = 1; done <= count; done++) {
  await runHistory(from + done - 1).catch((error: Error) => {
    console.error(count === 1 ? error : error.message);
    failed++;
  });
  if (done % 1000 === 0) console.log(`${done} of ${count} histories`);
}
console.log(`${count - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
