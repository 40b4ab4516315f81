import { createContext, useContext } from 'react';
import type { ContentEdition } from '../content/contentEdition';
import { getOtherLanguage, type Language } from '../domain/language';
import { useContent } from './useRuntime';

/**
 * The language of the content below it. At the root it is the interface's; a card or a question
 * that is shown in the other language provides its own.
 */
export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useEdition(): ContentEdition {
  return useContent().editions[useLanguage()];
}

export function useOtherEdition(): ContentEdition {
  return useContent().editions[getOtherLanguage(useLanguage())];
}
