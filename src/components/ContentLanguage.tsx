import { createContext, useContext, useState, type ReactNode } from 'react';
import { getOtherLanguage, type Language } from '../domain/language';
import { LanguageContext, useLanguage } from '../hooks/useLanguage';
import { t } from '../localization/translate';
import { IconButton, type IconButtonProps } from './ui/IconButton';

const SetLanguageContext = createContext<((language: Language) => void) | null>(null);

/** Lets a `ContentLanguageButton` inside it show the content inside it in the other language. */
export function ContentLanguageProvider({ children }: { children: ReactNode }) {
  const [language, setLanguage] = useState(useLanguage());
  return (
    <SetLanguageContext value={setLanguage}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </SetLanguageContext>
  );
}

export function ContentLanguageButton({ variant }: Pick<IconButtonProps, 'variant'>) {
  const setLanguage = useContext(SetLanguageContext);
  const otherLanguage = getOtherLanguage(useLanguage());
  if (!setLanguage) throw new Error('ContentLanguageButton requires a ContentLanguageProvider');
  return (
    <IconButton
      icon="language"
      variant={variant}
      label={t(`common.showInLanguage.${otherLanguage}`)}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}
