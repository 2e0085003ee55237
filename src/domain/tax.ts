import { divideAndRound } from './arithmetic';
import { findStateTaxRate, type StateTaxRate } from './stateTaxRates';

// Rates are integers in millionths, so that no figure passes through a float.
const RATE_DECIMAL_PLACES = 6;
const RATE_SCALE = 1_000_000n;
const SELF_EMPLOYMENT_RATE = 153_000n;
const SELF_EMPLOYMENT_TAXABLE_SHARE = 923_500n;
const FEDERAL_RATE = 120_000n;

export const TAX_DISCLAIMER =
  'This is an estimate, not tax advice, and it covers US taxes only. It ignores your other ' +
  'income, deductions and tax brackets, the $400 of net earnings below which no self-employment ' +
  'tax is due, and the Social Security cap.';

export interface TaxEstimate {
  year: number;
  netCents: number;
  selfEmploymentCents: number;
  federalCents: number;
  /** Null when the business has no state. */
  state: { rate: StateTaxRate; cents: number } | null;
  totalCents: number;
}

export interface TaxLine {
  label: string;
  explanation: string;
  cents: number | null;
}

function parseRate(decimalText: string): bigint {
  const [integerDigits = '', fractionDigits = ''] = decimalText.split('.');
  return BigInt(integerDigits + fractionDigits.padEnd(RATE_DECIMAL_PLACES, '0'));
}

function formatRate(rate: bigint): string {
  return `${Number(rate) / Number(RATE_SCALE / 100n)}%`;
}

/** Each line is rounded to the cent, and the total is the sum of the rounded lines. */
export function estimateTax(netCents: number, stateCode: string | null, year: number): TaxEstimate {
  const taxableCents = BigInt(Math.max(netCents, 0));
  const selfEmploymentCents = divideAndRound(
    taxableCents * SELF_EMPLOYMENT_TAXABLE_SHARE * SELF_EMPLOYMENT_RATE,
    RATE_SCALE * RATE_SCALE,
  );
  // Both terms are doubled so that half of an odd self-employment tax stays an integer.
  const federalCents = divideAndRound(
    (2n * taxableCents - BigInt(selfEmploymentCents)) * FEDERAL_RATE,
    2n * RATE_SCALE,
  );
  const rate = findStateTaxRate(stateCode, year);
  const state = rate && {
    rate,
    cents: divideAndRound(taxableCents * parseRate(rate.flatRate), RATE_SCALE),
  };
  const totalCents = selfEmploymentCents + federalCents + (state?.cents ?? 0);
  return { year, netCents, selfEmploymentCents, federalCents, state, totalCents };
}

/** Lists the three taxes as the screen and the PDF report word them. */
export function listTaxLines(estimate: TaxEstimate): TaxLine[] {
  const { year, state } = estimate;
  const taxableShare = formatRate(SELF_EMPLOYMENT_TAXABLE_SHARE);
  return [
    {
      label: 'Self-employment tax',
      explanation: `${formatRate(SELF_EMPLOYMENT_RATE)} of ${taxableShare} of net profit (${year})`,
      cents: estimate.selfEmploymentCents,
    },
    {
      label: 'Federal tax',
      explanation: `Flat ${formatRate(FEDERAL_RATE)} after half the self-employment tax (${year})`,
      cents: estimate.federalCents,
    },
    {
      label: 'State tax',
      explanation: state
        ? `${state.rate.name}, ${formatRate(parseRate(state.rate.flatRate))} (${state.rate.year} rate)`
        : 'Not included, because no state is set',
      cents: state?.cents ?? null,
    },
  ];
}

// The IRS asks for records to be kept for up to seven years.
const MAX_TAX_YEAR_COUNT = 8;

/** Lists the selectable years, newest first: this one, the last, and earlier ones with entries. */
export function listTaxYears(firstEntryYear: number, currentYear: number): number[] {
  const yearCount = Math.min(Math.max(currentYear - firstEntryYear + 1, 2), MAX_TAX_YEAR_COUNT);
  return Array.from({ length: yearCount }, (_, index) => currentYear - index);
}
