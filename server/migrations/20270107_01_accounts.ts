import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('practitioners', table => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.text('name').notNullable();
    table.text('email').notNullable();
    table.text('password_hash').notNullable();
    table.text('profession').notNullable();
    table.text('locale').notNullable();
    table.text('language').notNullable();
    table.timestamp('lgpd_consent_at').notNullable().defaultTo(db.fn.now());
    table.text('lgpd_consent_version').notNullable();
    table.integer('revision').notNullable().defaultTo(0);
    table.timestamp('created_at').notNullable().defaultTo(db.fn.now());
    table.timestamp('deleted_at');
    // The address is free again from the moment of deletion, before the purge has run.
    table.unique(['email'], { predicate: db.whereNull('deleted_at') });
  });

  await db.schema.createTable('refresh_tokens', table => {
    table.text('token_hash').primary();
    table.uuid('practitioner_id').notNullable().index();
    table.uuid('sign_in_id').notNullable().index();
    table.integer('generation').notNullable();
    table.timestamp('expires_at').notNullable().index();
    table.foreign('practitioner_id').references('practitioners.id').onDelete('cascade');
  });

  await db.schema.createTable('password_resets', table => {
    table.uuid('practitioner_id').primary().references('practitioners.id').onDelete('cascade');
    table.text('code_hash').comment('Null until a job draws the code and mails it.');
    table.integer('tries').notNullable().defaultTo(0);
    table.timestamp('expires_at').notNullable();
  });

  // No foreign key: this row outlives the practitioner, as the proof of the deletion.
  await db.schema.createTable('deletion_requests', table => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.uuid('practitioner_id').notNullable().unique();
    table.timestamp('requested_at').notNullable().defaultTo(db.fn.now());
    table.timestamp('completed_at');
    table.jsonb('recipient').comment('Whom to send the confirmation. Cleared on completion.');
  });

  // The columns, in this order, are rate-limiter-flexible's.
  await db.schema.createTable('rate_limits', table => {
    table.string('key').primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigint('expire');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema
    .dropTable('rate_limits')
    .dropTable('deletion_requests')
    .dropTable('password_resets')
    .dropTable('refresh_tokens')
    .dropTable('practitioners');
}
