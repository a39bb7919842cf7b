import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { ByteSource } from '../../app/src/core/ports/ByteSource';
import { systemClock } from '../../app/src/core/systemClock';
import { previewOf } from '../../app/src/core/transfer/import/preview';
import { readFile } from '../../app/src/core/transfer/import/readFile';
import { dateOrders, firstAnswers, scaleOf } from '../../app/src/core/transfer/import/Reading';
import { Pace } from '../../app/src/core/transfer/Pace';

const usage = `Usage: npm run -s import:preview -- FILE [--dates=${dateOrders.join('|')}] [--scale=WORST..BEST]`;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { dates: { type: 'string' }, scale: { type: 'string' } },
  });
  const [path, ...more] = positionals;
  const dateOrder = dateOrders.find((order) => order === values.dates) ?? null;
  const [worst = '', best = ''] = values.scale?.split('..') ?? [];
  const scale = scaleOf(worst, best);
  if (!path || more.length > 0 || (values.dates && !dateOrder) || (values.scale && !scale))
    throw new Error(usage);
  // npm runs scripts from the project's root.
  return { path: resolve(process.env.INIT_CWD ?? '', path), dateOrder, scale };
}

async function preview(): Promise<object> {
  const { path, dateOrder, scale } = readArguments();
  await using handle = await open(path);
  const file: ByteSource = {
    size: (await handle.stat()).size,
    async read(position, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    },
  };

  const pace = new Pace(systemClock, new AbortController().signal);
  const reading = await readFile(file, pace);
  const { questions } = reading;
  const answers = { ...firstAnswers(questions), dateOrder, ...(scale && { scale }) };
  const { entries, days, skipped } = await previewOf(reading, answers, pace);
  const unknownDateOrder = dateOrder ? null : questions.dateOrder;
  return {
    kind: reading.kind,
    entries: entries.length,
    days: days.length,
    firstDay: unknownDateOrder ? null : (days.at(0) ?? null),
    lastDay: unknownDateOrder ? null : (days.at(-1) ?? null),
    moodSum: entries.reduce((sum, { mood }) => sum + (mood ?? 0), 0),
    tagUses: entries.reduce((sum, { tagNames }) => sum + tagNames.length, 0),
    videos: entries.filter(({ video }) => video).length,
    unknownMoods: questions.moodNames.map(({ name }) => name),
    questions: [
      unknownDateOrder &&
        `Day and month could be swapped: is ${unknownDateOrder.written} ${unknownDateOrder.options.map(({ order, day }) => `${day} (--dates=${order})`).join(' or ')}?`,
      !answers.scale &&
        `Moods run from ${questions.scale?.least} to ${questions.scale?.greatest}: on what scale (--scale=WORST..BEST)?`,
    ].filter(Boolean),
    otherColumns: questions.otherColumns,
    remarks: reading.remarks,
    skipped,
  };
}

try {
  console.log(JSON.stringify(await preview(), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
