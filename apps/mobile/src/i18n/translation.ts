type RussianKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'few' | 'many' | 'other'}`
  : Key;

/** The shape of a Russian locale file: every key of `English`, with Russian's four plural forms. */
export type Translation<English> = {
  [Key in keyof English as RussianKey<Key>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
