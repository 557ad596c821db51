import type { CalendarDate } from '@/src/domain/time';
import type { KeyValueStore } from '@/src/services/types';

import { getPageKey } from './keys';
import {
  copyPage,
  createEmptyPage,
  isPageEmpty,
  type Page,
  parsePage,
  readJson,
  serializePage,
} from './page';
import { RowIndex } from './rowIndex';
import type { TableDefinition } from './schema';

/** In UTF-16 code units. A new row that would exceed it starts the next page. */
const PAGE_TARGET_LENGTH = 100_000;
/** Updates may grow a page to this length; beyond it the updated rows move to the last page. */
const PAGE_MAX_LENGTH = 1.5 * PAGE_TARGET_LENGTH;

/**
 * Rows stored in numbered pages and cached in memory. The cache changes only after a write succeeds.
 * If an id occurs in several pages, the highest page holds the current row.
 * A page that could not be read is never written. The caller serializes writes.
 */
export class Table<Row> {
  /** 1 under the key of an unreadable page, and a page's number of invalid rows under `<key>#rows`. */
  readonly quarantinedCountByKey = new Map<string, number>();

  private readonly pageByIndex = new Map<number, Page<Row>>();
  private readonly newestDateByIndex = new Map<number, CalendarDate>();
  private readonly rowIndex: RowIndex<Row>;
  private readonly unloadedIndexes: Set<number>;
  private lastPageIndex: number;
  private lastUnreadableIndex = -1;

  constructor(
    readonly name: string,
    readonly definition: TableDefinition<Row>,
    private readonly keyValueStore: KeyValueStore,
    storedPageIndexes: readonly number[],
  ) {
    this.rowIndex = new RowIndex(definition);
    this.unloadedIndexes = new Set(storedPageIndexes);
    this.lastPageIndex = Math.max(-1, ...storedPageIndexes);
  }

  /** Highest first. */
  getUnloadedPageIndexes(): number[] {
    return [...this.unloadedIndexes].sort((left, right) => right - left);
  }

  /** Must resolve before the first write. */
  loadLastPage(): Promise<void> {
    return this.loadPage(this.lastPageIndex);
  }

  async loadPage(pageIndex: number): Promise<void> {
    if (!this.unloadedIndexes.has(pageIndex)) return;
    this.unloadedIndexes.delete(pageIndex);

    const key = getPageKey(this.name, pageIndex);
    const elements = await readJson(this.keyValueStore, key);
    if (!Array.isArray(elements)) {
      this.quarantinedCountByKey.set(key, 1);
      this.lastUnreadableIndex = Math.max(this.lastUnreadableIndex, pageIndex);
      return;
    }
    const page = parsePage(elements, this.definition);
    const invalidRowCount = page.invalidRows.length;
    if (invalidRowCount > 0) this.quarantinedCountByKey.set(`${key}#rows`, invalidRowCount);
    this.cachePage(pageIndex, page);
  }

  /** If true, a row that is absent from the cache may still exist in storage. */
  hasQuarantinedData(): boolean {
    return this.quarantinedCountByKey.size > 0;
  }

  hasRow(id: string): boolean {
    return this.getRow(id) !== undefined;
  }

  getRow(id: string): Row | undefined {
    return this.rowIndex.getRow(id);
  }

  getRows(): Row[] {
    return this.rowIndex.getRows();
  }

  /** Empty unless the definition has `getParentId`. */
  getChildRows(parentId: string): readonly Row[] {
    return this.rowIndex.getChildRows(parentId);
  }

  /** The newest date in each loaded page. Empty unless the definition has `getDate`. */
  getPageDates(): { key: string; date: CalendarDate; isLastPage: boolean }[] {
    return Array.from(this.newestDateByIndex, ([pageIndex, date]) => ({
      key: getPageKey(this.name, pageIndex),
      date,
      isLastPage: pageIndex === this.lastPageIndex,
    }));
  }

  /** The rows loaded, saved or removed since `clearChanges`, by id. */
  getChanges(): ReadonlyMap<string, Row> {
    return this.rowIndex.changedRowById;
  }

  hasChanges(): boolean {
    return this.getChanges().size > 0;
  }

  clearChanges(): void {
    this.rowIndex.changedRowById.clear();
  }

  /** Inserts or replaces by id. Rejects before any write if a row is invalid. */
  async saveRows(rows: readonly Row[]): Promise<void> {
    const { rowSchema, getId } = this.definition;
    const validRows = rows.map((row) => rowSchema.parse(row));
    const newRows = validRows.filter((row) => !this.hasRow(getId(row)));
    const updatedRows = validRows.filter((row) => this.hasRow(getId(row)));

    for (const row of updatedRows) await this.updateRow(row);
    if (newRows.length > 0) await this.appendRows(newRows);
  }

