interface StringTree {
  [key: string]: string | StringTree;
}

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Key in keyof Source & string as `${Key}_one`]?: string };

/**
 * Requires `en` to have every key of `vi`.
 *
 * A plural is the bare key, and English adds `key_one`. Do not use `key_other`: Hermes has no
 * `Intl.PluralRules`, so i18next applies English rules to Vietnamese there and would find no text for 1.
 */
export function defineStrings<Source extends StringTree>(strings: {
  vi: Source;
  en: NoInfer<Translation<Source>>;
}) {
  return strings;
}
