export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['device', ...LANGUAGES] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** `deviceLanguageCode` is an ISO 639 code without a region. */
export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguageCode: string | null,
): Language {
  if (setting !== 'device') return setting;
  return deviceLanguageCode === 'ko' ? 'ko' : 'en';
}

export function getOtherLanguage(language: Language): Language {
  return language === 'ko' ? 'en' : 'ko';
}
