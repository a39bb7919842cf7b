import type { Content } from '../Content';
import { Refusal } from '../Refusal';

/** Refuses anything but UTF-8, as a guess at the encoding could garble a diary without anyone noticing. */
export async function textOf(content: Content): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (bytes?: Uint8Array): string => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new Refusal(
        'This file is not UTF-8 text, a Daylio backup or a Video Diary export. If it comes from a spreadsheet, save it again as “CSV UTF-8”.',
      );
    }
  };
  const parts: string[] = [];
  await content(async (bytes) => void parts.push(decode(bytes)));
  return parts.join('') + decode();
}
