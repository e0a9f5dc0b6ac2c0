import type { AssistantOutput, MessageKey } from '@homnay/contracts';

/** Returns a built-in reply that reads and writes nothing unless `overrides` says so. */
export function createOutput(
  messageKey: MessageKey,
  overrides: Partial<AssistantOutput> = {}
): AssistantOutput {
  return {
    reply: { messageKey, parameters: {} },
    actions: [],
    query: null,
    draftUpdate: null,
    summary: null,
    ...overrides,
  };
}

/** Cuts `text` to at most `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

export function omitNulls<Values extends object>(
  values: Values
): { [Key in keyof Values]?: NonNullable<Values[Key]> } {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null)
  ) as ReturnType<typeof omitNulls<Values>>;
}
