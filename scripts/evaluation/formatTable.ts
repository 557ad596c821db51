import type { Estimate } from './metrics';

export function formatEstimate(estimate: Estimate | null, decimalCount: number): string {
  if (!estimate) return '-';
  const { format } = new Intl.NumberFormat('en', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
    signDisplay: 'negative',
  });
  return `${format(estimate.value)} (${format(estimate.low)} to ${format(estimate.high)})`;
}

/** Formats an aligned Markdown table. */
export function formatTable(header: string[], rows: string[][]): string {
  const widths = header.map((_, index) =>
    Math.max(...[header, ...rows].map((row) => row[index].length)),
  );
  const separator = widths.map((width) => '-'.repeat(width));
  return [header, separator, ...rows]
    .map((row) => `| ${row.map((cell, index) => cell.padEnd(widths[index])).join(' | ')} |`)
    .join('\n');
}
