export const NUMBER_SYMBOLS = {
  en: { groupSeparator: ',', decimalSeparator: '.', currency: 'TRY' },
  tr: { groupSeparator: '.', decimalSeparator: ',', currency: 'TL' },
};
export const KURUS_PER_LIRA = 100;
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Formats an integer: "4,000" in English, "4.000" in Turkish. */
export function formatInteger(value, language) {
  return String(value).replace(
    THOUSANDS_BOUNDARY,
    NUMBER_SYMBOLS[language].groupSeparator,
  );
}

/** Formats money: "1,500 TRY" or "1.500,50 TL". Whole lira have no decimals. */
export function formatAmountKurus(amountKurus, language) {
  const { decimalSeparator, currency } = NUMBER_SYMBOLS[language];
  const lira = formatInteger(
    Math.floor(amountKurus / KURUS_PER_LIRA),
    language,
  );
  const kurus = amountKurus % KURUS_PER_LIRA;
  const decimals =
    kurus === 0 ? '' : decimalSeparator + String(kurus).padStart(2, '0');
  return `${lira}${decimals} ${currency}`;
}

/** Formats a file size: "340 KB" or "1.2 MB". */
export function formatSizeBytes(sizeBytes, language) {
  if (sizeBytes < BYTES_PER_MEGABYTE) {
    return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  }
  const megabytes = (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1);
  return `${megabytes.replace('.', NUMBER_SYMBOLS[language].decimalSeparator)} MB`;
}
