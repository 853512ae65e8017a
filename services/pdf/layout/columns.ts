import type { Column } from '../text/typesetter';

export function takeLeft(column: Column, width: number): Column {
  return { x: column.x, width, align: 'left' };
}

export function takeRight(column: Column, width: number): Column {
  return { x: column.x + column.width - width, width, align: 'right' };
}

export function insetColumn(column: Column, inset: number): Column {
  return { ...column, x: column.x + inset, width: column.width - 2 * inset };
}
