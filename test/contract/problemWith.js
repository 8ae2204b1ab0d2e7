// The first message that a form would show, or undefined if the value passes.
const problemWith = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

export {problemWith};
