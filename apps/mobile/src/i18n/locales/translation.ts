type OptionalPluralKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'one' | 'many'}`
  : never;

/**
 * Requires every key of the English `Source`, so that a missing key fails the type check. Plural
 * categories besides `other` vary by language, so they are optional here and checked by a test.
 */
export type Translation<Source> = {
  [Key in Exclude<keyof Source, OptionalPluralKey<keyof Source>>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & Partial<Record<OptionalPluralKey<keyof Source>, string>>;
