import { COMPANY_ID } from '@/models/company';
import type { LineType } from '@/models/fields';
import { JOB_STAGES } from '@/models/job';
import type { RowsByTable } from '@/models/sync';
import { TABLE_SCHEMAS, type Row, type RowFields, type TableName } from '@/models/tables';
import { createDefaultCompany } from '@/rules/companyDefaults';
import { createDefaultEstimateContent } from '@/rules/companySetup';
import { formatEstimateNumber } from '@/rules/estimateNumbers';
import { hashEstimateContent } from '@/rules/estimateStatus';
import { hashText } from '@/rules/hash';
import { groupLines } from '@/rules/lineGroups';
import { convertToLineTemplate } from '@/rules/lineTemplate';
import { convertToDay } from '@/utils/days';

/** About one year of work. */
const USUAL_COUNTS = { jobs: 200, priceItems: 200, tools: 30 };
const LINES_PER_ESTIMATE = 15;
const RECORDS_PER_TOOL = 3;
const DAY_MS = 86_400_000;

const ROOMS = ['Bathroom', 'Kitchen', 'Hallway', 'Utility room', 'Patio', 'En-suite', 'Garage'];
const WORKS = ['renovation', 'retiling', 'rewiring', 'leak repair', 'refit'];
const FIRST_NAMES = [
  'Ada',
  'Łucja',
  'Tom',
  'Zoë',
  'Miguel',
  'Priya',
  'Sean',
  'Nora',
  'Ben',
  'Ines',
  'Omar',
];
const LAST_NAMES = [
  'Stone',
  'Kowalska',
  'Byrne',
  'Dvořák',
  'Ortiz',
  'Shah',
  'Weber',
  'Martin',
  'Okafor',
  'Reid',
  'Lund',
  'Rossi',
  'Tran',
];
const STREETS = ['Mill Lane', 'Dock Road', 'Orchard Way', 'High Street', 'Quarry Close'];
const TOOLS = ['Tile saw', 'Hammer drill', 'Laser level', 'Pipe press', 'Angle grinder', 'Mixer'];
const PRICES: [name: string, type: LineType, unit: string][] = [
  ['Lay floor tiles', 'labor', 'm²'],
  ['Porcelain tile, matt grey', 'material', 'm²'],
  ['Flexible adhesive, 20 kg', 'material', 'bag'],
  ['Strip out and dispose', 'labor', 'h'],
  ['Copper pipe, 15 mm', 'material', 'm'],
  ['Fit double socket', 'labor', 'point'],
  ['Sanitary silicone', 'material', 'pcs'],
];

const COMPANY = { ...createDefaultCompany('US'), name: 'Sample Tiling', defaultTaxPct: 8250 };

type AddRow = <T extends TableName>(table: T, fields: RowFields<T> & { id?: string }) => Row<T>;

function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createPriceItem(index: number): RowFields<'priceItems'> {
  const [name, type, unit] = pickItem(PRICES, index);
  return {
    name: `${name}, type ${index + 1}`,
    type,
    unit,
    defaultPrice: 450 + ((index * 7919) % 9000),
  };
}

function addEstimate(addRow: AddRow, job: Row<'jobs'>, sequenceNumber: number): void {
  const id = hashText(`estimate${sequenceNumber}`);
  const lines = Array.from({ length: LINES_PER_ESTIMATE }, (_, index) =>
    addRow('estimateLines', {
      ...convertToLineTemplate(createPriceItem((sequenceNumber + index) % USUAL_COUNTS.priceItems)),
      estimateId: id,
      sectionId: null,
      qty: 500 * (1 + ((sequenceNumber * index) % 24)),
      taxPct: null,
      optional: false,
      measurement: null,
      sort: index,
    }),
  );
  const content = createDefaultEstimateContent(COMPANY);
  const isDraft = job.stage === 'quotation';
  addRow('estimates', {
    ...content,
    id,
    jobId: job.id,
    number: formatEstimateNumber(COMPANY.estimatePrefix, sequenceNumber),
    sequenceNumber,
    status: isDraft ? 'draft' : 'accepted',
    statusContentHash: isDraft ? null : hashEstimateContent(content, groupLines([], lines)),
    taxEdited: false,
    sentAt: null,
    createdAt: job.createdAt,
  });
}

/** The newest tenth of the jobs is active, and every second job has two estimates. */
function addJobs(addRow: AddRow, jobCount: number, now: number): void {
  let estimateCount = 0;
  for (let index = 0; index < jobCount; index += 1) {
    const createdAt = now - Math.round((jobCount - index) * 1.8 * DAY_MS);
    const job = addRow('jobs', {
      title: `${pickItem(ROOMS, index)} ${pickItem(WORKS, index)}`,
      customerName: `${pickItem(FIRST_NAMES, index)} ${pickItem(LAST_NAMES, index)}`,
      customerPhone: `555 ${String(index).padStart(4, '0')}`,
      customerEmail: `customer${index}@example.com`,
      customerTaxId: '',
      siteAddress: `${index + 1} ${pickItem(STREETS, index)}`,
      billingAddress: '',
      notes: '',
      startDate: convertToDay(createdAt + 14 * DAY_MS),
      endDate: convertToDay(createdAt + 28 * DAY_MS),
      stage: index < jobCount * 0.9 ? 'paid_archived' : pickItem(JOB_STAGES.slice(0, -1), index),
      notWon: false,
      createdAt,
    });
    addEstimate(addRow, job, ++estimateCount);
    if (index % 2 === 1) addEstimate(addRow, job, ++estimateCount);
  }
}

function addTools(addRow: AddRow, toolCount: number, now: number): void {
  for (let index = 0; index < toolCount; index += 1) {
    const tool = addRow('tools', {
      name: `${pickItem(TOOLS, index)} ${index + 1}`,
      serial: `SN-${1000 + index}`,
      purchaseDate: null,
      purchasePrice: 24_900,
      status: 'available',
      jobId: null,
      borrowerName: null,
    });
    for (let recordIndex = 0; recordIndex < RECORDS_PER_TOOL; recordIndex += 1) {
      addRow('serviceRecords', {
        toolId: tool.id,
        date: convertToDay(now - index * recordIndex * 6 * DAY_MS),
        kind: 'maintenance',
        description: 'Clean and check',
        cost: 1500 + ((index * 613) % 12_000),
        provider: '',
        open: false,
      });
    }
  }
}

/** The rows of a made-up business. A `scale` of 1 is the usual size, and 10 is ten years of work. */
export function createSampleRows(scale: number): RowsByTable {
  const now = Date.now();
  const rows: RowsByTable = {};
  const addRow: AddRow = (table, fields) => {
    const tableRows = (rows[table] ??= []) as Row[];
    const metadata = {
      updatedAt: now,
      updatedBy: 'sample',
      versionVector: { sample: now },
      deleted: false,
      childrenDigest: null,
    };
    const row = TABLE_SCHEMAS[table].parse({
      id: hashText(`${table}${tableRows.length}`),
      ...metadata,
      ...fields,
    });
    tableRows.push(row);
    return row as Row<typeof table>;
  };

  addRow('company', { ...COMPANY, id: COMPANY_ID });
  for (let index = 0; index < USUAL_COUNTS.priceItems * scale; index += 1)
    addRow('priceItems', createPriceItem(index));
  addJobs(addRow, USUAL_COUNTS.jobs * scale, now);
  addTools(addRow, USUAL_COUNTS.tools * scale, now);
  return rows;
}
