import type { CalendarDate } from './time';

/** Returns a copy of `items` with `item` removed if it is present, and appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function groupByDateSince<Item extends { date: CalendarDate }>(
  items: readonly Item[],
  startDate: CalendarDate,
): Map<CalendarDate, Item[]> {
  const itemsByDate = new Map<CalendarDate, Item[]>();
  for (const item of items) {
    if (item.date >= startDate)
      itemsByDate.set(item.date, [...(itemsByDate.get(item.date) ?? []), item]);
  }
  return itemsByDate;
}
