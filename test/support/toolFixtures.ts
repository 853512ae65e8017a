import { buildTool } from './syncFixtures';

export function buildServiceRecord(toolId, overrides = {}) {
  return {
    toolId,
    date: '2027-01-04',
    kind: 'repair',
    description: 'New brushes',
    cost: 15_000,
    provider: '',
    open: false,
    ...overrides,
  };
}

/** Inserts a tool with one service record for each of `recordOverrides`, and returns the tool. */
export async function insertTool(transaction, toolOverrides = {}, recordOverrides = []) {
  const tool = await transaction.insertRow('tools', buildTool(toolOverrides));
  await transaction.insertRows(
    'serviceRecords',
    recordOverrides.map((overrides) => buildServiceRecord(tool.id, overrides)),
  );
  return tool;
}

/** Inserts "Drill 1" to "Drill `count`". */
export function insertNumberedTools(transaction, count) {
  const tools = Array.from({ length: count }, (_, index) =>
    buildTool({ name: `Drill ${index + 1}` }),
  );
  return transaction.insertRows('tools', tools);
}
