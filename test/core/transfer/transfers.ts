import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { bytesSource } from '../../../app/src/core/media/bytesSource';
import { Exporter } from '../../../app/src/core/transfer/export/Exporter';
import { Importer } from '../../../app/src/core/transfer/import/Importer';
import { previewOf } from '../../../app/src/core/transfer/import/preview';
import { readFile } from '../../../app/src/core/transfer/import/readFile';
import { firstAnswers, type Answers } from '../../../app/src/core/transfer/import/Reading';
import { Pace } from '../../../app/src/core/transfer/Pace';
import { TestClock } from '../../support/TestClock';
import type { TestPhone } from '../../support/TestPhone';

type File = string | Uint8Array;

const sourceOf = (file: File) =>
  bytesSource(typeof file === 'string' ? new TextEncoder().encode(file) : file);

export const sample = (name: string) =>
  readFileSync(new URL(`../../fixtures/import/${name}`, import.meta.url));

/** A Daylio backup with one entry, at 08:15 on 1 March 2024. */
export function createBackupWithCustomMood() {
  const backup = {
    customMoods: [{ id: 6, custom_name: 'foggy ', mood_group_id: 4 }],
    dayEntries: [
      { year: 2024, month: 2, day: 1, hour: 8, minute: 15, mood: 6, note: 'Slow start' },
    ],
  };
  return zipSync({ 'backup.daylio': strToU8(btoa(JSON.stringify(backup))) });
}

export const testPace = () => new Pace(new TestClock(), new AbortController().signal);

export async function preview(file: File, answers: Partial<Answers> = {}) {
  const reading = await readFile(sourceOf(file), testPace());
  const answered = { ...firstAnswers(reading.questions), ...answers };
  return { ...reading, ...(await previewOf(reading, answered, testPace())) };
}

/** Stops at the questions or the preview. */
export async function choose(phone: TestPhone, file: File) {
  const { files, documents } = phone.ports;
  const source = sourceOf(file);
  files.put(files.scratch.uri('picked'), new Uint8Array());
  documents.toPick = { ...source, name: 'history', release: () => files.scratch.remove('picked') };
  const importer = new Importer(phone.session);
  await importer.choose();
  return importer;
}

export async function importInto(phone: TestPhone, file: File, answers?: Partial<Answers>) {
  const importer = await choose(phone, file);
  if (answers) await importer.showPreview(answers);
  await importer.import();
  if (importer.job.failure) throw importer.job.failure;
  return importer;
}

export const exporterOn = (phone: TestPhone, unlocks = true) =>
  new Exporter(phone.session, { confirm: async () => unlocks });

export async function exportZip(phone: TestPhone, exporter = exporterOn(phone)) {
  await exporter.exportEverything();
  if (exporter.job.failure) throw exporter.job.failure;
  await exporter.save();
  return phone.ports.documents.shared.at(-1)!.bytes;
}
