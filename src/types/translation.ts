export type Language = 'en' | 'ja';

export interface StringTree {
  readonly [key: string]: string | StringTree;
}

/** The Japanese counterpart of an English string tree. Japanese has no singular, so `_one` keys are omitted. */
export type JapaneseStrings<Strings> = {
  readonly [Key in keyof Strings as Key extends `${string}_one` ? never : Key]: Strings[Key] extends string
    ? string
    : JapaneseStrings<Strings[Key]>;
};

type WithoutPluralSuffix<Key extends string> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** The dotted path of every string in a tree. */
export type StringKey<Strings> = string extends keyof Strings
  ? string
  : {
      [Key in keyof Strings & string]: Strings[Key] extends string
        ? WithoutPluralSuffix<Key>
        : `${Key}.${StringKey<Strings[Key]>}`;
    }[keyof Strings & string];

/** Returns the string at `key` with each `{{name}}` replaced. `values.count` selects the plural form. */
export type Translate<Strings = StringTree> = (
  key: StringKey<Strings>,
  values?: Readonly<Record<string, string | number>>,
) => string;
