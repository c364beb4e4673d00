import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'format');

const SCALES = [
  { name: 'crore', size: 1_00_00_000 },
  { name: 'lakh', size: 1_00_000 },
  { name: 'thousand', size: 1_000 },
  { name: 'hundred', size: 100 },
] as const;

function spellBelowHundred(value: number): string {
  const belowTwenty = t('words.belowTwenty', { returnObjects: true });
  const tens = t('words.tens', { returnObjects: true });
  const words =
    value < 20
      ? [belowTwenty[value]]
      : [
          tens[Math.floor(value / 10)],
          value % 10 > 0 && belowTwenty[value % 10],
        ];
  return words.filter(Boolean).join('-');
}

function spellNumber(value: number): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (!scale) {
    return spellBelowHundred(value);
  }

  const quotient = Math.floor(value / scale.size);
  const remainder = value % scale.size;
  const words = `${spellNumber(quotient)} ${t(`words.${scale.name}`)}`;
  return remainder > 0 ? `${words} ${spellNumber(remainder)}` : words;
}

/** Spells a non-negative whole `amount`: "One lakh twenty thousand rupees". */
export function spellRupees(amount: number): string {
  const text = t('words.rupees', { count: amount, words: spellNumber(amount) });
  return text.charAt(0).toUpperCase() + text.slice(1);
}
