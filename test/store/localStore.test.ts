import { jobSchema } from '@/models/job';
import { selectChildRows, selectEstimateTotal, selectRows } from '@/store/selectors';
import { buildEstimate, buildJob, buildLine } from '@/test/support/factories';
import { setWriteError } from '@/test/support/fakes/expo-sqlite';
import { insertRow, openTestStore, reopenStore } from '@/test/support/testStore';

afterEach(() => setWriteError(null));

function listJobs(store) {
  return selectRows(store.state.getState(), 'jobs');
}

function updateJob(store, job, patch) {
  return store.commit((transaction) => transaction.updateRow('jobs', job.id, patch));
}

test('a committed row survives a restart', async () => {
  const store = await openTestStore();
  const job = await insertRow(store, 'jobs', buildJob({ title: 'Oak & "Ash" 😀' }));
  expect(listJobs(await reopenStore(store))).toEqual([job]);
});

test('a commit that throws stores none of its writes', async () => {
  const store = await openTestStore();
  const commit = store.commit(async (transaction) => {
    await transaction.insertRow('jobs', buildJob());
    await transaction.insertRow('jobs', buildJob({ title: '' }));
  });
  await expect(commit).rejects.toThrow('Enter a title for the job.');
  expect(listJobs(await reopenStore(store))).toEqual([]);
});

test('a failed write leaves the in-memory state unchanged', async () => {
  const store = await openTestStore();
  setWriteError(new Error('database or disk is full'));
  await expect(insertRow(store, 'jobs', buildJob())).rejects.toThrow("couldn't be saved");
  expect(listJobs(store)).toEqual([]);
});

test('overlapping commits to different fields both apply', async () => {
  const store = await openTestStore();
  const job = await insertRow(store, 'jobs', buildJob());
  await Promise.all([
    updateJob(store, job, { title: 'Hall' }),
    updateJob(store, job, { notes: 'Dog' }),
  ]);
  expect(listJobs(store)).toMatchObject([{ title: 'Hall', notes: 'Dog' }]);
});

test('an edit is stamped after the previous version when the clock goes back', async () => {
  let time = 5000;
  const store = await openTestStore({ getTime: () => time });
  const job = await insertRow(store, 'jobs', buildJob());
  time = 1000;
  expect((await updateJob(store, job, { title: 'Hall' })).updatedAt).toBe(5001);
});

test('a patch that changes nothing keeps the stamp', async () => {
  const store = await openTestStore();
  const job = await insertRow(store, 'jobs', buildJob({ title: 'Hall' }));
  expect(await updateJob(store, job, { title: ' Hall ' })).toEqual(job);
});

test('NUL and unpaired surrogates are removed from text', () => {
  expect(jobSchema.shape.title.parse('a\0b\ud83d 😀')).toBe('ab\ufffd 😀');
});

describe('an estimate with one line', () => {
  let store, estimate, line;

  beforeEach(async () => {
    store = await openTestStore();
    estimate = await insertRow(store, 'estimates', buildEstimate('job', { taxPct: 20_000 }));
    line = await insertRow(store, 'estimateLines', buildLine(estimate.id));
  });

  test('has its total after a restart without loading lines', async () => {
    const state = (await reopenStore(store)).state.getState();
    expect(selectChildRows(state, 'estimateLines', estimate.id)).toBeUndefined();
    expect(selectEstimateTotal(state, estimate.id)).toBe(43_200);
  });

  test('has a new total once the line is deleted', async () => {
    await store.commit((transaction) => transaction.deleteRow('estimateLines', line.id));
    expect(selectEstimateTotal(store.state.getState(), estimate.id)).toBe(0);
  });

  test('keeps loaded lines current', async () => {
    await store.loadChildren('estimateLines', estimate.id);
    const added = await insertRow(store, 'estimateLines', buildLine(estimate.id));
    expect(selectChildRows(store.state.getState(), 'estimateLines', estimate.id)).toEqual([
      line,
      added,
    ]);
  });
});
