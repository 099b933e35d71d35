import { expressionBuilder, sql } from 'kysely';

/** An object that the database builds. Both engines give it as text. @param {Record<string, string>} columns By key. */
export const jsonObject = (columns) =>
  expressionBuilder().fn(
    'json_build_object',
    Object.entries(columns).flatMap(([key, column]) => [sql.lit(key), sql.ref(column)]),
  );
