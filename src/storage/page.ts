import type { KeyValueStore } from '@/src/services/types';

import type { TableDefinition } from './schema';

/** The contents of one key of a table, stored as a JSON array. */
export interface Page<Row> {
  rowById: Map<string, Row>;
  /** Elements that failed validation. Every write of the page carries them over unchanged. */
  invalidRows: readonly unknown[];
}

/** Returns the parsed value of `key`, or undefined if it is missing, not JSON or the read throws. */
export async function readJson(keyValueStore: KeyValueStore, key: string): Promise<unknown> {
  try {
    const value = await keyValueStore.getItem(key);
    return value === null ? undefined : JSON.parse(value);
  } catch {
    return undefined;
  }
}

export function parsePage<Row>(elements: unknown[], definition: TableDefinition<Row>): Page<Row> {
  const rowById = new Map<string, Row>();
  const invalidRows: unknown[] = [];
  for (const element of elements) {
    const result = definition.rowSchema.safeParse(element);
    if (result.success) rowById.set(definition.getId(result.data), result.data);
    else invalidRows.push(element);
  }
  return { rowById, invalidRows };
}

export function serializePage<Row>(page: Page<Row>): string {
  return JSON.stringify([...page.invalidRows, ...page.rowById.values()]);
}

export function createEmptyPage<Row>(): Page<Row> {
  return { rowById: new Map(), invalidRows: [] };
}

export function copyPage<Row>(page: Page<Row>): Page<Row> {
  return { ...page, rowById: new Map(page.rowById) };
}

export function isPageEmpty<Row>(page: Page<Row>): boolean {
  return page.rowById.size === 0 && page.invalidRows.length === 0;
}
