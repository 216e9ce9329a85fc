/** Alternatives that several phrases share. A phrase names a list in braces: `{person}`. */
export const WORD_LISTS: Readonly<Record<string, string>> = {
  person: `he|she|they|ex|partner|boyfriend|girlfriend|husband|wife`,
};
