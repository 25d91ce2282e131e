import { UNIT_PRESETS, type Language, type UnitChoices } from '@odomark/core';
import { getLocales } from 'expo-localization';
import { currentLanguage, useLanguage } from '../i18n';
import { getProfile, useProfile } from '../store/account';
import { dateFormats, type DateFormats } from './dates';
import { measureFormats, type MeasureFormats } from './measures';
import { numberFormats, type NumberFormats } from './numbers';

export interface Format extends NumberFormats, DateFormats, MeasureFormats {
  units: UnitChoices;
  /** The currency of the device's region. */
  defaultCurrency: string;
}

// For a system that names no currency.
const REGION_CURRENCIES: Record<string, string> = { AU: 'AUD', CA: 'CAD', CH: 'CHF', GB: 'GBP', US: 'USD' };

function createFormat(language: Language, units: UnitChoices): Format {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const numbers = numberFormats(languageTag, decimalSeparator);
  // Dates take their order from the region, and their month names from the app's language.
  const dates = dateFormats(regionCode ? `${language}-${regionCode}` : language);
  const defaultCurrency = currencyCode ?? REGION_CURRENCIES[regionCode ?? ''] ?? 'EUR';
  return { ...numbers, ...dates, ...measureFormats(numbers, units), units, defaultCurrency };
}

let latest: { language: Language; format: Format } | undefined;

function formatFor(language: Language, choices: UnitChoices | null): Format {
  const units = choices ?? UNIT_PRESETS.metric;
  if (latest?.language !== language || latest.format.units !== units)
    latest = { language, format: createFormat(language, units) };
  return latest.format;
}

/** Numbers and dates in the device's locale, and measures in the user's units. */
export function useFormat(): Format {
  return formatFor(useLanguage(), useProfile());
}

export function currentFormat(): Format {
  return formatFor(currentLanguage(), getProfile());
}
