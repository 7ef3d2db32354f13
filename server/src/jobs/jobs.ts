import { parseCronItems, type TaskList } from 'graphile-worker';
import { purgeAccounts } from '../accounts/deletion';
import { mailResetCodes } from '../accounts/passwordReset';
import type { Dependencies } from '../dependencies';
import { removeDueFiles } from '../media/removeFiles';
import { expireProjections } from '../projections/expireProjections';
import type { JobName } from './enqueue';
import { expireRows } from './expireRows';

interface Job {
  work(deps: Dependencies): Promise<void>;
  /** Each also runs unasked, to finish what a killed server left undone. */
  everyMinutes: number;
}

const JOBS: Record<JobName, Job> = {
  remove_files: { work: removeDueFiles, everyMinutes: 1 },
  purge_accounts: { work: purgeAccounts, everyMinutes: 30 },
  mail_reset_codes: { work: mailResetCodes, everyMinutes: 1 },
  expire_projections: { work: ({ db }) => expireProjections(db), everyMinutes: 1 },
  expire_rows: { work: expireRows, everyMinutes: 30 },
};

export const JOB_NAMES = Object.keys(JOBS) as JobName[];

export const SCHEDULE = parseCronItems(
  JOB_NAMES.map(task => ({
    task,
    match: `*/${JOBS[task].everyMinutes} * * * *`,
    // With a key, each run replaces a failed one, so that they do not pile up during an outage.
    options: { jobKey: task, backfillPeriod: 0 },
  })),
);

async function runJob(deps: Dependencies, job: JobName): Promise<void> {
  await JOBS[job].work(deps).catch(err => {
    deps.logger.error({ err, job }, 'A job failed and will be retried');
    // The queue stores and logs the message, and the original's may quote an address or a name.
    throw new Error('See the server log');
  });
}

export const createTasks = (deps: Dependencies): TaskList =>
  Object.fromEntries(JOB_NAMES.map(job => [job, () => runJob(deps, job)]));
