import type { PayloadAction } from '@reduxjs/toolkit';

/** Records by id. */
export type Table<Row> = Partial<Record<string, Row>>;

export const rowsOf = <Row>(table: Table<Row>): Row[] => Object.values(table) as Row[];

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(row => row.id);

export const rowsOfPatient = <Row extends { patientId: string }>(
  table: Table<Row>,
  patientId: string,
): Row[] => rowsOf(table).filter(row => row.patientId === patientId);

/** The rows of `table` that `other` lacks or holds in another version. */
export const rowsNotIn = <Row extends { id: string }>(
  table: Table<Row>,
  other: Table<Row>,
): Row[] => (table === other ? [] : rowsOf(table).filter(row => other[row.id] !== row));

type TableReducers<Row> = {
  put(table: Table<Row>, action: PayloadAction<Row[]>): void;
  drop(table: Table<Row>, action: PayloadAction<string[]>): void;
};

export const tableReducers = <Row extends { id: string }>(): TableReducers<Row> => ({
  put(table, { payload: rows }) {
    for (const row of rows) table[row.id] = row;
  },
  drop(table, { payload: ids }) {
    for (const id of ids) delete table[id];
  },
});
