export { CodeInput } from './CodeInput';
export { CountryField, useCountries } from './CountryField';
export { DateField } from './DateField';
export { FormField, FormTextField } from './FormField';
export { FormLocalizedField } from './FormLocalizedField';
export { PhoneField } from './PhoneField';
export { ReasonSheet } from './ReasonSheet';
export { GovernorateField, OptionSheet, SelectField } from './SelectField';
export { useZodForm } from './useZodForm';
