import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runHistory } from '../support/histories/runHistory';

const { values } = parseArgs({
  options: { from: { type: 'string', default: '1' }, count: { type: 'string', default: '20000' } },
});
const firstSeed = Number(values.from);
const historyCount = Number(values.count);
const workerCount = Math.min(availableParallelism(), historyCount);

async function runPrimary() {
  let passedCount = 0;
  cluster.on('message', () => {
    passedCount++;
    if (passedCount % 1000 === 0) console.log(`${passedCount} of ${historyCount} histories`);
  });
  const workers = Array.from({ length: workerCount }, (_, index) =>
    cluster.fork({ WORKER_INDEX: index }),
  );
  await Promise.all(workers.map((worker) => once(worker, 'disconnect')));
  console.log(`${passedCount} passed, ${historyCount - passedCount} failed`);
  process.exitCode = passedCount === historyCount ? 0 : 1;
}

async function runWorker(workerIndex: number) {
  for (let index = workerIndex; index < historyCount; index += workerCount) {
    try {
      await runHistory(firstSeed + index);
      cluster.worker!.send('passed');
    } catch (error) {
      console.error(historyCount === 1 ? error : (error as Error).message);
    }
  }
  cluster.worker!.disconnect();
}

if (cluster.isPrimary) await runPrimary();
else await runWorker(Number(process.env.WORKER_INDEX));
