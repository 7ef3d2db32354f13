import {
  idSchema,
  normalizeName,
  getSearchWords,
  SUGGESTION_COUNT,
  SUGGESTION_MIN_LENGTH,
  type Page,
  type PatientRow,
} from '@semblante/domain';
import type { Knex } from 'knex';
import { z } from 'zod';
import { readCursor, toPage, type PageRequest } from '../http/paging';
import { LISTED_COLUMNS, toPatientRow, type ListedPatient } from './patientView';

const BY_NAME = ['name_normalized', 'id'];
const cursorSchema = z.tuple([z.string().refine(name => !name.includes('\0')), idSchema]);

const escapeLike = (text: string): string => text.replace(/[\\%_]/g, '\\$&');

function buildSearchQuery(db: Knex, practitionerId: string, text: string): Knex.QueryBuilder {
  const query = db('patients').where({ practitioner_id: practitionerId }).select(LISTED_COLUMNS);
  for (const word of getSearchWords(text))
    query.whereLike('name_normalized', `%${escapeLike(word)}%`);
  return query;
}

/** Returns the same rows in the same order as `searchByName`, which the app uses offline. */
export async function searchPatients(
  db: Knex,
  practitionerId: string,
  text: string,
  { cursor, limit }: PageRequest,
): Promise<Page<PatientRow>> {
  const query = buildSearchQuery(db, practitionerId, text);
  if (cursor) query.whereRaw('(name_normalized, id) > (?, ?)', readCursor(cursor, cursorSchema));
  const rows: ListedPatient[] = await query.orderBy(BY_NAME).limit(limit + 1);
  const { items, next } = toPage(rows, limit, row => [row.name_normalized, row.id]);
  return { items: items.map(toPatientRow), next };
}

/** Returns the same rows in the same order as `suggestByName`, which the app uses offline. */
export async function suggestPatients(
  db: Knex,
  practitionerId: string,
  text: string,
): Promise<PatientRow[]> {
  if (normalizeName(text).length < SUGGESTION_MIN_LENGTH) return [];
  const firstWord = escapeLike(getSearchWords(text)[0]);

  // Prefix matches rank first and need only an index range scan. They usually fill the list.
  const prefixMatches: ListedPatient[] = await buildSearchQuery(db, practitionerId, text)
    .whereLike('name_normalized', `${firstWord}%`)
    .orderBy(BY_NAME)
    .limit(SUGGESTION_COUNT);
  if (prefixMatches.length === SUGGESTION_COUNT) return prefixMatches.map(toPatientRow);

  const rankedMatches: ListedPatient[] = await buildSearchQuery(db, practitionerId, text)
    .orderByRaw(
      'case when name_normalized like ? then 0 when name_normalized like ? then 1 else 2 end',
      [`${firstWord}%`, `% ${firstWord}%`],
    )
    .orderBy(BY_NAME)
    .limit(SUGGESTION_COUNT);
  return rankedMatches.map(toPatientRow);
}
