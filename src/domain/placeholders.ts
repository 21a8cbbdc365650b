/** A name in braces. The first group is the name. */
export const PLACEHOLDER_PATTERN = /\{([^{}\n]*)\}/g;

export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces the selection. A caret inside another placeholder inserts after that placeholder. */
export function insertPlaceholder(body: string, selection: TextSelection, name: string) {
  const skipPlaceholder = (index: number) => {
    const enclosing = [...body.matchAll(PLACEHOLDER_PATTERN)].find(
      match => match.index < index && index < match.index + match[0].length,
    );
    return enclosing ? enclosing.index + enclosing[0].length : index;
  };
  const prefix = `${body.slice(0, skipPlaceholder(selection.start))}{${name}}`;
  return { body: prefix + body.slice(skipPlaceholder(selection.end)), caretIndex: prefix.length };
}

/** Renames the placeholders that are keys of `newNames` and keeps the others. */
export function renamePlaceholders(body: string, newNames: Map<string, string>): string {
  return body.replace(PLACEHOLDER_PATTERN, (_match, name) => `{${newNames.get(name) ?? name}}`);
}
