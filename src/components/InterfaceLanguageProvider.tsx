import { useSyncExternalStore, type ReactNode } from 'react';
import { LanguageContext } from '../hooks/useLanguage';
import { getInterfaceLanguage, subscribeToInterfaceLanguage } from '../localization/translate';

export function InterfaceLanguageProvider({ children }: { children: ReactNode }) {
  const language = useSyncExternalStore(subscribeToInterfaceLanguage, getInterfaceLanguage);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
