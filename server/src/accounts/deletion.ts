import type { DeletionRequestRow } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { forgetSubject } from '../http/rateLimits';
import { attemptEach } from '../jobs/attemptEach';
import { enqueue } from '../jobs/enqueue';
import { accountDeletedMail } from '../mail/messages';
import { removeFiles } from '../media/removeFiles';
import type { AccountWrite } from './accountWrite';

// The address must be gone within 15 days like everything else, even if no mail ever reaches it.
const MAIL_DEADLINE_MS = 14 * 24 * 60 * 60 * 1000;

/** Ends access at once, and leaves the rest to `purgeAccounts`. */
export async function requestDeletion({ trx, practitionerId }: AccountWrite): Promise<void> {
  const [recipient] = await trx('practitioners')
    .where({ id: practitionerId })
    .update({ deleted_at: trx.fn.now() })
    .returning(['name', 'email', 'language']);
  await trx('refresh_tokens').where({ practitioner_id: practitionerId }).delete();
  await trx('deletion_requests').insert({ practitioner_id: practitionerId, recipient });
  await enqueue(trx, 'purge_accounts');
}

async function erase(deps: Dependencies, request: DeletionRequestRow): Promise<void> {
  const { db } = deps;
  const { practitioner_id, recipient } = request;
  await db('practitioners').where({ id: practitioner_id }).delete();
  await forgetSubject(db, practitioner_id);
  if (recipient) await forgetSubject(db, recipient.email);
  await removeFiles(deps, files => files.where({ practitioner_id }));
}

async function confirm({ db, mailer }: Dependencies, id: string): Promise<void> {
  await db.transaction(async trx => {
    // The lock keeps two workers from both sending the mail.
    const request = await trx('deletion_requests').where({ id }).forUpdate().skipLocked().first();
    if (!request?.recipient) return;
    if (Date.now() - request.requested_at.getTime() < MAIL_DEADLINE_MS) {
      await mailer.send(accountDeletedMail(request.recipient));
    }
    await trx('deletion_requests')
      .where({ id })
      .update({ completed_at: trx.fn.now(), recipient: null });
  });
}

export async function purgeAccounts(deps: Dependencies): Promise<void> {
  const requests = await deps.db('deletion_requests').whereNull('completed_at');
  await attemptEach(requests, async request => {
    await erase(deps, request);
    await confirm(deps, request.id);
  });
}
