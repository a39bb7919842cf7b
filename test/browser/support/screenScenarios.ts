import { expect, type FileChooser } from '@playwright/test';
import type { TestServer } from '../../support/server';
import { corruptMetadata } from './corruptMetadata';
import { EMAIL, PASSWORD, type Phone } from './Phone';
import type { ScreenChecker } from './ScreenChecker';
import { LONG_EMAIL, seedEdgeCaseDiary } from './seedEdgeCaseDiary';

interface ScenarioContext {
  phone: Phone;
  anotherPhone: () => Promise<Phone>;
  server: TestServer;
  checker: ScreenChecker;
}

/** Together these open every screen and dialog. Add each new screen to one of them. */
export const screenScenarios = {
  'sign-up and recording': visitOnboardingScreens,
  'Diary and Insights': visitDiaryScreens,
  'appointment and Presentation': visitAppointmentScreens,
  'help and lock': visitHelpAndLockScreens,
  Settings: visitSettingsScreens,
  import: visitImportScreens,
  'restore, export and account': visitAccountScreens,
  'local diary recovery': visitLocalDiaryScreens,
};

/** Neither its date order nor its mood scale can be inferred. */
const AMBIGUOUS_CSV = {
  name: 'moods.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Date;Mood;Sleep\n01/02/2024;7;8 h\n03/02/2024;2;'),
};

async function selectImportFile(phone: Phone, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await fileChooser).setFiles(file);
}

async function visitOnboardingScreens({ phone, server, checker }: ScenarioContext) {
  await server.restart({ admission: 'invitation' });
  await phone.launch();
  await checker.checkScreen('A quiet place to say how you are');
  await checker.openScreen('Need help now?', 'Help now');
  await checker.openAndCloseScreen('Change country', 'Where are you?');
  await phone.tap('Close help');
  await checker.openAndCloseScreen('Change server', 'Your server');
  await checker.openAndCloseScreen('Forgot password?', 'No recovery code?');
  await phone.field('Email').fill(EMAIL);
  await checker.openScreen('Create account', /^A little longer/);
  await phone.field('Password').fill(PASSWORD);
  await checker.openScreen('Create account', 'Enter your invitation');
  await phone.field('Invitation code').fill(await server.invite(EMAIL));
  await checker.openScreen('Continue', /^No entries yet/);

  await phone.openTab('Insights');
  await checker.checkScreen(/^Record a few more/);
  await phone.set({ freeBytes: 1e6, network: 'none' });
  await checker.openScreen('Record', 'Not enough storage to record');
  await phone.set({ freeBytes: null });
  await phone.openTab('Exercises');
  await checker.checkScreen(/^Questions to answer/);
  await checker.openScreen(/^Mealtimes lately/, 'Earlier answers');
  await checker.openScreen('Record answer', 'Next prompt');
  await phone.tap('Hide self-view');
  await checker.openScreen('Start recording', /^0:(?!0[01])/);
  await checker.openScreen('Stop recording', 'Review');
  await checker.openScreen('Discard', 'Discard this recording?');
  await checker.openScreen('Decide later', 'An unsaved recording');
  await phone.tap('Review recording');
  await checker.openScreen('Save', /^Choose a mood first/);
  await phone.save();
  await checker.checkScreen('1 clip not backed up yet');
  await phone.page.context().clearPermissions();
  await phone.launch();
  await phone.openTab('Record');
  await checker.checkScreen('Open settings');
}

async function visitDiaryScreens({ phone, checker }: ScenarioContext) {
  await seedEdgeCaseDiary(phone);
  await checker.openScreen('Not now', 'Diary');
  await checker.openAndCloseScreen(/^Sort/, 'Oldest first');
  await checker.openAndCloseScreen('Exercise', 'Relationships');
  await checker.openAndCloseScreen('Dates', '90 days');
  await checker.openScreen('Tags', 'Manage tags');
  await phone.tapOption(/^talking things/);
  await phone.tapOption('משפחה');
  await checker.openScreen('Show 2 entries', '2 entries');
  await phone.field('Search').fill('nothing like it');
  await checker.checkScreen('No entries match');
  await phone.tap('Show all entries');

  await checker.openScreen(/^Awake since/, 'Uploaded');
  await checker.openAndCloseScreen('Delete', 'Delete this clip?');
  await checker.openAndCloseScreen('Edit', 'How were you feeling?');
  await phone.tap('Back');
  await phone.field('Search').fill('يوم هادئ');
  await checker.openAndCloseScreen(/^يوم هادئ/, 'Note');
  await checker.openScreen('Check in', 'How are you feeling?');
  await phone.tapOption('Earlier');
  await checker.checkScreen('Which day?');
  await phone.tap('Close');
  await phone.describe();
  await checker.openScreen('Back', 'Leave without saving?');
  await phone.tap('Leave');

  await phone.openTab('Insights');
  await checker.checkScreen('Mood by tag');
  await checker.openAndCloseScreen('Mood as a list', 'Mood');
  await phone.tapOption('All time');
  await checker.checkScreen(/^Each point is/);
  await phone
    .button(/^\w+ \d{4}, Mood/)
    .last()
    .click();
  await checker.checkScreen(/^Show \d+ entr/);
}

