import { saveDraft } from '@/services/drafts';
import { saveCompany } from '@/services/entities/company';
import { deleteEstimate, duplicateEstimate, updateEstimate } from '@/services/entities/estimate';
import { createDocumentSnapshot } from '@/services/entities/estimateDocument';
import { addLines } from '@/services/entities/estimateLine';
import { markEstimateSent, recordCustomerDecision } from '@/services/entities/estimateStatus';
import { deleteJob } from '@/services/entities/jobs';
import { changeToolStatus } from '@/services/entities/toolStatus';
import { addLogo } from '@/services/media/logo';
import { seedEstimate } from '@/test/support/estimateFixtures';
import { buildJob, buildLine } from '@/test/support/factories';
import { createTransparentPng } from '@/test/support/images';
import { addTestPhoto, writeTemporaryFile } from '@/test/support/mediaFixtures';
import { insertRow } from '@/test/support/testStore';
import { insertTool } from '@/test/support/toolFixtures';

const COMPANY = {
  name: 'Glazura Łukasz Żak',
  taxId: 'PL1234567890',
  address: 'ul. Długa 5\n00-238 Warszawa',
  phone: '+48 22 555 01 00',
  email: 'biuro@example.com',
  paperSize: 'A4',
  documentLanguage: 'pl',
  documentTitle: 'custom',
  customDocumentTitle: 'Kosztorys',
  taxLabel: 'custom',
  customTaxLabel: 'PTU',
  currency: 'PLN',
  defaultTaxPct: 23_000,
  validityDays: 14,
  terms: 'Payment within 14 days.',
};

const JOB = {
  customerPhone: '555 0101',
  customerEmail: 'ada@example.com',
  customerTaxId: 'PL0987654321',
  siteAddress: '12 Mill Lane',
  billingAddress: '3 Dock Road',
  notes: 'Ada\'s 3/4" pipe \\ key under the mat 🔑',
  startDate: '2027-02-01',
  endDate: '2027-02-19',
  stage: 'planned',
};

const ESTIMATE = {
  currency: 'PLN',
  discountPct: 10_000,
  taxPct: 8000,
  taxEdited: true,
  depositPct: 25_000,
  issueDate: '2027-01-04',
  validUntil: '2027-01-31',
  note: 'Thank you for asking us.',
  terms: 'A quarter on acceptance.',
};

const MEASURED_LINE = {
  type: 'material',
  description: 'Floor tiles',
  unit: 'karton',
  qty: 6000,
  unitPrice: 7000,
  taxPct: 23_000,
  measurement: {
    kind: 'area',
    system: 'metric',
    parts: [
      { length: '3,2', width: '2,5', subtract: false },
      { length: '0,9', width: '0,9', subtract: true },
    ],
    wastePct: 10_000,
    packSize: 1440,
  },
};

/** Turns the estimate `target` into a sent one, and adds an accepted and a deleted copy. */
async function addEstimates(store, target) {
  const { estimateId, jobId } = target;
  const section = await insertRow(store, 'estimateSections', {
    estimateId,
    title: 'Floor',
    sort: 1,
  });
  await addLines(store, target, section.id, [
    buildLine(estimateId, MEASURED_LINE),
    buildLine(estimateId, { description: 'Heated floor', optional: true }),
  ]);
  const deletedLine = await insertRow(
    store,
    'estimateLines',
    buildLine(estimateId, { description: 'Skip hire', sort: 1 }),
  );
  await store.commit((transaction) => transaction.deleteRow('estimateLines', deletedLine.id));
  await markEstimateSent(store, await createDocumentSnapshot(store, estimateId));

  const accepted = await duplicateEstimate(store, estimateId, jobId);
  const pricing = {
    discountAmount: 2000,
    depositAmount: 10_000,
    taxMaterialsOnly: true,
    hideLinePrices: true,
  };
  await updateEstimate(store, { estimateId: accepted.id, jobId }, pricing);
  await recordCustomerDecision(store, accepted.id, 'accepted');

  await deleteEstimate(store, (await duplicateEstimate(store, estimateId, jobId)).id);
}

/** Returns the assigned tool. */
async function insertTools(transaction, jobId) {
  await insertTool(transaction, { name: 'Mixer', status: 'in_service' }, [
    { provider: 'Tool Clinic', open: true },
  ]);
  const drill = await insertTool(transaction, { name: 'Drill' });
  await changeToolStatus(transaction, drill, { status: 'borrowed', borrowerName: 'Sam' });
  const [loan] = await transaction.listChildRows('toolEvents', drill.id);
  await transaction.updateRow('toolEvents', loan.id, { note: 'Until Friday' });
  const saw = await insertTool(transaction, {
    serial: 'TS-42',
    purchaseDate: '2025-03-01',
    purchasePrice: 124_950,
  });
  await changeToolStatus(transaction, saw, { status: 'assigned', jobId });
  return saw;
}

async function addDeletedJob(store) {
  const job = await insertRow(store, 'jobs', buildJob({ title: 'Garage' }));
  await store.commit(async (transaction) => {
    const tool = await insertTool(transaction, { name: 'Grinder' });
    await changeToolStatus(transaction, tool, { status: 'assigned', jobId: job.id });
  });
  await deleteJob(store, job.id);
}

/** Writes the work that the fixture syncs, and returns its job. */
export async function fillStore(store) {
  const { job, target } = await store.commit((transaction) =>
    seedEstimate(transaction, {
      company: COMPANY,
      job: JOB,
      estimate: ESTIMATE,
      priceItems: [{ name: 'Grout' }],
    }),
  );
  await insertRow(
    store,
    'jobs',
    buildJob({ title: 'Patio', stage: 'paid_archived', notWon: true }),
  );
  const logoUri = writeTemporaryFile(await createTransparentPng({ width: 60, height: 20 }));
  await saveCompany(store, {
    logoId: await addLogo(store, { uri: logoUri, mimeType: 'image/png' }),
  });
  await addEstimates(store, target);
  const tool = await store.commit((transaction) => insertTools(transaction, job.id));
  await addTestPhoto(store, { group: { table: 'jobPhotos', parentId: job.id, kind: 'before' } });
  await addTestPhoto(store, { group: { table: 'toolPhotos', parentId: tool.id }, color: 'orange' });
  await addDeletedJob(store);
  return job;
}

/** Leaves dirty rows, a pending upload and a draft. */
export async function addUnsyncedWork(store) {
  const job = await insertRow(store, 'jobs', buildJob({ title: 'Porch' }));
  await addTestPhoto(store, {
    group: { table: 'jobPhotos', parentId: job.id, kind: 'after' },
    color: 'navy',
  });
  await saveDraft(store, 'tool:new', { name: 'Laser le' });
}
