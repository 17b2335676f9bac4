import { KURUS_PER_LIRA, NUMBER_SYMBOLS } from './numberFormat';

const CURRENCY_PATTERN = /^(?:₺|tl|try)|(?:₺|tl\.?|try|l[iİ]ra)$/gi;
// Captures the lira digits, their group separator if any, the decimal separator and the kuruş digits.
const AMOUNT_PATTERN =
  /^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;
const SINGLE_GROUP_PATTERN = /^\d{1,3}([.,])\d{3}$/;

function removeCurrency(text) {
  return text.trim().replace(CURRENCY_PATTERN, '').trim();
}

/** True for text such as "1,500" in Turkish, which reads as both 1.5 and 1500. */
export function isAmountAmbiguous(text, language) {
  const match = SINGLE_GROUP_PATTERN.exec(removeCurrency(text));
  return (
    match !== null && match[1] === NUMBER_SYMBOLS[language].decimalSeparator
  );
}

/**
 * @param {string} text A lira amount as typed, with or without separators and a currency.
 * @param {'tr' | 'en'} language
 * @returns {number | null} The amount in kuruş, or null if `text` is invalid or ambiguous.
 */
export function parseAmountKurus(text, language) {
  const match = AMOUNT_PATTERN.exec(removeCurrency(text));
  if (!match || isAmountAmbiguous(text, language)) {
    return null;
  }
  const [, liraText, groupSeparator, decimalSeparator, kurusText = ''] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) {
    return null;
  }
  const amountKurus = Number(
    liraText.replace(/\D/g, '') + kurusText.padEnd(2, '0'),
  );
  return Number.isSafeInteger(amountKurus) ? amountKurus : null;
}

/** The inverse of `parseAmountKurus`, for the initial text of a field. Null gives empty text. */
export function formatAmountInput(amountKurus, language) {
  if (amountKurus === null) {
    return '';
  }
  return (amountKurus / KURUS_PER_LIRA)
    .toFixed(amountKurus % KURUS_PER_LIRA === 0 ? 0 : 2)
    .replace('.', NUMBER_SYMBOLS[language].decimalSeparator);
}
