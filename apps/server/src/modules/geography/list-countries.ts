import type { Country } from '@qamariya/contracts/geography';
import type { Language } from '@qamariya/contracts/language';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';

/** Yemen and the countries that most remittances come from. */
const PRIORITY_COUNTRIES = ['YE', 'SA', 'AE', 'OM', 'QA', 'KW', 'EG', 'US', 'GB'];

function getPriority({ code }: Country): number {
  const index = PRIORITY_COUNTRIES.indexOf(code);
  return index === -1 ? PRIORITY_COUNTRIES.length : index;
}

/** Names come from the server because Hermes has no `Intl.DisplayNames`. */
export function listCountries(language: Language): Country[] {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  const collator = new Intl.Collator(language);
  return getCountries()
    .map((code) => ({
      code,
      name: displayNames.of(code) ?? code,
      callingCode: getCountryCallingCode(code),
    }))
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || collator.compare(first.name, second.name)
    );
}
