type SingularKey = `${string}_one`;

/**
 * Requires every key of the English `Source`, so that a missing key fails the type check. Singular
 * forms are optional because Vietnamese has none; a test checks them per language.
 */
export type Translation<Source> = {
  [Key in Exclude<keyof Source, SingularKey>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & Partial<Record<Extract<keyof Source, SingularKey>, string>>;
