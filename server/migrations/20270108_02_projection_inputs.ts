import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('captures', table => {
    table.text('photo_hash').notNullable().defaultTo('');
  });
  await db.schema.alterTable('projections', table => {
    table.text('photo_hash').notNullable().defaultTo('');
    table.specificType('choice_keys', 'text[]').notNullable().defaultTo('{}');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('projections', table =>
    table.dropColumns('photo_hash', 'choice_keys'),
  );
  await db.schema.alterTable('captures', table => table.dropColumn('photo_hash'));
}
