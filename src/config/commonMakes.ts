/** The makes that the listing form offers as one-tap choices. */
export const COMMON_MAKES = [
  'Hero',
  'Honda',
  'TVS',
  'Bajaj',
  'Suzuki',
  'Royal Enfield',
  'Yamaha',
  'KTM',
];
