import * as fc from 'fast-check';

import { FREE_ENTITLEMENT } from '@/models/entitlement';
import { JOB_STATUSES } from '@/rules/jobStages';
import { LimitReachedError } from '@/rules/limits';
import { createJob, deleteJob, updateJob } from '@/services/entities/jobs';
import {
  moveJobToNextStage,
  returnJobTools,
  setJobStatus,
  undoJobArchiving,
} from '@/services/entities/jobStatus';
import { changeToolStatus } from '@/services/entities/toolStatus';
import { entitlementState } from '@/store/entitlementState';
import { selectActiveJobCount } from '@/store/jobSelectors';
import { buildEstimate, buildJob } from '@/test/support/factories';
import { insertRow } from '@/test/support/testStore';
import { getSaw, openToolStore, readEvents } from '@/test/support/toolStore';

let store;

function getBathroom() {
  return store.state.getState().jobs.get('bathroom');
}

function changeSawStatus(change) {
  return store.commit((transaction) => changeToolStatus(transaction, getSaw(store), change));
}

function countActiveJobs() {
  return selectActiveJobCount(store.state.getState());
}

async function reachFreeLimit() {
  while (countActiveJobs() < 5) await createJob(store, buildJob());
}

beforeEach(async () => {
  entitlementState.setState(FREE_ENTITLEMENT);
  store = await openToolStore();
});

describe('stages', () => {
  test('overlapping moves follow the list order and stop at the last stage', async () => {
    const changes = await Promise.all(
      [1, 2, 3, 4, 5].map(() => moveJobToNextStage(store, 'bathroom')),
    );
    expect(changes.map((change) => change.current.stage)).toEqual([
      'planned',
      'in_progress',
      'completed',
      'paid_archived',
      'paid_archived',
    ]);
  });

  test('a lost quote that is reopened and finished counts as paid', async () => {
    await setJobStatus(store, 'bathroom', 'not_won');
    await setJobStatus(store, 'bathroom', 'completed');
    await moveJobToNextStage(store, 'bathroom');
    expect(getBathroom()).toMatchObject({ stage: 'paid_archived', notWon: false });
  });
});

describe('undoing an archiving', () => {
  let undoArchiving;

  beforeEach(async () => {
    await changeSawStatus({ status: 'assigned', jobId: 'bathroom' });
    const { previous } = await setJobStatus(store, 'bathroom', 'not_won');
    const toolIds = await returnJobTools(store, 'bathroom');
    undoArchiving = () => undoJobArchiving(store, previous, toolIds);
  });

  test('restores the stage and the returned tools', async () => {
    await undoArchiving();
    expect(getBathroom()).toMatchObject({ stage: 'quotation', notWon: false });
    expect(getSaw(store)).toMatchObject({ status: 'assigned', jobId: 'bathroom' });
  });

  test('leaves a tool that was lent in the meantime', async () => {
    await changeSawStatus({ status: 'borrowed', borrowerName: 'Sam' });
    await undoArchiving();
    expect(getSaw(store).status).toBe('borrowed');
  });

  test('leaves a stage that was set in the meantime', async () => {
    await setJobStatus(store, 'bathroom', 'planned');
    await undoArchiving();
    expect(getBathroom().stage).toBe('planned');
  });

  test('saves nothing at the free limit', async () => {
    await reachFreeLimit();
    await expect(undoArchiving()).rejects.toThrow(LimitReachedError);
    expect([getBathroom().stage, getSaw(store).status]).toEqual(['paid_archived', 'available']);
  });
});

describe('the free limit', () => {
  test('refuses a sixth active job', async () => {
    await reachFreeLimit();
    await expect(createJob(store, buildJob())).rejects.toMatchObject({ limit: 'jobs' });
  });

  test.each([
    ['archiving a job', () => setJobStatus(store, 'bathroom', 'paid_archived')],
    ['deleting a job', () => deleteJob(store, 'bathroom')],
    ['buying Pro', () => entitlementState.setState({ isPro: true })],
  ])('allows another job after %s', async (_description, action) => {
    await reachFreeLimit();
    await action();
    await expect(createJob(store, buildJob())).resolves.toMatchObject({ stage: 'quotation' });
  });

  test('leaves jobs above it usable', async () => {
    await reachFreeLimit();
    await insertRow(store, 'jobs', buildJob());
    await updateJob(store, 'bathroom', { title: 'Wet room' });
    await moveJobToNextStage(store, 'bathroom');
    expect(getBathroom()).toMatchObject({ title: 'Wet room', stage: 'planned' });
  });

  test('holds under any overlapping actions', async () => {
    const jobAction = fc.oneof(
      fc.constant(() => createJob(store, buildJob())),
      fc.tuple(fc.constantFrom('bathroom', 'kitchen'), fc.constantFrom(...JOB_STATUSES)).map(
        ([jobId, status]) =>
          () =>
            setJobStatus(store, jobId, status),
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(jobAction, { minLength: 15 }), async (actions) => {
        store = await openToolStore();
        await Promise.allSettled(actions.map((action) => action()));
        expect(countActiveJobs()).toBeLessThanOrEqual(5);
      }),
      { seed: 20270108, numRuns: 30 },
    );
  });
});

describe('deleting a job', () => {
  test('releases its tools with an event that names it', async () => {
    await changeSawStatus({ status: 'assigned', jobId: 'bathroom' });
    await deleteJob(store, 'bathroom');
    expect(getSaw(store)).toMatchObject({ status: 'available', jobId: null });
    expect(await readEvents(store)).toContainEqual(
      expect.objectContaining({ toStatus: 'available', jobTitle: 'Bathroom' }),
    );
  });

  test("leaves another job's tools assigned", async () => {
    await changeSawStatus({ status: 'assigned', jobId: 'kitchen' });
    await deleteJob(store, 'bathroom');
    expect(getSaw(store).jobId).toBe('kitchen');
  });

  test('does not write its estimates', async () => {
    const estimate = await insertRow(store, 'estimates', buildEstimate('bathroom'));
    await deleteJob(store, 'bathroom');
    expect(store.state.getState().estimates.get(estimate.id)).toEqual(estimate);
  });

  test('makes a later edit fail with the reason', async () => {
    await deleteJob(store, 'bathroom');
    await expect(updateJob(store, 'bathroom', { title: 'Wet room' })).rejects.toThrow('deleted');
  });
});
