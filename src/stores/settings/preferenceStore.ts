import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { LANGUAGE_SETTINGS } from '../../domain/language';
import { DAILY_GOALS } from '../../domain/plan/pace';
import { SESSION_LENGTHS } from '../../domain/studyModels';
import { FOLDER_FILTERS } from '../../domain/wrong-notes/wrongNotes';
import type { KeyValueStorage } from '../../services/services';
import type { WriteStore } from '../writeStore';

/** Each field is stored as JSON under its own name. A missing or invalid one takes its default. */
const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch('device'),
  /** Null until start-up has told a new installation from an upgrade. */
  onboarding: z.enum(['pending', 'done']).nullable().catch(null),
  examDate: z.iso.date().nullable().catch(null),
  dailyGoal: z.literal(DAILY_GOALS).catch(60),
  isPalmRejectionEnabled: z.boolean().catch(false),
  sessionLength: z.literal(SESSION_LENGTHS).catch(10),
  reviewLength: z.literal(SESSION_LENGTHS).catch(10),
  folderFilter: z.enum(FOLDER_FILTERS).catch('all'),
  lastBackupAt: z.int().min(0).max(Date.UTC(9000, 0)).nullable().catch(null),
  lastSeenContentVersion: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const PREFERENCE_NAMES = preferencesSchema.keyof().options;

interface PreferenceState {
  preferences: Preferences;
  setPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]): void;
}

/** Returns undefined when the storage or the JSON is unreadable. */
async function readStoredValue(storage: KeyValueStorage, name: string): Promise<unknown> {
  try {
    return JSON.parse((await storage.getItem(name)) ?? 'null');
  } catch {
    return undefined;
  }
}

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const entries = await Promise.all(
    PREFERENCE_NAMES.map(async (name) => [name, await readStoredValue(storage, name)]),
  );
  return preferencesSchema.parse(Object.fromEntries(entries));
}

/** Stores `values` as they are, and removes every other preference. Reading validates them. */
export async function replacePreferences(
  storage: KeyValueStorage,
  values: Record<string, unknown>,
) {
  for (const name of PREFERENCE_NAMES) {
    if (name in values) await storage.setItem(name, JSON.stringify(values[name]));
    else await storage.removeItem(name);
  }
}

export function createPreferenceStore(
  storage: KeyValueStorage,
  writeStore: WriteStore,
  initialPreferences: Preferences,
) {
  return createStore<PreferenceState>()((set, get) => ({
    preferences: initialPreferences,
    setPreference(name, value) {
      set({ preferences: { ...get().preferences, [name]: value } });
      void writeStore
        .getState()
        .enqueueWrite(() => storage.setItem(name, JSON.stringify(value)), name);
    },
  }));
}

export type PreferenceStore = ReturnType<typeof createPreferenceStore>;
