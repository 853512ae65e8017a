import { seedEstimate } from '@/test/support/estimateFixtures';
import { buildJob, buildLine } from '@/test/support/factories';
import { insertTool } from '@/test/support/toolFixtures';
import { getToday } from '@/utils/days';

/** Pads `prefix` with words to 80 characters. */
export function createLongName(prefix) {
  return `${prefix} `.padEnd(80, 'Featherstonehaugh and Wojciechowska of Upper Slaughter Mill, ');
}

async function seedTools(transaction, jobId) {
  const record = { date: getToday(), provider: createLongName('Repairs'), cost: 1_234_550 };
  const details = {
    serial: 'SN'.padEnd(40, '0'),
    purchaseDate: '2025-03-01',
    purchasePrice: 124_950,
  };
  await insertTool(transaction, { ...details, name: createLongName('Saw') }, [record]);
  await insertTool(transaction, { name: createLongName('Laser'), status: 'assigned', jobId });
  await insertTool(transaction, { name: 'Drill', status: 'in_service' }, [
    { date: getToday(), kind: 'maintenance', open: true },
  ]);
}

/** Fills every list, with long names and large amounts. */
export async function seedBusiness(transaction, options = {}) {
  const customer = {
    customerName: createLongName('Ada'),
    customerPhone: '+44 20 7946 0958',
    customerEmail: 'ada.featherstonehaugh.wojciechowska@accounts.example.com',
    customerTaxId: 'GB123456789',
    siteAddress: createLongName('12 Mill Lane,'),
  };
  const dates = { startDate: '2027-02-01', endDate: '2027-02-19' };
  const seeded = await seedEstimate(transaction, {
    company: { name: createLongName('Stone Tiling') },
    job: { ...customer, ...dates, title: createLongName('Bathroom'), notes: 'Key under the mat.' },
    estimate: { discountPct: 10_000, taxPct: 8000, depositPct: 25_000 },
    lines: [{ description: 'Strip walls' }],
    priceItems: [{ name: createLongName('Adhesive'), defaultPrice: 123_450 }, { name: 'Grout' }],
    ...options,
  });
  const estimateId = seeded.estimate.id;
  const section = { estimateId, title: createLongName('Upstairs'), sort: 0 };
  const { id: sectionId } = await transaction.insertRow('estimateSections', section);
  const tiles = { type: 'material', unit: 'm²', unitPrice: 1_234_550, taxPct: 23_000 };
  await transaction.insertRows('estimateLines', [
    buildLine(estimateId, { ...tiles, sectionId, description: createLongName('Tiles') }),
    buildLine(estimateId, { sectionId, description: 'Heated floor', optional: true, sort: 1 }),
  ]);
  const stages = [
    'planned',
    'in_progress',
    'completed',
    'paid_archived',
    'paid_archived',
    'paid_archived',
  ];
  await transaction.insertRows(
    'jobs',
    stages.map((stage, index) =>
      buildJob({ ...customer, stage, title: `Flat ${index + 1}`, createdAt: index }),
    ),
  );
  await seedTools(transaction, seeded.job.id);
  return seeded;
}
