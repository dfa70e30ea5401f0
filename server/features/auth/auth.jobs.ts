import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { Job } from '@server/lib/jobs';
import { userByEmail } from '../me/me.queries';
import { CODE_MINUTES, issueCode, type CodeRequest } from './auth.codes';
import { SESSION_IDLE_DAYS } from './auth.sessions';
import { codes, revokedTokens, sessions, throttles, type CodePurpose } from './auth.tables';

const REVOKED_TOKEN_RETENTION_DAYS = 730;

const USES: Record<CodePurpose, string> = {
  signup: 'finish creating your account',
  signin: 'sign in',
  reset: 'choose a new password',
};

/**
 * The code is made here rather than in the request. So it never waits readable in the queue, it is still fresh
 * after a mail outage, and the request does the same work whether or not the address has an account.
 */
export const sendCode: Job<CodeRequest> = {
  name: 'send_code',
  async run(services, request) {
    const { email, purpose } = request;
    const user = await userByEmail(services.db, email);
    if (user && purpose === 'signup') {
      return services.mailer.send({
        to: email,
        subject: 'You already have a Plumbline account',
        text: `Someone asked to create a Plumbline account for this address, which already has one.\n\nIf that was you, open Plumbline and sign in, or choose "Forgot password". If not, nothing has changed.`,
      });
    }
    if (!user && purpose !== 'signup') return;

    const code = await issueCode(services, request);
    const text = `Your Plumbline code is ${code}\n\nEnter it within ${CODE_MINUTES} minutes to ${USES[purpose]}. If you did not ask for it, ignore this message.`;
    await services.mailer.send({ to: email, subject: 'Your Plumbline code', text });
    // A retry would replace the code that has just been mailed.
    await services.sms
      ?.send({ accountEmail: email, text })
      .catch((err) => services.log.warn({ err }, 'SMS failed'));
  },
};

export const sweepExpired: Job = {
  name: 'sweep_expired_sign_ins',
  cron: '17 * * * *',
  async run({ db, now }) {
    await db.delete(codes).where(lt(codes.expiresAt, now()));
    await db.delete(throttles).where(lt(throttles.resetsAt, now()));
    await db
      .delete(revokedTokens)
      .where(lt(revokedTokens.revokedAt, subDays(now(), REVOKED_TOKEN_RETENTION_DAYS)));
    await db.delete(sessions).where(lt(sessions.refreshedAt, subDays(now(), SESSION_IDLE_DAYS)));
  },
};
