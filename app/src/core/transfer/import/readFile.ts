import { strFromU8 } from 'fflate';
import type { ByteSource } from '../../ports/ByteSource';
import { contentOf } from '../Content';
import { DIARY_FILE } from '../diaryFile';
import type { Pace } from '../Pace';
import { Refusal } from '../Refusal';
import { readZip } from '../zip/readZip';
import { readCsv } from './csv/readCsv';
import { importLimits, requireSize } from './importLimits';
import { readDaylioBackup } from './readDaylioBackup';
import { readDiaryFile } from './readDiaryFile';
import type { Reading } from './Reading';
import { textOf } from './textOf';

const DAYLIO_FILE = 'backup.daylio';

/** Goes by what is in the file, since mail and cloud drives change names. Rejects with a `Refusal`. */
export async function readFile(file: ByteSource, pace: Pace): Promise<Reading> {
  if (file.size === 0) throw new Refusal('This file is empty. Export or save it again.');
  const start = strFromU8(await file.read(0, Math.min(file.size, 16)), true);
  if (start.startsWith('PK\x03\x04')) return readArchive(file, pace);

  const isJson = /^\W*\{/.test(start);
  requireSize(file.size, isJson ? importLimits.jsonBytes : importLimits.csvBytes);
  const text = await textOf(contentOf(file, pace.part(0, 0.3)));
  return isJson ? readDiaryFile(text, () => undefined) : readCsv(text, pace.part(0.3, 1));
}

async function readArchive(file: ByteSource, pace: Pace): Promise<Reading> {
  const members = await readZip(file, pace);
  for (const [path, member] of members) {
    // An export that was unpacked and zipped again has a folder around it.
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    const name = path.slice(folder.length);
    if (name !== DIARY_FILE && name !== DAYLIO_FILE) continue;

    requireSize(member.size, importLimits.jsonBytes);
    const text = await textOf(member.content(pace.part(0, 0.5)));
    return name === DIARY_FILE
      ? readDiaryFile(text, (video) => members.get(folder + video))
      : readDaylioBackup(text, pace.part(0.5, 1));
  }
  throw new Refusal(
    'This file is not a Daylio backup or a Video Diary export. If it is a spreadsheet, save it as “CSV UTF-8”. If it is a ZIP with a CSV inside, unpack it first.',
  );
}
