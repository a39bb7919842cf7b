import { startMailbox } from '../support/startMailbox';
import { EMAIL, PASSWORD, type Phone } from './support/Phone';
import { storedFiles } from './support/storedFiles';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'lantern orchard tide';
const clip = { mood: 4, durationSec: 2, title: 'By the canal' } as const;

async function welcome(phone: Phone, action: string, password = PASSWORD, email = EMAIL) {
  await phone.field('Email').fill(email);
  await phone.field('Password').fill(password);
  await phone.tap(action);
}

async function signOut(phone: Phone) {
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

async function expectClipToPlay(phone: Phone) {
  await phone.entries.click();
  await phone.tap('Play');
  const position = () =>
    phone.page.locator('video').evaluate((v: HTMLVideoElement) => v.currentTime);
  await expect.poll(position).toBeGreaterThan(0);
}

test('a newcomer is guided through sign-up on a server that mails a code', async ({
  phone,
  server,
}) => {
  const mailbox = await startMailbox();
  await server.restart({ admission: 'mail', smtpUrl: mailbox.url, mailFrom: 'codes@example.org' });
  await phone.launch();
  await expect(phone.text(/Nobody else can reset your password/)).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Change server');
  await phone.field('Server address').fill('ftp://127.0.0.1');
  await phone.tap('Use this server');
  await expect(phone.text(/Enter the https address/)).toBeVisible();
  await phone.expectAccessible();
  await phone.field('Server address').fill(server.url);
  await phone.tap('Use this server');

  await welcome(phone, 'Create account', PASSWORD, 'diarist');
  await expect(phone.text(/Enter your email address/)).toBeVisible();
  await welcome(phone, 'Create account', 'heron');
  await expect(phone.text(/A little longer, please/)).toBeVisible();
  await welcome(phone, 'Create account', 'password123');
  await expect(phone.text(/easy to guess/)).toBeVisible();
  await phone.set({ network: 'none' });
  await welcome(phone, 'Sign in');
  await expect(phone.text("Can't reach sign-in, try again")).toBeVisible();
  await phone.set({ network: 'wifi' });

  await phone.tap('Create account');
  await phone.field('Code').fill('1234');
  await phone.tap('Continue');
  await expect(phone.text(/That code is not right/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Send it again');
  await expect(phone.text(/^Sent\./)).toBeVisible();
  mailbox.stop();
  await phone.field('Code').fill(mailbox.lastCode(EMAIL)!);
  await phone.tap('Continue');
  await expect(phone.text('No entries yet. Record your first clip.')).toBeVisible();
  await expect(phone.button('Show my code')).toBeHidden();
});

test('a recovery code brings the diary to a new phone, which signs the lost one out', async ({
  phone,
  page,
  anotherPhone,
}) => {
  await phone.signUp();
  await phone.seed([clip]);
  await phone.backedUp();
  await phone.tap('Show my code');
  await phone.expectAccessible();
  await phone.tap('Copy');
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await phone.tap('I have saved it');
  await expect(phone.entries).toHaveCount(1);
  await expect(phone.button('Show my code')).toBeHidden();
  await phone.backedUp();

  const next = await anotherPhone();
  await next.launch();
  await next.field('Email').fill(EMAIL);
  await next.tap('Forgot password?');
  await next.field('Recovery code').fill(code.slice(1));
  await next.field('New password').fill(NEW_PASSWORD);
  await next.tap('Set new password');
  await expect(next.text(/looks mistyped/)).toBeVisible();
  await next.expectAccessible();
  await next.field('Recovery code').fill(code.toLowerCase());
  await next.tap('Set new password');
  await expectClipToPlay(next);
  await next.tap('Back');

  await next.openTab('Settings');
  await next.tap(/^Signed-in phones/);
  await expect(next.text('This phone')).toBeVisible();
  await next.expectAccessible();
  await next.tap(/^Sign out .*Last used/);
  await next.tap('Sign it out');
  await expect(next.page.getByRole('dialog')).toBeHidden();
  await next.tap('Back');
  await phone.launch();
  await expect(phone.button('Create account')).toBeVisible();

  await next.tap(/^Recovery code/);
  await next.field('Password').fill(PASSWORD);
  await next.tap('Continue');
  await expect(next.text('That is not the right password.')).toBeVisible();
  await next.field('Password').fill(NEW_PASSWORD);
  await next.tap('Continue');
  const screen = next.page.getByRole('main');
  await expect(screen).toContainText(code.replaceAll('-', ''));
  await next.tap('Make a new code');
  await next.tap('Replace my code');
  await expect(screen).not.toContainText(code.replaceAll('-', ''));
});

test("the phone's own unlock replaces a forgotten password", async ({ phone, anotherPhone }) => {
  await phone.signUp();
  await phone.seed([clip]);
  await phone.backedUp();
  await phone.openTab('Settings');
  await phone.tap('Change password');
  await phone.field('Current password').fill(PASSWORD);
  await phone.field('New password').fill('soon to be forgotten');
  await phone.expectAccessible();
  await phone.tap('Set new password');

  await phone.tap('Change password');
  await phone.tap('Forgot password?');
  await phone.field('New password').fill(NEW_PASSWORD);
  await phone.expectAccessible();
  await phone.tap('Set new password');
  await phone.answerBiometrics();

  await phone.tap(/^Backup key/);
  await phone.field('Password').fill(NEW_PASSWORD);
  await phone.tap('Continue');
  await expect(phone.text(/^AGE-SECRET-KEY-1/)).toBeVisible();
  await phone.expectAccessible();

  const next = await anotherPhone();
  await next.launch();
  await welcome(next, 'Sign in', NEW_PASSWORD);
  await expectClipToPlay(next);
});

test("with the server's database emptied, the password still opens the diary", async ({
  phone,
  server,
}) => {
  await phone.signUp();
  await phone.seed([clip]);
  await phone.backedUp();
  await server.sql('truncate accounts cascade');
  await phone.launch();
  await expect(phone.heading('Please sign in again')).toBeVisible();
  await welcome(phone, 'Sign in');
  await expect(phone.text(/do not match an account/)).toBeVisible();
  await phone.tap('Open the diary on this phone');
  await expect(phone.button('Export my diary')).toBeVisible();
  await expectClipToPlay(phone);
});

test('signing out offline warns, and the next account sees and uploads nothing', async ({
  phone,
  server,
}) => {
  await phone.signUp();
  await phone.set({ network: 'none' });
  const [clipId] = await phone.seed([clip]);
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await expect(phone.text(/1 clip exists only on this phone/)).toBeVisible();
  await expect(phone.text(/You have not saved a recovery code/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Cancel');
  await signOut(phone);
  await expect(phone.field('Email')).toBeEmpty();

  await phone.set({ network: 'wifi' });
  await welcome(phone, 'Create account', PASSWORD, 'someone.else@example.com');
  await expect(phone.text('No entries yet. Record your first clip.')).toBeVisible();
  await phone.backedUp();
  expect((await storedFiles(server)).filter(({ name }) => name.includes(clipId!))).toEqual([]);

  await signOut(phone);
  await welcome(phone, 'Sign in');
  await expect(phone.entries).toHaveCount(1);
});

test("the operator's erasure can be stopped, and the user's own reaches every phone", async ({
  phone,
  anotherPhone,
  server,
}) => {
  await phone.signUp();
  await phone.seed([clip]);
  await phone.backedUp();
  await server.sql(`update accounts set erasure_at = '2100-01-14 12:00Z'`);
  const other = await anotherPhone();
  await other.signIn();
  await expect(other.text(/erase this account and its backup on 14 Jan 2100/)).toBeVisible();
  await other.expectAccessible();
  await other.tap('Keep my account');
  await expect(other.button('Keep my account')).toBeHidden();

  await other.openTab('Settings');
  await other.tap('Delete all data');
  await expect(other.button('Export first')).toBeVisible();
  await other.field('Password').fill(PASSWORD);
  await other.expectAccessible();
  await other.tap('Delete all data');
  await other.tap('Delete for good');
  await expect(other.button('Create account')).toBeVisible();
  await expect.poll(() => storedFiles(server)).toEqual([]);

  await phone.launch();
  await expect(phone.heading('This account was deleted')).toBeVisible();
  await expect(phone.button('Export my diary')).toBeVisible();
  await expect(phone.entries).toHaveCount(1);
  await phone.expectAccessible();
  await phone.tap('Erase it from this phone');
  await phone.tap('Erase from this phone');
  await phone.tap('Erase for good');
  await expect(phone.button('Create account')).toBeVisible();
  await expect(phone.button('Open the diary on this phone')).toBeHidden();
});

test('a clip is no longer shown as uploaded after its account is deleted on another phone', async ({
  phone,
  anotherPhone,
}) => {
  await phone.signUp();
  await phone.seed([clip]);
  await phone.backedUp();
  const otherPhone = await anotherPhone();
  await otherPhone.signIn();
  await otherPhone.page.evaluate(
    (password) => window.dev.core.account.deleteAll(password),
    PASSWORD,
  );

  await phone.launch();
  await expect(phone.entries).toHaveAccessibleName(/, Local$/);
});
