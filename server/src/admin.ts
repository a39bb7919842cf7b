import { email } from '@diary/protocol';
import { admissionCode } from './accounts/admissionCode';
import { postponeErasures, scheduleErasure } from './accounts/deletion';
import type { Database } from './db/Database';
import { openDatabase } from './db/openDatabase';
import { reconcile } from './media/reconcile';
import { openStorage } from './media/storage/openStorage';
import { readSettings, type Settings } from './settings';

const usage = `With the server's settings in the environment:
  npm run admin -- invite EMAIL          print the invitation code for that address
  npm run admin -- erase EMAIL           erase that account in seven days, unless a phone cancels
  npm run admin -- reconcile [--apply]   compare the database with the storage, after a restore`;

type Command = (argument: string | undefined, settings: Settings, db: Database) => Promise<string>;

const commands: Record<string, Command> = {
  async invite(argument, { admission, serverSecret }) {
    if (admission !== 'invitation')
      throw new Error('Invitation codes work only with ADMISSION=invitation.');
    const code = admissionCode(serverSecret, 'invitation', addressIn(argument), Date.now());
    return `${code.replace(/\d{4}\B/g, '$& ')} admits that address for at least seven days.`;
  },

  async erase(argument, _, db) {
    const date = await scheduleErasure(db, addressIn(argument));
    if (!date) throw new Error('No account has that address.');
    return `That account will be erased at ${date.toISOString()}, unless one of its phones cancels.`;
  },

  async reconcile(argument, settings, db) {
    const apply = argument === '--apply';
    const storage = await openStorage(settings);
    const { missingCount, unlistedCount, orphanedPrefixes } = await reconcile(db, storage, apply);
    const outcome = apply
      ? `Applied. Scheduled erasures moved to seven days from now: ${await postponeErasures(db)}.`
      : 'Nothing was changed; add --apply to correct the database.';
    return [
      `Listed but not in storage: ${missingCount}. In storage but not listed: ${unlistedCount}.`,
      ...orphanedPrefixes.map((prefix) => `${prefix} belongs to no account, and is left as it is.`),
      outcome,
    ].join('\n');
  },
};

function addressIn(argument: string | undefined) {
  const { data } = email.safeParse(argument);
  if (!data) throw new Error('That command needs an email address.');
  return data;
}

try {
  const [name = '', argument] = process.argv.slice(2);
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) throw new Error(usage);
  const settings = readSettings(process.env);
  const { db, pool } = await openDatabase(settings);
  console.log(await command(argument, settings, db).finally(() => pool.end()));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
