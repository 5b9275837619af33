import { closeEndedAssignments, sendInvitationReminders } from '../api/assignments/assignment-jobs';
import { deliverPushes } from '../api/push/deliver-pushes';
import { sendDueReminders } from '../api/reminders/send-due-reminders';
import { sendStaffingDigests } from '../api/slots/send-staffing-digests';
import type { JobContext, ServerDependencies } from '../context';
import { deleteExpiredRecords } from './delete-expired-records';
import { reconcileUsers } from './reconcile-users';

/** Each job is an idempotent query against the clock, so one run catches up after any downtime. */
const JOBS = {
  close_ended_assignments: closeEndedAssignments,
  reconcile_users: reconcileUsers,
  send_due_reminders: sendDueReminders,
  send_invitation_reminders: sendInvitationReminders,
  send_staffing_digests: sendStaffingDigests,
  deliver_pushes: deliverPushes,
  delete_expired_records: deleteExpiredRecords,
} satisfies Record<string, (context: JobContext) => Promise<void>>;

type JobName = keyof typeof JOBS;
export const JOB_NAMES = Object.keys(JOBS) as JobName[];

export interface JobRunner {
  /** Runs the job after any run of it that is in progress in this process. */
  runJob(jobName: JobName): Promise<void>;
}

export function createJobRunner(dependencies: ServerDependencies, log: JobContext['log']): JobRunner {
  const lastRuns = new Map<JobName, Promise<void>>();

  return {
    runJob(jobName) {
      const startRun = (): Promise<void> =>
        JOBS[jobName]({ ...dependencies, log, now: dependencies.clock.getCurrentTime() });
      const currentRun = lastRuns.get(jobName)?.then(startRun, startRun) ?? startRun();
      lastRuns.set(jobName, currentRun);
      return currentRun;
    },
  };
}
