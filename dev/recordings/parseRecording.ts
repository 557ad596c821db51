import Papa from 'papaparse';

import { type Stage, STAGES } from '@/src/domain/nightRecords';
import { DAY_MS, SECOND_MS } from '@/src/domain/time';

import {
  isLastRowOfSpan,
  type Recording,
  type RecordingRow,
  ROW_SECONDS,
  ROWS_PER_EPOCH,
} from './recording';

const REQUIRED_COLUMNS = ['t_s', 'hr_bpm', 'activity_count'] as const;
const COLUMNS = [...REQUIRED_COLUMNS, 'stage'] as const;
type Column = (typeof COLUMNS)[number];

const DELIMITERS = [',', ';', '\t'];
const MAX_TIME_SECONDS = DAY_MS / SECOND_MS;
const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** `1,234` has a thousands separator or a decimal comma, depending on the locale. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d?,\d{3}$/;

interface DataLine {
  lineNumber: number;
  cells: Record<Column, string>;
}

function createLineError(lineNumber: number, cause: string): Error {
  return new Error(`line ${lineNumber}: ${cause}`);
}

function normalizeColumnName(cell: string): string {
  return cell.trim().toLowerCase();
}

function isHeader(cells: string[]): boolean {
  const names = cells.map(normalizeColumnName);
  return COLUMNS.filter((column) => names.includes(column)).length > 1;
}

/** Splits `text` with the delimiter that yields a header. Lines above the header are a title. */
function findTable(text: string): { lines: string[][]; headerIndex: number } {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const { data: lines, errors } = Papa.parse<string[]>(normalizedText, { delimiter });
    const headerIndex = lines.findIndex(isHeader);
    if (headerIndex === -1) continue;
    if (errors.length > 0) throw createLineError((errors[0].row ?? 0) + 1, errors[0].message);
    return { lines, headerIndex };
  }
  throw createLineError(1, `expected a UTF-8 CSV header with ${REQUIRED_COLUMNS.join(', ')}`);
}

function readDataLines(text: string): DataLine[] {
  const { lines, headerIndex } = findTable(text);
  const header = lines[headerIndex].map(normalizeColumnName);
  const missingColumn = REQUIRED_COLUMNS.find((column) => !header.includes(column));
  if (missingColumn) throw createLineError(headerIndex + 1, `missing column ${missingColumn}`);
  const repeatedColumn = COLUMNS.find((name) => header.indexOf(name) !== header.lastIndexOf(name));
  if (repeatedColumn) throw createLineError(headerIndex + 1, `duplicate column ${repeatedColumn}`);

  const dataLines = lines.flatMap((line, index) => {
    const values = line.map((cell) => cell.trim());
    if (index <= headerIndex || values.every((value) => value === '')) return [];
    if (values.slice(header.length).some((value) => value !== '')) {
      throw createLineError(index + 1, `expected ${header.length} cells, found ${values.length}`);
    }
    const getCell = (column: Column) => values[header.indexOf(column)] ?? '';
    const cells = {
      t_s: getCell('t_s'),
      hr_bpm: getCell('hr_bpm'),
      activity_count: getCell('activity_count'),
      stage: getCell('stage'),
    };
    return [{ lineNumber: index + 1, cells }];
  });
  if (dataLines.length === 0) throw createLineError(headerIndex + 1, 'no rows follow the header');
  return dataLines;
}

function parseNumber({ lineNumber, cells }: DataLine, column: Column): number | null {
  const cell = cells[column];
  if (cell === '') return null;
  if (AMBIGUOUS_NUMBER_PATTERN.test(cell)) {
    const fix = 'use a decimal point and no thousands separator';
    throw createLineError(lineNumber, `${column} "${cell}" is ambiguous; ${fix}`);
  }
  const decimalText = cell.replace(',', '.');
  if (!NUMBER_PATTERN.test(decimalText)) {
    throw createLineError(lineNumber, `${column} must be a non-negative number, found "${cell}"`);
  }
  return Number(decimalText);
}

function parseRowIndex(line: DataLine, minRowIndex: number): number {
  const seconds = parseNumber(line, 't_s');
  const createTimeError = (requirement: string) =>
    createLineError(line.lineNumber, `t_s must be ${requirement}, found "${line.cells.t_s}"`);

  if (seconds === null || seconds % ROW_SECONDS !== 0) {
    throw createTimeError(`a multiple of ${ROW_SECONDS}`);
  }
  if (seconds >= MAX_TIME_SECONDS) {
    throw createTimeError(`seconds since the start, below ${MAX_TIME_SECONDS}`);
  }
  if (seconds < minRowIndex * ROW_SECONDS) {
    throw createTimeError(`greater than the previous row's ${(minRowIndex - 1) * ROW_SECONDS}`);
  }
  return seconds / ROW_SECONDS;
}

function parseRow(line: DataLine, rowIndex: number): RecordingRow {
  const activityCount = parseNumber(line, 'activity_count');
  if (activityCount !== null && !isLastRowOfSpan(rowIndex)) {
    throw createLineError(
      line.lineNumber,
      `activity_count belongs on every third row (t_s 10, 25, 40, ...), found at ${line.cells.t_s}`,
    );
  }
  return { hrBpm: parseNumber(line, 'hr_bpm'), activityCount };
}

function parseStage({ lineNumber, cells }: DataLine): Stage | null {
  if (cells.stage === '') return null;
  const stage = STAGES.find((name) => name === cells.stage.toLowerCase());
  if (!stage) {
    const cause = `stage must be ${STAGES.join(', ')} or empty, found "${cells.stage}"`;
    throw createLineError(lineNumber, cause);
  }
  return stage;
}

/**
 * Parses a recording in the CSV format of docs/accuracy.md. Omitted rows become rows without data.
 *
 * @throws Error whose message names the line and the cause.
 */
export function parseRecording(text: string): Recording {
  const rows: RecordingRow[] = [];
  const stages: (Stage | null)[] = [];

  for (const line of readDataLines(text)) {
    const rowIndex = parseRowIndex(line, rows.length);
    while (rows.length < rowIndex) rows.push({ hrBpm: null, activityCount: null });
    rows.push(parseRow(line, rowIndex));

    const stage = parseStage(line);
    const epochIndex = Math.floor(rowIndex / ROWS_PER_EPOCH);
    while (stages.length <= epochIndex) stages.push(null);
    stages[epochIndex] ??= stage;
  }
  return { rows, stages: stages.some((stage) => stage !== null) ? stages : null };
}