async function visitAppointmentScreens({ phone, checker }: ScenarioContext) {
  await seedEdgeCaseDiary(phone);
  await checker.openAndCloseScreen('Next appointment', 'Find a clip in my diary');
  await checker.openScreen('Select clips', /^Choose clips/);
  await phone.tapOption(/^Awake since/);
  await checker.checkScreen('Present 1 clip');
  await phone.tap('Cancel');
  await phone.tap(/^Private clip/);
  await checker.openAndCloseScreen('Present', 'Present this private clip?');
  await phone.tap('Back');
  await phone.tap(/^Awake since/);
  await phone.tapOption('For my next appointment');
  await checker.openAndCloseScreen(/^Part to play/, 'Start here');
  await phone.tap('Back');

  await checker.openScreen('Next appointment', 'Everything is on this phone');
  await checker.openAndCloseScreen(/^Edit Woke early/, 'Something to say');
  await phone.tap('Preview and present');
  await phone.tapOption('Show my tags');
  await checker.checkScreen('Preview');
  await checker.openScreen('Present', 'Summary');
  await phone.tap('Play 1 clip');
  await checker.openScreen('Pause', 'Clip 1 of 1');
  await checker.openScreen('Next', 'That is everything');
  await phone.button('Hold to leave').press('Enter');
  await checker.checkScreen('Leave the presentation?');
  await checker.openScreen('Leave', 'Is the appointment over?');
  await checker.openScreen('Finish', 'Past appointments');
  await checker.openAndCloseScreen(/^Note what was agreed/, 'What was agreed');
  await checker.openAndCloseScreen(/^Delete, /, 'Delete this appointment?');
}

async function visitHelpAndLockScreens({ phone, checker }: ScenarioContext) {
  await seedEdgeCaseDiary(phone);
  await phone.tap(/^Awake since/);
  await checker.openScreen(/Crisis exercise$/, 'Earlier answers');
  await checker.openScreen('Edit my plan', 'My plan and people');
  await checker.openScreen(/^A message from you/, /^What would you want to hear/);
  await checker.openScreen('Choose a clip', 'Private clip');
  await checker.openScreen(/^Awake since/, 'Waiting on Help now');
  await phone.launch();
  await checker.openScreen('Need help now?', 'A message from you');
  await checker.openScreen('Play a message from you', 'My plan');
  await phone.tap('Close help');

  await phone.openTab('Settings');
  await phone.tapOption(/^App lock/);
  await phone.answerBiometrics();
  await phone.leave();
  await phone.comeBack(180_000);
  await phone.answerBiometrics('Cancel');
  await checker.checkScreen('Locked');
  await phone.set({ passcode: false });
  await checker.openScreen('Unlock', 'Forgot password?');
  await phone.field('Password').fill(PASSWORD);
  await phone.tap('Unlock');
  await phone.tapOption(/^App lock/);
  await checker.checkScreen(/^This phone no longer has a passcode/);
  await phone.tap('Close');

  await phone.page.evaluate(() => {
    Object.defineProperty(window.dev.core.session, 'crisisPlan', { value: undefined });
  });
  await checker.openScreen(/^My plan and people/, 'Something went wrong in the app');
}

async function visitSettingsScreens({ phone, server, checker }: ScenarioContext) {
  await seedEdgeCaseDiary(phone);
  await phone.tap('Not now');
  await phone.openTab('Settings');
  await checker.checkScreen('Account');
  await checker.openScreen(/^Recovery code/, 'Continue');
  await phone.field('Password').fill(PASSWORD);
  await checker.openScreen('Continue', 'Copy');
  await checker.openAndCloseScreen('Make a new code', 'Make a new code?');
  await phone.tap('Back');
  await phone.tap(/^Backup key/);
  await phone.field('Password').fill(PASSWORD);
  await checker.openAndCloseScreen('Continue', 'Copy');
  await checker.openScreen('Change password', 'Set new password');
  await checker.openAndCloseScreen('Forgot password?', 'Unlock this phone');
  await phone.tap('Back');

  await phone.set({ notificationsAllowed: false, network: 'mobile' });
  await phone.tap(/^Reminder/);
  await phone.tapOption(/^Remind me/);
  await checker.checkScreen('Open settings');
  await phone.tap('Back');
  await checker.openScreen(/^Tags/, 'medication');
  await checker.openScreen(/^talking things/, 'Edit tag');
  await checker.openAndCloseScreen('Delete tag', 'Remove from every entry');
  await phone.tap('Close');
  await phone.tap('Back');
  await checker.openScreen(/^Backup and space/, 'Is it all there?');
  await checker.openAndCloseScreen('Check my backup', 'Use mobile data?');
  await corruptMetadata(phone, server);
  await checker.checkScreen('Replace the damaged copy');
  await checker.openScreen('Replace the damaged copy', 'Replace the damaged copy?');
}