  /** Inserts the rows whose ids are not in the table. */
  addMissingRows(rows: readonly Row[]): Promise<void> {
    return this.saveRows(rows.filter((row) => !this.hasRow(this.definition.getId(row))));
  }

  removeWhere(predicate: (row: Row) => boolean): Promise<void> {
    return this.removeRows(this.getRows().filter(predicate));
  }

  removeRows(rows: readonly Row[]): Promise<void> {
    return this.removeByIds(rows.map(this.definition.getId));
  }

  async removeByIds(ids: readonly string[]): Promise<void> {
    // Lowest page first, so that an interruption cannot make a superseded copy current.
    const pageIndexes = [...this.pageByIndex.keys()].sort((left, right) => left - right);
    for (const pageIndex of pageIndexes) {
      const { rowById } = this.getPage(pageIndex);
      if (ids.some((id) => rowById.has(id))) await this.removeFromPage(pageIndex, ids);
    }
  }

  /** The rows whose id also occurs in a higher page. */
  getSupersededRows(): Row[] {
    return [...this.pageByIndex.values()].flatMap((page) => this.findSupersededRows(page));
  }

  /** Removes the copy that an interrupted move left in a lower page. */
  async removeSupersededRows(): Promise<void> {
    for (const [pageIndex, page] of this.pageByIndex) {
      const ids = this.findSupersededRows(page).map(this.definition.getId);
      if (ids.length > 0) await this.removeFromPage(pageIndex, ids);
    }
  }

  private findSupersededRows({ rowById }: Page<Row>): Row[] {
    return [...rowById.values()].filter((row) => this.getRow(this.definition.getId(row)) !== row);
  }

  private async updateRow(row: Row): Promise<void> {
    const id = this.definition.getId(row);
    const pageIndex = this.rowIndex.getPageIndex(id);
    if (pageIndex === undefined) throw new Error(`Table ${this.name} has no row with id ${id}`);

    const page = copyPage(this.getPage(pageIndex));
    page.rowById.set(id, row);
    const json = serializePage(page);
    // An unreadable higher page may hold an older copy, which would supersede an update in place.
    if (json.length <= PAGE_MAX_LENGTH && pageIndex > this.lastUnreadableIndex) {
      await this.writePage(pageIndex, page, json);
    } else {
      await this.appendRows([row]);
      await this.removeFromPage(pageIndex, [id]);
    }
  }

  private async appendRows(rows: readonly Row[]): Promise<void> {
    const isLastPageWritable = this.pageByIndex.has(this.lastPageIndex);
    let pageIndex = isLastPageWritable ? this.lastPageIndex : this.lastPageIndex + 1;
    let page = copyPage(this.getPage(pageIndex));
    let pageLength = serializePage(page).length;
    const changedPageByIndex = new Map<number, Page<Row>>();

    for (const row of rows) {
      const rowLength = `${JSON.stringify(row)},`.length;
      if (pageLength + rowLength > PAGE_TARGET_LENGTH && !isPageEmpty(page)) {
        pageIndex += 1;
        page = createEmptyPage();
        pageLength = serializePage(page).length;
      }
      page.rowById.set(this.definition.getId(row), row);
      pageLength += rowLength;
      changedPageByIndex.set(pageIndex, page);
    }
    for (const [index, changedPage] of changedPageByIndex) await this.writePage(index, changedPage);
  }

  private async removeFromPage(pageIndex: number, ids: readonly string[]): Promise<void> {
    const page = copyPage(this.getPage(pageIndex));
    for (const id of ids) page.rowById.delete(id);
    await this.writePage(pageIndex, page);
  }

  private async writePage(
    pageIndex: number,
    page: Page<Row>,
    json = serializePage(page),
  ): Promise<void> {
    const key = getPageKey(this.name, pageIndex);
    if (isPageEmpty(page)) await this.keyValueStore.removeItem(key);
    else await this.keyValueStore.setItem(key, json);
    this.cachePage(pageIndex, page);
  }

  private getPage(pageIndex: number): Page<Row> {
    return this.pageByIndex.get(pageIndex) ?? createEmptyPage();
  }

  private cachePage(pageIndex: number, page: Page<Row>): void {
    for (const [id, row] of this.getPage(pageIndex).rowById) {
      if (!page.rowById.has(id)) this.rowIndex.deleteRow(id, row);
    }
    for (const [id, row] of page.rowById) this.rowIndex.setRow(id, row, pageIndex);
    this.pageByIndex.set(pageIndex, page);
    this.lastPageIndex = Math.max(this.lastPageIndex, pageIndex);

    const { getDate } = this.definition;
    const newestDate = getDate && Array.from(page.rowById.values(), getDate).sort().pop();
    if (newestDate) this.newestDateByIndex.set(pageIndex, newestDate);
  }
}
