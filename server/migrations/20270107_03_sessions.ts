import type { Knex } from 'knex';

function belongsToSession(table: Knex.CreateTableBuilder): void {
  table.uuid('session_id').notNullable().references('sessions.id').onDelete('cascade');
}

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('sessions', table => {
    table.uuid('id').primary();
    table.uuid('practitioner_id').notNullable();
    table.uuid('patient_id').notNullable().references('patients.id').onDelete('cascade');
    table.text('status').notNullable().defaultTo('draft');
    table.text('error_code');
    table.specificType('capture_ids', 'uuid[]').comment('What Save named. Null before any Save.');
    table.uuid('projection_id');
    // Milliseconds, so that a page cursor holds the value exactly.
    table.timestamp('created_at', { precision: 3 }).notNullable().defaultTo(db.fn.now());
    table.timestamp('synced_at');
    table.index(['patient_id', 'created_at', 'id']);
  });

  await db.schema.createTable('selections', table => {
    belongsToSession(table);
    table.text('zone_code');
    table.text('procedure_code');
    table.uuid('id').notNullable().defaultTo(db.fn.uuid());
    table.integer('position').notNullable();
    table.jsonb('polygon');
    table.primary(['session_id', 'zone_code', 'procedure_code']);
  });

  await db.schema.createTable('captures', table => {
    table.uuid('id').primary();
    table.uuid('practitioner_id').notNullable();
    belongsToSession(table);
    table.text('angle').notNullable();
    table.boolean('provisional').notNullable().comment('The frontal photo sent with Generate.');
    table.text('photo_key').notNullable();
    table.text('thumbnail_key').notNullable();
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.double('yaw_deg');
    table.jsonb('face_box');
    table.jsonb('contours');
    table.timestamp('created_at').notNullable().defaultTo(db.fn.now());
    table.index('session_id');
  });

  await db.schema.createTable('projections', table => {
    table.uuid('id').primary();
    table.uuid('practitioner_id').notNullable();
    belongsToSession(table);
    table.enum('status', ['pending', 'ok', 'refused', 'error']).notNullable();
    table.text('error_code');
    table.text('prompt').notNullable();
    table.text('model').notNullable();
    table.boolean('generative').notNullable();
    table.text('image_key');
    table.text('comparison_key');
    table.timestamp('created_at').notNullable().defaultTo(db.fn.now());
    table.timestamp('expires_at').notNullable().comment('Still pending after this, it failed.');
    table.index('session_id');
    table.index('expires_at', undefined, { predicate: db.whereRaw(`status = 'pending'`) });
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema
    .dropTable('projections')
    .dropTable('captures')
    .dropTable('selections')
    .dropTable('sessions');
}
