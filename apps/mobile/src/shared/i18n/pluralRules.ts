// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import 'intl-pluralrules';
