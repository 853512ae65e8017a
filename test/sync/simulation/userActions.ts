// What a user does on one device. Each action gets the world, the device and its current snapshot.
import { UserError } from '@/models/userError';
import { raiseMinimumNumber } from '@/rules/estimateNumbers';
import { changeToolStatus, releaseJobTools } from '@/services/entities/toolStatus';
import { discardRefusedRow, selectRefusedRows } from '@/services/sync/refusedRows';
import {
  dismissReplacedVersion,
  restoreReplacedVersion,
  selectReplacedVersions,
} from '@/services/sync/replacedVersions';
import { readEstimateSummary } from '@/store/estimateSummary';
import { ESTIMATE_NUMBERING } from '@/store/localValues';
import { selectIsEstimateIncomplete, selectLocalValue } from '@/store/selectors';
import { buildJob, buildLine } from '@/test/support/factories';
import {
  buildCompany,
  buildMedia,
  buildSentVersion,
  buildTool,
  insertNumberedEstimate,
} from '@/test/support/syncFixtures';

import {
  describeEstimateContent,
  findRow,
  listDescendantTokens,
  listVisibleRows,
  readSnapshot,
  TOKEN_FIELDS,
} from './snapshot';

/** Any edit also corrects the value that `writeInvalidRow` made invalid. */
const PRICE_FIELDS = { priceItems: 'defaultPrice', serviceRecords: 'cost' };
const EDITABLE_TABLES = [
  'jobs',
  'priceItems',
  'estimates',
  'estimateSections',
  'estimateLines',
  'tools',
  'serviceRecords',
];

function pickRow({ world, device, snapshot }, table) {
  const state = device.store.state.getState();
  const rows = listVisibleRows(snapshot, table);
  return world.random.pickItem(
    rows.filter((row) => !selectIsEstimateIncomplete(state, row.estimateId ?? row.id)),
  );
}

function createToken(world) {
  const token = `t${world.random.nextId()}`;
  world.expectedTokens.add(token);
  return token;
}

/** The user has knowingly overwritten, deleted or dismissed these edits. */
function retireTokens(world, tokens) {
  for (const token of tokens) world.expectedTokens.delete(token);
}

function insertWithToken(world, transaction, table, fields) {
  const token = { [TOKEN_FIELDS[table]]: createToken(world) };
  return transaction.insertRow(table, { id: world.random.nextId(), ...fields, ...token });
}

function updateWithToken(world, transaction, table, row, patch = {}) {
  retireTokens(world, [row[TOKEN_FIELDS[table]]]);
  return transaction.updateRow(table, row.id, {
    ...patch,
    ...(PRICE_FIELDS[table] && { [PRICE_FIELDS[table]]: 100 }),
    [TOKEN_FIELDS[table]]: createToken(world),
  });
}

function createListRow({ world }, transaction) {
  const [table, fields] = world.random.pickItem([
    ['jobs', buildJob()],
    ['jobs', buildJob()],
    ['tools', buildTool()],
    ['priceItems', { type: 'labor', unit: 'h', defaultPrice: 100 }],
  ]);
  return insertWithToken(world, transaction, table, fields);
}

async function createEstimate(context, transaction) {
  const { world, device } = context;
  const job =
    pickRow(context, 'jobs') ?? (await insertWithToken(world, transaction, 'jobs', buildJob()));
  const { reserved } = selectLocalValue(device.store.state.getState(), ESTIMATE_NUMBERING);
  const fields = { id: world.random.nextId(), note: createToken(world) };
  const { id, number, sequenceNumber } = await insertNumberedEstimate(transaction, job.id, fields);
  const lineIds = [];
  for (const sort of [0, 1]) {
    lineIds.push(
      (await insertWithToken(world, transaction, 'estimateLines', buildLine(id, { sort }))).id,
    );
  }
  world.initialLineIds.set(id, lineIds);
  if (!device.isGuest) world.fixedNumbers.set(id, number);
  if (reserved.includes(sequenceNumber)) world.usedGrants.push(device.grants.get(sequenceNumber));
}

async function createChildRow(context, transaction) {
  const service = { date: '2027-01-04', kind: 'repair', cost: 100, provider: '', open: true };
  const [table, parentTable, buildFields] = context.world.random.pickItem([
    ['estimateLines', 'estimates', buildLine],
    ['estimateSections', 'estimates', (estimateId) => ({ estimateId, sort: 0 })],
    ['serviceRecords', 'tools', (toolId) => ({ toolId, ...service })],
    ['jobPhotos', 'jobs', (jobId) => ({ jobId, kind: 'before', takenAt: 0 })],
    ['toolPhotos', 'tools', (toolId) => ({ toolId, takenAt: 0 })],
  ]);
  const parent = pickRow(context, parentTable);
  if (!parent) return;
  const row = await insertWithToken(context.world, transaction, table, buildFields(parent.id));
  if (row.mediaId) await transaction.insertRow('media', { ...buildMedia(), id: row.mediaId });
}

async function editRow(context, transaction) {
  const table = context.world.random.pickItem(EDITABLE_TABLES);
  const row = pickRow(context, table);
  if (row) await updateWithToken(context.world, transaction, table, row);
}

async function editCompany({ world, snapshot }, transaction) {
  const patch = world.random.nextBoolean(0.6) ? { name: 'Stone Tiling' } : {};
  const [company] = snapshot.company;
  if (company) await updateWithToken(world, transaction, 'company', company, patch);
  else await insertWithToken(world, transaction, 'company', buildCompany(patch));
}

