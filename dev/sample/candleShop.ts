/** The catalog and the typical costs of the sample business. */
export const MATERIALS = [
  { name: 'Soy wax', unit: 'g', pack: { costCents: 2999, quantity: 4536 } },
  { name: 'Fragrance oil', unit: 'ml', pack: { costCents: 2450, quantity: 473 } },
  { name: 'Amber jar', unit: 'jar', pack: { costCents: 1800, quantity: 12 } },
  { name: 'Gift box', unit: 'box', pack: { costCents: 185, quantity: 1 } },
];

/** `quantities` follows the order of `MATERIALS`. */
export const PRODUCTS = [
  { name: 'Jar candle', priceCents: 1800, quantities: [200, 16, 1] },
  { name: 'Wax melts', priceCents: 600, quantities: [70, 7] },
  { name: 'Gift set', priceCents: 3000, quantities: [340, 30, 1, 1] },
  { name: 'Tea lights', priceCents: 900, quantities: [90, 6] },
];

export const SCENTS = ['Cedar', 'Crème brûlée', 'Fig', 'Lavender', 'Sea salt', 'Vanilla'];

export const SALE_NOTES = ['Riverside market', 'Paid by card', 'Gift wrapped', 'Repeat customer'];

export const OTHER_ENTRIES = [
  { type: 'earning', category: 'Custom orders', typicalCents: 12_000, note: 'Wedding favors' },
  { type: 'earning', category: 'Tips', typicalCents: 300, note: null },
  { type: 'expense', category: 'Materials', typicalCents: 5500, note: 'Soy wax, 10 lb' },
  { type: 'expense', category: 'Booth fees', typicalCents: 6000, note: 'Riverside market' },
  { type: 'expense', category: 'Packaging', typicalCents: 2200, note: 'Boxes and labels' },
  { type: 'expense', category: 'Shipping', typicalCents: 1200, note: null },
  { type: 'expense', category: 'Travel', typicalCents: 2500, note: 'Gas' },
] as const;
