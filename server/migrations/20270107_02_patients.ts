import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('patients', table => {
    table.uuid('id').primary();
    table.uuid('practitioner_id').notNullable().references('practitioners.id').onDelete('cascade');
    table.text('name').notNullable();
    // Code point order is the same on every server, and a phone can reproduce it offline.
    table.specificType('name_normalized', 'text collate "C"').notNullable();
    table.date('birth_date');
    table.text('sex');
    table.text('phone');
    table.text('notes');
    table.timestamp('image_consent_at');
    table.timestamp('last_session_at');
    table.integer('revision').notNullable();
    table.timestamps({ useTimestamps: true, defaultToNow: true });
    table.index(['practitioner_id', 'name_normalized', 'id']);
    table.index(['practitioner_id', 'revision']);
  });

  await db.schema.createTable('consent_events', table => {
    table.bigIncrements('id');
    table.uuid('patient_id').notNullable().index().references('patients.id').onDelete('cascade');
    table.timestamp('image_consent_at').comment('When consent was given. Null for a withdrawal.');
    table.timestamp('recorded_at').notNullable().defaultTo(db.fn.now());
  });

  await db.schema.createTable('tombstones', table => {
    table.uuid('id');
    table.enum('table_name', ['patients', 'sessions']);
    table.uuid('practitioner_id').notNullable().references('practitioners.id').onDelete('cascade');
    table.integer('revision').notNullable();
    table.primary(['id', 'table_name']);
    table.index(['practitioner_id', 'revision']);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('tombstones').dropTable('consent_events').dropTable('patients');
}
