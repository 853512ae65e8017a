import { MAX_PRICE, MAX_QUANTITY } from '@/models/fields';
import { createOutline, resolveLinePosition } from '@/rules/outline';
import { saveCompany } from '@/services/entities/company';
import { duplicateEstimate, readLineGroups } from '@/services/entities/estimate';
import { createDocumentSnapshot, readSentVersions } from '@/services/entities/estimateDocument';
import { addLines, moveLine, updateLine } from '@/services/entities/estimateLine';
import { saveNumberSettings } from '@/services/entities/estimateNumbering';
import { addSection, deleteSection, moveSection } from '@/services/entities/estimateSection';
import {
  markEstimateNotSent,
  markEstimateSent,
  recordCustomerDecision,
} from '@/services/entities/estimateStatus';
import { selectStatusById } from '@/store/estimateSelectors';
import { INCOMPLETE_ESTIMATES } from '@/store/localValues';
import { seedEstimate } from '@/test/support/estimateFixtures';
import { buildJob, buildLine } from '@/test/support/factories';
import { insertRow, openTestStore } from '@/test/support/testStore';

let store, target, lines;

async function setUpEstimate(options) {
  let time = Date.now();
  store = await openTestStore({ getTime: () => (time += 1000) });
  ({ target, lines } = await store.commit((transaction) => seedEstimate(transaction, options)));
}

const getEstimate = () => store.state.getState().estimates.get(target.estimateId);
const getStatus = () => selectStatusById(store.state.getState(), target.estimateId);
const createSnapshot = () => createDocumentSnapshot(store, target.estimateId);
const sendEstimate = async () => markEstimateSent(store, await createSnapshot());
const readVersions = () => store.read((reader) => readSentVersions(reader, target.estimateId));
const readGroups = (estimateId = target.estimateId) =>
  store.read((reader) => readLineGroups(reader, estimateId));

async function readTitles(estimateId) {
  return createOutline(await readGroups(estimateId)).map(
    (item) => item.section?.title ?? item.line.description,
  );
}

describe('company changes', () => {
  const setup = { name: 'Stone Tiling', currency: 'EUR', defaultTaxPct: 23_000 };

  test('the first set-up gives an untouched draft its currency and tax', async () => {
    await setUpEstimate({ company: null });
    await saveCompany(store, setup);
    expect(getEstimate()).toMatchObject({ currency: 'EUR', taxPct: 23_000 });
  });

  test('a later change leaves existing estimates unchanged', async () => {
    await setUpEstimate();
    await saveCompany(store, setup);
    expect(getEstimate()).toMatchObject({ currency: 'USD', taxPct: 0 });
  });

  test('the next number cannot be lowered', async () => {
    await setUpEstimate({ estimate: { sequenceNumber: 7 } });
    await expect(saveNumberSettings(store, { nextNumber: 7 })).rejects.toThrow('8 or higher');
  });
});

describe('limits', () => {
  test('line 2,001 is rejected', async () => {
    await setUpEstimate({ lines: Array(2000).fill({}) });
    await expect(addLines(store, target, null, [buildLine()])).rejects.toThrow('2,000 lines');
  });

  test('a subtotal above the maximum is rejected', async () => {
    const largestLine = { qty: MAX_QUANTITY, unitPrice: MAX_PRICE };
    await setUpEstimate({ lines: Array(10).fill(largestLine) });
    await expect(addLines(store, target, null, [buildLine('', largestLine)])).rejects.toThrow(
      'subtotal',
    );
  });

  test('a description of 2,001 characters is rejected', async () => {
    await setUpEstimate();
    await expect(
      updateLine(store, target, lines[0].id, { description: 'x'.repeat(2001) }),
    ).rejects.toThrow('2000 characters');
  });

  test.each([
    ['edited', () => addLines(store, target, null, [buildLine()])],
    ['sent', createSnapshot],
  ])('a partly pulled estimate cannot be %s', async (_name, action) => {
    await setUpEstimate();
    await store.commit((transaction) =>
      transaction.setLocalValue(INCOMPLETE_ESTIMATES, { [target.estimateId]: true }),
    );
    await expect(action()).rejects.toThrow('still syncing');
  });
});

