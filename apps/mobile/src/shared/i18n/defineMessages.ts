import { LANGUAGES, type LocalizedText } from '@qamariya/contracts/language';
import { useTranslation } from 'react-i18next';

import { i18n } from './instance';

/** Selected by the `count` value. */
interface PluralMessage {
  en: Record<'one' | 'other', string> & { zero?: string };
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
}

type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

let namespaceCount = 0;

function listResources(key: string, text: string | Record<string, string>): [string, string][] {
  if (typeof text === 'string') return [[key, text]];
  return Object.entries(text).map(([pluralForm, formText]) => [`${key}_${pluralForm}`, formText]);
}

/**
 * Registers a slice's texts and returns the hook that translates them. Both languages sit side by
 * side, so a missing translation or an unknown key is a type error.
 */
export function defineMessages<Key extends string>(
  messages: Record<Key, LocalizedText | PluralMessage>
): () => Translate<Key> {
  namespaceCount += 1;
  const namespace = `slice${namespaceCount}`;
  const entries = Object.entries<LocalizedText | PluralMessage>(messages);
  for (const language of LANGUAGES) {
    const resources = entries.flatMap(([key, message]) => listResources(key, message[language]));
    i18n.addResourceBundle(language, namespace, Object.fromEntries(resources));
  }

  return function useMessages() {
    return useTranslation(namespace).t;
  };
}
