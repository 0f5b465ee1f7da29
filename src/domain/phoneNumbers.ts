export interface PhoneNumberMatch {
  start: number;
  end: number;
  href: string;
}

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;

/** Not the tail of a word, a time, a decimal or a spaced number such as an IBAN. */
const START = String.raw`(?<![\w/+-]|\d[.,: ])`;
/** Not the head of a word, a time, a decimal or an amount. */
const END = String.raw`(?![\w%]|[.,:]\d| ?(?:€|EUR))`;
/** A country code or a trunk zero, then groups of digits. A dot never separates groups. */
const FULL_NUMBER = String.raw`(?:\+\d+(?: ?\(\d+\))?|\(0\d+\)|0\d+)(?:(?: ?[/-] ?| |(?<=\)))\d+){0,7}`;
/** Emergency numbers look like any quantity, so they count only after a word for calling. */
const EMERGENCY_NUMBER = String.raw`(?<=\b(?:call|dial|phone|tel\.?|telefon|notruf):? )(?:116 ?117|11[02])`;

const FULL_NUMBER_PATTERN = new RegExp(START + FULL_NUMBER + END, 'g');
const EMERGENCY_NUMBER_PATTERN = new RegExp(EMERGENCY_NUMBER + END, 'gi');
const DATE_PATTERN = /^\d{2}([/-])\d{2}\1\d{2}(\d{2})?(?!\d)/;

/** Finds what a resident can dial in `text`. Dates, times, prices and postcodes are not matched. */
export function findPhoneNumbers(text: string): PhoneNumberMatch[] {
  const fullNumbers = [...text.matchAll(FULL_NUMBER_PATTERN)].filter(match => isDialable(match[0]));
  return [...fullNumbers, ...text.matchAll(EMERGENCY_NUMBER_PATTERN)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
    href: toPhoneUrl(match[0]),
  }));
}

/** The "(0)" of "+49 (0) 555" is dialled only without the country code. */
export function toPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

function isDialable(candidate: string): boolean {
  const digitCount = candidate.replace(/\D/g, '').length;
  return (
    digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT && !DATE_PATTERN.test(candidate)
  );
}
