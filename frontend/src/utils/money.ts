import { commonText } from '../locales/common';
import { NO_BREAK_SPACE } from './text';

export interface MoneyFormatter {
  /** The exact amount: "₹8,64,000", "−₹10,000.50". */
  formatMoney: (amount: number) => string;
  /** A headline amount: "₹33.84 L", "$1.2 M". Below 100,000 it is rounded to whole units. */
  formatCompactMoney: (amount: number) => string;
  formatNumber: (value: number) => string;
}

const MINUS_SIGN = '\u2212';
const LAST_DIGIT_PATTERN = /\d(?=\D*$)/;
const SOUTH_ASIAN_LOCALE_PATTERN = /-(IN|BD|PK|NP|LK|BT)\b/i;
const MIN_COMPACT_AMOUNT = 100_000;

const { amountUnit } = commonText;
const SOUTH_ASIAN_UNITS = [
  { size: 10_000_000, suffix: amountUnit.crore },
  { size: 100_000, suffix: amountUnit.lakh },
];
const INTERNATIONAL_UNITS = [
  { size: 1_000_000_000, suffix: amountUnit.billion },
  { size: 1_000_000, suffix: amountUnit.million },
  { size: 1_000, suffix: amountUnit.thousand },
];

function addSign(amount: number, formattedMagnitude: string): string {
  return amount < 0 ? MINUS_SIGN + formattedMagnitude : formattedMagnitude;
}

// Hermes on iOS has no compact notation, signDisplay or formatToParts, so units and the sign are added here.
export function createMoneyFormatter({
  locale,
  currency,
}: {
  locale: string;
  currency: string;
}): MoneyFormatter {
  function createCurrencyFormat(
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): Intl.NumberFormat {
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      numberingSystem: 'latn',
      minimumFractionDigits,
      maximumFractionDigits,
    });
  }

  const wholeFormat = createCurrencyFormat(0, 0);
  const fractionFormat = createCurrencyFormat(2, 2);
  const compactFormat = createCurrencyFormat(0, 2);
  const numberFormat = new Intl.NumberFormat(locale, {
    numberingSystem: 'latn',
  });
  const units = SOUTH_ASIAN_LOCALE_PATTERN.test(locale)
    ? SOUTH_ASIAN_UNITS
    : INTERNATIONAL_UNITS;

  function formatMoney(amount: number): string {
    const minorUnits = Math.round(amount * 100);
    const format = minorUnits % 100 === 0 ? wholeFormat : fractionFormat;
    return addSign(minorUnits, format.format(Math.abs(minorUnits) / 100));
  }

  function formatCompactMoney(amount: number): string {
    const magnitude = Math.abs(amount);
    // Choose the unit after rounding, so that 99,99,999 is 1 Cr and not 100 L.
    const roundedMagnitude = Number(magnitude.toPrecision(4));
    const unit = units.find(({ size }) => roundedMagnitude >= size);
    if (!unit || magnitude < MIN_COMPACT_AMOUNT) {
      return formatMoney(Math.round(amount));
    }
    const formattedMagnitude = compactFormat
      .format(magnitude / unit.size)
      .replace(
        LAST_DIGIT_PATTERN,
        (digit) => digit + NO_BREAK_SPACE + unit.suffix,
      );
    return addSign(amount, formattedMagnitude);
  }

  return {
    formatMoney,
    formatCompactMoney,
    formatNumber: (value) => numberFormat.format(value),
  };
}
