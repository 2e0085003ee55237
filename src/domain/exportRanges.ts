import {
  addMonths,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  type DateRange,
} from './calendar';

export type ExportPreset = 'thisYear' | 'thisMonth' | 'lastMonth' | 'lastYear' | 'allTime';

/** `entryDateRange` runs from the first entry to the last, and is null without entries. */
export function getExportRange(
  preset: ExportPreset,
  today: string,
  entryDateRange: DateRange | null,
): DateRange {
  switch (preset) {
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
    case 'allTime':
      return entryDateRange ?? { startDate: today, endDate: today };
  }
}
