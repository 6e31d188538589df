/** A type with every optional field filled in, and its numbers' units dropped. */
type Filled<T> = T extends number
  ? number
  : T extends readonly (infer Item)[]
    ? Filled<Item>[]
    : T extends object
      ? { [Key in keyof T]-?: Filled<Exclude<T[Key], undefined>> }
      : T;

/** True only if a schema's output and the type that it stands for have the same cases and fields, optional ones too. */
export type SameShape<Parsed, Declared> = [Parsed, Filled<Parsed>, Filled<Declared>] extends [
  Declared,
  Filled<Declared>,
  Filled<Parsed>,
]
  ? true
  : false;
