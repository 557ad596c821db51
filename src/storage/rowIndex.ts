import type { TableDefinition } from './schema';

/** The current rows of a table's loaded pages, by id and by parent id, with a change log. */
export class RowIndex<Row> {
  /** The rows that were set or deleted since this map was last cleared. */
  readonly changedRowById = new Map<string, Row>();

  private readonly rowById = new Map<string, Row>();
  private readonly pageIndexById = new Map<string, number>();
  private readonly rowsByParentId = new Map<string, readonly Row[]>();

  constructor(private readonly definition: TableDefinition<Row>) {}

  getRow(id: string): Row | undefined {
    return this.rowById.get(id);
  }

  getPageIndex(id: string): number | undefined {
    return this.pageIndexById.get(id);
  }

  getRows(): Row[] {
    return [...this.rowById.values()];
  }

  getChildRows(parentId: string): readonly Row[] {
    return this.rowsByParentId.get(parentId) ?? [];
  }

  /** Ignored if a higher page holds `id`. */
  setRow(id: string, row: Row, pageIndex: number): void {
    const previousRow = this.getRow(id);
    if (row === previousRow || pageIndex < (this.getPageIndex(id) ?? 0)) return;

    if (previousRow) this.removeChildRow(previousRow);
    this.rowById.set(id, row);
    this.pageIndexById.set(id, pageIndex);
    this.changedRowById.set(id, row);
    const parentId = this.definition.getParentId?.(row);
    if (parentId) this.rowsByParentId.set(parentId, [...this.getChildRows(parentId), row]);
  }

  /** Ignored unless `row` is the current row of `id`. */
  deleteRow(id: string, row: Row): void {
    if (row !== this.getRow(id)) return;

    this.removeChildRow(row);
    this.rowById.delete(id);
    this.pageIndexById.delete(id);
    this.changedRowById.set(id, row);
  }

  private removeChildRow(row: Row): void {
    const parentId = this.definition.getParentId?.(row);
    if (!parentId) return;
    const siblingRows = this.getChildRows(parentId).filter((childRow) => childRow !== row);
    this.rowsByParentId.set(parentId, siblingRows);
  }
}
