import { z } from 'zod';
import { schemas } from '../diary/records';

// What docs/import-export.md describes. Unlike the backup it is for people and other programs, so it
// names tags outright and has no stamps or tombstones.

export const DIARY_FILE = 'diary.json';
export const FORMAT = 'video-diary';
export const VERSION = 1;

export const fileEntry = schemas.entries
  .omit({ stamps: true, tagIds: true, container: true, remote: true, importId: true })
  .extend({
    utcOffsetMin: z.number().min(-1440).max(1440),
    tags: z.array(z.string()),
    /** Its path in the archive. */
    video: z.string().nullable(),
  });

/** All but the entries. */
export const fileHead = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  exportedAt: z.iso.datetime(),
  tags: z.array(schemas.tags.pick({ name: true, color: true })),
  crisisNotes: z.array(schemas.crisisNotes.omit({ id: true, stamps: true })),
  crisisContacts: z.array(schemas.crisisContacts.omit({ id: true, stamps: true })),
  messageClipId: z.string().nullable(),
  points: z.array(schemas.points.omit({ id: true, stamps: true })),
  extracts: z.array(schemas.extracts.omit({ id: true, stamps: true })),
  appointments: z.array(schemas.appointments.omit({ id: true, stamps: true })),
});

/** The crisis plan and the appointment notes. */
export const planKinds = [
  'crisisNotes',
  'crisisContacts',
  'points',
  'extracts',
  'appointments',
] as const;

export type FileEntry = z.infer<typeof fileEntry>;
export type FileHead = z.infer<typeof fileHead>;
