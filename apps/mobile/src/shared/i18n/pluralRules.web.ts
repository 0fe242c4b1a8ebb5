// Browsers implement Intl.PluralRules, so the web build omits the polyfill.
export {};
