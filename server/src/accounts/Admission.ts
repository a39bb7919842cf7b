import type { SignUpRequest } from '@diary/protocol';
import { createTransport } from 'nodemailer';
import type { Database } from '../db/Database';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';
import { admissionCode, validCodes } from './admissionCode';
import type { Attempts } from './Attempts';

const MAILS_PER_WINDOW = 3;
const smtpTimeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** Decides who may sign up, without showing who already has. */
export class Admission {
  constructor(
    private readonly db: Database,
    private readonly attempts: Attempts,
    private readonly settings: Settings,
  ) {}

  async admit({ email, code }: SignUpRequest, source: string): Promise<void> {
    const { admission, serverSecret, signUpsPerAddress } = this.settings;
    if ((await this.attempts.count('sign-up', source)) > signUpsPerAddress)
      throw new Refusal('rate-limited');
    if (admission === 'open') return;

    if (!code) {
      if (admission === 'invitation') throw new Refusal('invitation-required');
      await this.sendMailWithinLimit(email);
      throw new Refusal('mailed-code-required');
    }

    const isRight = async () =>
      validCodes(serverSecret, admission, email, Date.now()).includes(code.replace(/[\s-]/g, ''));
    if (!(await this.attempts.guess(source, `code ${email}`, isRight)))
      throw new Refusal('wrong-code');
  }

  /** Only delivered mail counts, so past the limit a valid code is already in that inbox. */
  private async sendMailWithinLimit(email: string) {
    const mailCount = await this.attempts.count('mail', email);
    let isDelivered = false;
    try {
      if (mailCount > MAILS_PER_WINDOW) return;
      await this.mail(email);
      isDelivered = true;
    } finally {
      if (!isDelivered) await this.attempts.decrementCount('mail', email);
    }
  }

  /** One mail either way. Others may read that inbox, so it does not say what the account is for. */
  private async mail(email: string) {
    const { smtpUrl, mailFrom, serverSecret } = this.settings;
    const registered = await this.db
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    const news = registered
      ? 'This address already has an account, so it needs no code. Choose "Sign in" in the app.'
      : `Your code is ${admissionCode(serverSecret, 'mail', email, Date.now())}. Enter it within 15 minutes.`;
    await createTransport({ url: smtpUrl, ...smtpTimeouts }).sendMail({
      from: mailFrom,
      to: { name: '', address: email },
      subject: 'The code you asked for',
      text: `${news}\n\nIf you did not ask for this, you can ignore it.\n`,
    });
  }
}
