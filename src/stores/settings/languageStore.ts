import { createStore } from 'zustand/vanilla';
import { resolveLanguage } from '../../domain/language';
import { setInterfaceLanguage } from '../../localization/translate';
import type { StoreContext } from '../storeContext';
import type { PreferenceStore } from './preferenceStore';

/** Keeps the interface language in step with the language preference. */
export function createLanguageStore({ services }: StoreContext, preference: PreferenceStore) {
  /** Also picks up a change of the device's language, which does not restart an Android app. */
  function refreshLanguage() {
    const setting = preference.getState().preferences.language;
    setInterfaceLanguage(resolveLanguage(setting, services.getDeviceLanguageCode()));
  }

  preference.subscribe(refreshLanguage);
  return createStore(() => ({ refreshLanguage }));
}
