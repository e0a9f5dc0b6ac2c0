/** A range of UTF-16 indexes. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

export function areSpansOverlapping(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Of overlapping spans, keeps the one that is listed first. The result is in text order. */
export function removeOverlaps<Span extends TextSpan>(spans: readonly Span[]): Span[] {
  const keptSpans: Span[] = [];
  for (const span of spans) {
    if (!keptSpans.some(kept => areSpansOverlapping(kept, span))) keptSpans.push(span);
  }
  return keptSpans.sort((first, second) => first.start - second.start);
}
