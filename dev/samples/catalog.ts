/** The panel lists these, so this module imports no renderer. */
export const SAMPLE_LABELS = {
  cafeVi: 'Café, 145.000₫',
  groceryVi: 'Grocery, 540.000₫',
  dinerEn: 'Diner, $48.14',
  supermarketEn: 'Supermarket, $53.89',
  cafeEur: 'Café, 15,30€',
  payment: 'Transfer, 320.000₫',
  appointment: 'Appointment',
  note: 'Note',
} as const;

export type SampleId = keyof typeof SAMPLE_LABELS;

export const SAMPLE_IDS = Object.keys(SAMPLE_LABELS) as SampleId[];
