import { describeToolEvent } from '@/rules/toolStatus';
import { selectRows } from '@/store/selectors';

import { buildJob } from './factories';
import { openTestStore } from './testStore';
import { insertTool } from './toolFixtures';

/** Opens a store that holds the available tool 'saw' and the jobs 'bathroom' and 'kitchen'. */
export async function openToolStore(options) {
  const store = await openTestStore(options);
  await store.commit(async (transaction) => {
    await insertTool(transaction, { id: 'saw' });
    await transaction.insertRow('jobs', buildJob({ id: 'bathroom', title: 'Bathroom' }));
    await transaction.insertRow('jobs', buildJob({ id: 'kitchen', title: 'Kitchen' }));
  });
  return store;
}

export function getSaw(store) {
  return store.state.getState().tools.get('saw');
}

export function getServiceRecords(store) {
  return selectRows(store.state.getState(), 'serviceRecords');
}

/** The saw's events, oldest first. */
export async function readEvents(store) {
  const events = await store.read((reader) => reader.listChildRows('toolEvents', 'saw'));
  return events.sort((left, right) => left.at - right.at);
}

export async function readHistory(store) {
  return (await readEvents(store)).map(describeToolEvent);
}
