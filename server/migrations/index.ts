import type { Knex } from 'knex';
import * as accounts from './20270107_01_accounts';
import * as patients from './20270107_02_patients';
import * as sessions from './20270107_03_sessions';
import * as looseFiles from './20270107_04_loose_files';
import * as nameTrigramIndex from './20270108_01_name_trigram_index';
import * as projectionInputs from './20270108_02_projection_inputs';

/** In the order they run. Databases remember these names, so a released one never changes. */
export const MIGRATIONS: Record<string, Knex.Migration> = {
  '20270107_01_accounts': accounts,
  '20270107_02_patients': patients,
  '20270107_03_sessions': sessions,
  '20270107_04_loose_files': looseFiles,
  '20270108_01_name_trigram_index': nameTrigramIndex,
  '20270108_02_projection_inputs': projectionInputs,
};
