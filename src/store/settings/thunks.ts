import type { Locale } from '@semblante/domain';
import { tellLanguage } from '../account/plans';
import { storageFailed } from '../failures';
import { decode, encode } from '../storage/format';
import { SETTINGS_KEY } from '../storage/keys';
import { storedChoices } from '../storage/schemas';
import type { Thunk } from '../thunk';
import { chose, type Choices, type Preference } from './slice';

export const restoreChoices =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const texts = await services.storage.getMany([SETTINGS_KEY]);
    const stored = decode(texts[SETTINGS_KEY], storedChoices);
    if (stored.found === 'whole') dispatch(chose(stored.value));
  };

export const storeChoices =
  (changes: Partial<Choices>): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const choices = { ...getState().settings.choices, ...changes };
    await services.storage.setMany({ [SETTINGS_KEY]: encode(choices) }).catch(storageFailed);
    dispatch(chose(changes));
  };

export const setLocale =
  (locale: Locale): Thunk<Promise<void>> =>
  (dispatch, _getState, extra) =>
    extra.inTurn(async () => {
      await dispatch(storeChoices({ locale }));
      await extra.workspace?.journal.absorb(tellLanguage(extra.workspace));
    });

/** A switch takes effect at once, and holds for this launch even if it cannot be stored. */
export const setPreference =
  (preference: Preference, on: boolean): Thunk<Promise<void>> =>
  (dispatch, _getState, { inTurn, services }) => {
    dispatch(chose({ [preference]: on }));
    return inTurn(() => dispatch(storeChoices({}))).catch(services.crashReports.report);
  };
