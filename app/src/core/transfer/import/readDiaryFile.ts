import { z } from 'zod';
import { counted } from '../../diary/text';
import { fileEntry, fileHead, FORMAT, VERSION } from '../diaryFile';
import { Refusal } from '../Refusal';
import type { ZipMember } from '../zip/readZip';
import { requireRowCount } from './importLimits';
import { noQuestions, type Incoming, type Reading, type Skipped } from './Reading';

const envelope = z.looseObject({
  format: z.literal(FORMAT),
  version: z.int(),
  entries: z.array(z.custom<{ durationSec?: unknown; video?: unknown } | null>()),
});

type MemberAt = (path: string) => ZipMember | undefined;

/** Our own `diary.json`, from an archive or alone. */
export function readDiaryFile(json: string, memberAt: MemberAt): Reading {
  const file = parse(json);
  if (file.version > VERSION)
    throw new Refusal('A newer version of the app made this export. Update the app to import it.');
  const { data: head } = fileHead.safeParse(file);
  if (!head) throw new Refusal('This export has been altered or damaged. Export it again.');
  requireRowCount(file.entries.length);

  const withoutVideo = file.entries.filter(
    (entry) => entry?.durationSec && !(typeof entry.video === 'string' && memberAt(entry.video)),
  ).length;
  return {
    kind: 'Video Diary export',
    questions: noQuestions,
    rows: file.entries.map((raw, index) => () => readEntry(raw, index, memberAt)),
    remarks:
      withoutVideo === 0
        ? []
        : [
            `This file has no video for ${counted(withoutVideo, 'clip')}. Such a clip becomes a check-in, until you import a ZIP that has its video.`,
          ],
    head,
  };
}

function parse(json: string): z.infer<typeof envelope> {
  try {
    return envelope.parse(JSON.parse(json));
  } catch {
    throw new Refusal(
      'This JSON is not a whole Video Diary export. From another app, export a CSV with a date column and a mood column.',
    );
  }
}

function readEntry(raw: unknown, index: number, memberAt: MemberAt): Incoming | Skipped {
  const { data, error } = fileEntry.safeParse(raw);
  if (!data) {
    const field = String(error.issues[0]?.path[0] ?? 'content');
    return { where: `Entry ${index + 1}`, reason: `Its ${field} is missing or not valid.` };
  }
  const { id, tags, video: path, durationSec, ...fields } = data;
  const member = path === null ? undefined : memberAt(path);
  const quickTime = path?.endsWith('.mov') && ({ container: 'mov' } as const);
  return {
    ...fields,
    formerId: id,
    tagNames: tags,
    video: member && durationSec !== null ? { member, durationSec, ...quickTime } : undefined,
  };
}