describe('sections', () => {
  beforeEach(async () => {
    await setUpEstimate({ lines: [{ description: 'Strip' }, { description: 'Level' }] });
    await addSection(store, target, { title: 'Prep', includesUnsectionedLines: true });
    await addSection(store, target, { title: 'Tiling', includesUnsectionedLines: false });
  });

  test('a line moved past a heading joins that section', async () => {
    const position = resolveLinePosition(createOutline(await readGroups()), lines[1].id, 3);
    await moveLine(store, target, lines[1].id, position);
    expect(await readTitles()).toEqual(['Prep', 'Strip', 'Tiling', 'Level']);
  });

  test('a section moves with its lines', async () => {
    await moveSection(store, target, (await readGroups())[1].section.id, 1);
    expect(await readTitles()).toEqual(['Tiling', 'Prep', 'Strip', 'Level']);
  });

  test.each([
    ['keep', ['Strip', 'Level', 'Tiling']],
    ['delete', ['Tiling']],
  ])('deleting a section can %s its lines', async (lineAction, expected) => {
    await deleteSection(store, target, (await readGroups())[1].section.id, lineAction);
    expect(await readTitles()).toEqual(expected);
  });

  test('a duplicate has the same sections and lines', async () => {
    const copy = await duplicateEstimate(store, target.estimateId, target.jobId);
    expect(await readTitles(copy.id)).toEqual(['Prep', 'Strip', 'Level', 'Tiling']);
  });
});

describe('a sent estimate', () => {
  beforeEach(async () => {
    await setUpEstimate({ job: { notes: 'Pays late' } });
    await sendEstimate();
  });

  test('stays sent when the company changes', async () => {
    await saveCompany(store, { name: 'Stone & Daughter' });
    expect(getStatus()).toBe('sent');
  });

  test('keeps the company of the day it was sent', async () => {
    await saveCompany(store, { name: 'Stone & Daughter' });
    expect(await readVersions()).toMatchObject([
      { document: { company: { name: 'Stone Tiling' } } },
    ]);
  });

  test('stores no private job notes in its version', async () => {
    expect(JSON.stringify(await readVersions())).not.toContain('Pays late');
  });

  test('gets no second version when sent again unchanged', async () => {
    await sendEstimate();
    expect(await readVersions()).toHaveLength(1);
  });

  test('keeps its version when a repeat send is marked as not sent', async () => {
    await sendEstimate();
    await markEstimateNotSent(store, target.estimateId);
    expect(await readVersions()).toHaveLength(1);
  });

  test('stays sent when an empty section is added', async () => {
    await addSection(store, target, { title: 'Extras', includesUnsectionedLines: false });
    expect(getStatus()).toBe('sent');
  });

  test('stays accepted when sent again', async () => {
    await recordCustomerDecision(store, target.estimateId, 'accepted');
    await sendEstimate();
    expect(getStatus()).toBe('accepted');
  });

  test('returns from accepted to draft when a line changes', async () => {
    await recordCustomerDecision(store, target.estimateId, 'accepted');
    await updateLine(store, target, lines[0].id, { qty: 9000 });
    expect(getStatus()).toBe('draft');
  });

  test('is not a revision after being marked as not sent and edited', async () => {
    await markEstimateNotSent(store, target.estimateId);
    await updateLine(store, target, lines[0].id, { qty: 9000 });
    expect((await createSnapshot()).document.revision).toBe(1);
  });

  test('is duplicated to another job as a draft with the next number', async () => {
    const job = await insertRow(store, 'jobs', buildJob());
    const copy = await duplicateEstimate(store, target.estimateId, job.id);
    expect(copy).toMatchObject({
      jobId: job.id,
      number: 'EST-0002',
      status: 'draft',
      sentAt: null,
    });
  });
});
