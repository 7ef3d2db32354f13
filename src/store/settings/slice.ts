import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resolveLanguage, type Language, type Locale } from '@semblante/domain';

export type Preference = 'preparationSeen' | 'autoCapture' | 'ghost';

/** What was chosen on this device, whoever is signed in. */
export interface Choices extends Record<Preference, boolean> {
  /** Null until someone chooses, so that a first sign-in can bring the account's along. */
  locale: Locale | null;
}

interface SettingsState {
  choices: Choices;
  deviceTags: string[];
}

const initialState: SettingsState = {
  choices: { locale: null, preparationSeen: false, autoCapture: true, ghost: true },
  deviceTags: [],
};

const localeOf = ({ choices }: SettingsState): Locale => choices.locale ?? 'system';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    chose(state, { payload }: PayloadAction<Partial<Choices>>) {
      Object.assign(state.choices, payload);
    },
    putDeviceTags(state, { payload }: PayloadAction<string[]>) {
      state.deviceTags = [...payload];
    },
  },
  selectors: {
    selectLocale: localeOf,
    selectLanguage: (state): Language => resolveLanguage(localeOf(state), state.deviceTags),
  },
});

export const { chose, putDeviceTags } = settingsSlice.actions;
export const { selectLocale, selectLanguage } = settingsSlice.selectors;
