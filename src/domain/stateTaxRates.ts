import stateTaxRates from './data/stateTaxRates.json';

export interface StateTaxRate {
  state: string;
  name: string;
  year: number;
  /** A decimal fraction such as "0.0495". It is a string so that it never becomes a float. */
  flatRate: string;
  note: string;
}

const STATE_TAX_RATES: readonly StateTaxRate[] = stateTaxRates;

/** The name of each US state and of DC, by its two-letter code. */
export const STATE_NAMES: ReadonlyMap<string, string> = new Map(
  STATE_TAX_RATES.map(({ state, name }) => [state, name]),
);

/** Returns the state's newest rate up to `year`, or its oldest when all of them are later. */
export function findStateTaxRate(state: string | null, year: number): StateTaxRate | null {
  const newestFirst = STATE_TAX_RATES.filter((rate) => rate.state === state).sort(
    (a, b) => b.year - a.year,
  );
  return newestFirst.find((rate) => rate.year <= year) ?? newestFirst.at(-1) ?? null;
}
