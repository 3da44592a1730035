import * as v from 'valibot';

/** A source may leave out any field, or send it in another shape. */
export function loose<Schema extends v.GenericSchema>(
  schema: Schema,
): v.OptionalSchema<v.SchemaWithFallback<v.NullableSchema<Schema, undefined>, null>, null> {
  return v.optional(v.fallback(v.nullable(schema), null), null);
}

export const text = loose(v.string());
export const texts = loose(v.array(v.string()));

/** A record that cannot be read is skipped. If none can, the reply is malformed and not empty. */
export function records<Item>(
  record: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(loose(record)),
    v.check((items) => items.length === 0 || items.some((item) => item !== null)),
    v.transform((items) => items.filter((item) => item !== null) as Item[]),
  );
}

export function withinRule<T>(rule: v.GenericSchema<unknown, T>, value: unknown): T | null {
  const result = v.safeParse(rule, value);
  return result.success ? result.output : null;
}
