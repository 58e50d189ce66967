/** The CLDR plural categories. Polish needs `few` and `many`; any other language falls back to `other`. */
interface PluralForms {
  one: string;
  few?: string;
  many?: string;
  other: string;
}

/** The shape of an English namespace, with any text: a missing or an extra key fails to compile. */
export type Translation<Source> = Source extends string
  ? string
  : Source extends PluralForms
    ? PluralForms
    : { readonly [Key in keyof Source]: Translation<Source[Key]> };

/** Every dotted path in `Source` that leads to a text. */
export type KeyPath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Source[Key]>}`;
}[keyof Source & string];

type TextAt<Source, Path> = Path extends `${infer Head extends keyof Source & string}.${infer Tail}`
  ? TextAt<Source[Head], Tail>
  : Source[Path & keyof Source];

type PlaceholderName<Text> = Text extends PluralForms
  ? "count" | PlaceholderName<Text["other"]>
  : Text extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | PlaceholderName<Rest>
    : never;

/** The argument after the key: one value for each `%{placeholder}` in its English text, or none. */
export type PlaceholderArguments<Source, Path> = [PlaceholderName<TextAt<Source, Path>>] extends [never]
  ? []
  : [values: Record<PlaceholderName<TextAt<Source, Path>>, string | number>];
