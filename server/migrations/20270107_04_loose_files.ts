import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('loose_files', table => {
    table.comment('Files that no capture or projection owns: not yet, or no longer.');
    table.text('key').primary();
    table.uuid('practitioner_id').notNullable();
    table.timestamp('remove_after').notNullable().defaultTo(db.fn.now());
  });

  // A trigger also sees the rows that a cascade deletes, so no way of deleting forgets a file.
  await db.raw(`
    create function release_files() returns trigger language plpgsql as $$
    begin
      insert into loose_files (key, practitioner_id)
      select file.value, deleted.practitioner_id
      from deleted, jsonb_each_text(to_jsonb(deleted)) as file
      where file.key = any (tg_argv) and file.value is not null;
      if found then
        perform graphile_worker.add_job('remove_files');
      end if;
      return null;
    end $$;

    create trigger release_files after delete on captures referencing old table as deleted
    for each statement execute function release_files('photo_key', 'thumbnail_key');

    create trigger release_files after delete on projections referencing old table as deleted
    for each statement execute function release_files('image_key', 'comparison_key');
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop function release_files cascade');
  await db.schema.dropTable('loose_files');
}