async function visitImportScreens({ phone, checker }: ScenarioContext) {
  await phone.signUp();
  await phone.openTab('Settings');
  await checker.openScreen(/^Import,/, 'Daylio');
  await selectImportFile(phone, AMBIGUOUS_CSV);
  await checker.checkScreen('What scale did you use?');
  await phone.tap('Back');
  await selectImportFile(phone, 'test/fixtures/import/daylio-2019-custom-moods.csv');
  for (const name of ['foggy', 'so-so', 'wired']) await phone.tapOption(`Leave out ${name}`);
  await checker.checkScreen('About your file');
  await checker.openScreen('See the preview', /rows will be left out$/);
  await checker.openAndCloseScreen(/^Import \d/, 'Imported');
  await checker.checkScreen('Earlier imports');
  await checker.openScreen(/^Undo the import/, 'Undo this import?');
}

async function visitAccountScreens({ phone, anotherPhone, server, checker }: ScenarioContext) {
  const firstPhone = await anotherPhone();
  await seedEdgeCaseDiary(firstPhone);
  await phone.page.context().route('**/meta*.json', (route) => route.abort());
  await phone.signIn(LONG_EMAIL);
  await checker.checkScreen('Your diary could not be restored yet');
  await phone.page.context().unrouteAll();
  await phone.page.context().route('**/meta*.json', () => {});
  await phone.launch();
  await checker.checkScreen('Restoring your diary…');
  await phone.page.context().unrouteAll();
  await server.sql(`update accounts set erasure_at = '2100-01-14 12:00Z'`);
  await phone.launch();
  await phone.backedUp();
  await checker.checkScreen('Your account is due to be erased');
  await phone.tap('Keep my account');

  await phone.openTab('Settings');
  await checker.openScreen(/^Signed-in phones/, 'This phone');
  await checker.openAndCloseScreen(/^Sign out .*Last used/, 'Sign it out');
  await phone.tap('Back');
  await phone.set({ network: 'none' });
  await checker.openAndCloseScreen(/^Signed-in phones/, 'Your phones could not be listed');
  await checker.openAndCloseScreen('Sign out', 'Sign out?');
  await checker.openScreen(/^Export everything/, 'In the ZIP');
  await checker.openAndCloseScreen('Make my export', 'Videos that are not in it');
  await phone.openTab('Diary');
  await checker.openScreen(/^Awake since/, 'Available when online');
  await checker.openAndCloseScreen('Present', '1 clip is not on this phone');
  await phone.tap('Back');

  await phone.set({ network: 'wifi' });
  await server.sql("update devices set state = 'refused'");
  await phone.launch();
  await checker.checkScreen('Please sign in again');
  await phone.field('Password').fill(PASSWORD);
  await checker.openScreen('Open the diary on this phone', 'Opened without the server');
  await phone.tap('Back to sign-in');
  await phone.signIn(LONG_EMAIL);
  await phone.openTab('Settings');
  await checker.openScreen('Delete all data', 'Keep a copy first?');
  await phone.field('Password').fill(PASSWORD);
  await checker.openScreen('Delete all data', 'Delete your account and diary?');
  await checker.openScreen('Delete for good', 'Create account');
}

async function visitLocalDiaryScreens({ phone, server, checker }: ScenarioContext) {
  // Two sign-ups with the same credentials leave two diaries on the phone.
  for (let count = 0; count < 2; count++) {
    await phone.signUp();
    await phone.seed([{ mood: 3 }]);
    await phone.backedUp();
    await server.sql('truncate accounts cascade');
    await phone.launch();
    await expect(phone.heading('Please sign in again')).toBeVisible();
  }
  await phone.field('Password').fill(PASSWORD);
  await checker.openAndCloseScreen('Open the diary on this phone', 'Which diary?');

  await phone.signUp();
  await phone.page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Simulated indexedDB.open failure');
    };
  });
  await phone.launch();
  await checker.checkScreen('Your diary could not be opened just now');
}