async function deleteRow(context, transaction) {
  const { world, snapshot } = context;
  const table = world.random.pickItem([...EDITABLE_TABLES, 'jobs', 'jobPhotos', 'toolPhotos']);
  const row = pickRow(context, table);
  if (!row || row[PRICE_FIELDS[table]] < 0 || ['assigned', 'borrowed'].includes(row.status)) return;
  retireTokens(world, [row[TOKEN_FIELDS[table]], ...listDescendantTokens(snapshot, row.id)]);
  if (table === 'jobs') await releaseJobTools(transaction, row);
  await transaction.deleteRow(table, row.id);
}

async function sendEstimate(context, transaction) {
  const { world, device, snapshot } = context;
  const draft = pickRow(context, 'estimates');
  // Between a crashed join and its repeat, the app shows the account's copy of the estimate.
  if (!draft || device.hasInterruptedJoin) return;
  const estimate = await updateWithToken(world, transaction, 'estimates', draft);
  const { contentHash } = await readEstimateSummary(transaction, estimate);
  const patch = { status: 'sent', statusContentHash: contentHash, sentAt: transaction.now };
  await transaction.updateRow('estimates', estimate.id, patch);
  await insertWithToken(world, transaction, 'sentVersions', buildSentVersion(estimate));
  world.fixedNumbers.set(estimate.id, world.fixedNumbers.get(estimate.id) ?? estimate.number);
  world.sentContents.add(describeEstimateContent(snapshot, estimate));
}

async function setToolStatus(context, transaction) {
  const { world } = context;
  const job = pickRow(context, 'jobs');
  const picked =
    pickRow(context, 'tools') ?? (await insertWithToken(world, transaction, 'tools', buildTool()));
  const change =
    job && world.random.nextBoolean(0.6)
      ? { status: 'assigned', jobId: job.id }
      : world.random.pickItem([
          { status: 'available' },
          { status: 'in_service' },
          { status: 'borrowed', borrowerName: 'Sam' },
        ]);
  await changeToolStatus(
    transaction,
    await updateWithToken(world, transaction, 'tools', picked),
    change,
  );
}

async function finishUpload({ world, device, snapshot }, transaction) {
  const media = world.random.pickItem(snapshot.media.filter((row) => row.remoteKey === null));
  if (!media || device.isGuest) return;
  await transaction.updateRowAutomatically('media', media.id, { remoteKey: world.random.nextId() });
  world.uploadedMediaIds.add(media.id);
}

function raiseNextNumber({ world }, transaction) {
  return transaction.updateLocalValue(ESTIMATE_NUMBERING, (numbering) =>
    raiseMinimumNumber(numbering, numbering.minimum + world.random.nextInteger(20)),
  );
}

/** Bypasses validation, as a faulty release might. The server refuses one and cleans the other. */
async function writeInvalidRow(context, transaction) {
  const { world, device } = context;
  const [table, invalidFields] = world.random.pickItem([
    ['priceItems', { defaultPrice: -1 }],
    ['serviceRecords', { cost: -1 }],
    ['jobs', { notes: 'a\0b\ud83d' }],
  ]);
  const picked = pickRow(context, table);
  if (!picked || device.isGuest) return;
  const row = { ...(await updateWithToken(world, transaction, table, picked)), ...invalidFields };
  await transaction.putEntries(table, [{ row, dirty: true }]);
}

/** Corrects or discards `refused`. */
export async function resolveRefusedRow(world, { store }, refused) {
  const row = await store.read((reader) => reader.getRow(refused.table, refused.id));
  if (world.random.nextBoolean(0.5) && !row.deleted) {
    await store.commit((transaction) => updateWithToken(world, transaction, refused.table, row));
  } else {
    retireTokens(world, [refused.row[TOKEN_FIELDS[refused.table]]]);
    await discardRefusedRow(store, refused);
  }
}

async function resolveReplacedVersion({ world, device, snapshot }, version) {
  const { table, row } = version.loser;
  const field = TOKEN_FIELDS[table];
  if (world.random.nextBoolean(0.4)) {
    const isHidden = version.cause === 'hidden_children';
    retireTokens(world, isHidden ? listDescendantTokens(snapshot, row.id) : [row[field]]);
    return dismissReplacedVersion(device.store, version);
  }
  try {
    await restoreReplacedVersion(device.store, version);
  } catch (error) {
    if (error instanceof UserError) return;
    throw error;
  }
  const previous = findRow(snapshot, table, row.id);
  const restored = await device.store.read((reader) => reader.getRow(table, row.id));
  if (restored[field] !== previous[field]) retireTokens(world, [previous[field]]);
  if (restored.deleted && !previous.deleted) {
    retireTokens(world, [previous[field], ...listDescendantTokens(snapshot, row.id)]);
  }
  world.countEvent('version restored');
}

const WEIGHTED_EDITS = [
  [createListRow, 3],
  [createEstimate, 3],
  [createChildRow, 6],
  [editRow, 10],
  [editCompany, 2],
  [deleteRow, 4],
  [sendEstimate, 2],
  [setToolStatus, 4],
  [finishUpload, 1],
  [raiseNextNumber, 1],
  [writeInvalidRow, 3],
].flatMap(([edit, weight]) => Array(weight).fill(edit));

export async function runUserAction(world, device) {
  const context = { world, device, snapshot: await readSnapshot(device.store) };
  const state = device.store.state.getState();
  const version = world.random.pickItem(selectReplacedVersions(state));
  const refused = world.random.pickItem(selectRefusedRows(state));
  if (version && world.random.nextBoolean(0.15)) return resolveReplacedVersion(context, version);
  if (refused && world.random.nextBoolean(0.15)) return resolveRefusedRow(world, device, refused);
  const edit = world.random.pickItem(WEIGHTED_EDITS);
  await device.store.commit((transaction) => edit(context, transaction));
}
