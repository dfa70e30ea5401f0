/** Throw it from a route of the fake to answer `{ code, message, fields }`. */
export class Refused extends Error {
  constructor(status, code, message, fields?) {
    super(message);
    Object.assign(this, { status, body: { code, message, fields } });
  }
}

export function checked(schema, value) {
  const read = schema.safeParse(value);
  if (read.success) return read.data;
  const fields = Object.fromEntries(read.error.issues.map(({ path, message }) => [path.join('.'), message]));
  throw new Refused(422, 'invalid', read.error.issues[0].message, fields);
}
