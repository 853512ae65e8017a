import { useEffect } from 'react';

import { useLocalStore } from '@/context/localStore';
import type { Row } from '@/models/tables';
import { selectChildRows, selectRow, selectRows } from '@/store/selectors';
import type { ChildTable, ListTable } from '@/store/tableLayout';

import { useErrorReporter } from './useErrorReporter';
import { useStoreSelector } from './useStoreSelector';

export function useRows<T extends ListTable>(table: T): readonly Row<T>[] {
  return useStoreSelector((state) => selectRows(state, table));
}

export function useRow<T extends ListTable>(table: T, id: string | undefined): Row<T> | undefined {
  return useStoreSelector((state) => (id === undefined ? undefined : selectRow(state, table, id)));
}

/** Loads the children of `parentId`. Returns undefined until they are loaded. */
export function useChildRows<T extends ChildTable>(
  table: T,
  parentId: string,
): readonly Row<T>[] | undefined {
  const store = useLocalStore();
  const reportError = useErrorReporter();
  useEffect(() => {
    store.loadChildren(table, parentId).catch(reportError);
  }, [store, table, parentId, reportError]);
  return useStoreSelector((state) => selectChildRows(state, table, parentId));
}
