import { getMatchSpan } from '@homnay/core';

import { getSkeleton, readName, type Name, type Row } from '../document';
import { getText } from '../layout';

const DOMAIN_PATTERN =
  /(?<=www\.|@)[a-z\d-]{2,40}(?=\.[a-z]{2})|(?<![\w-])[a-z\d-]{3,40}(?=\.com?\b)/gi;
const MAX_BRAND_WORD_COUNT = 4;

/** Finds `example` in `www.example.com`, with a capital as for a name. */
export function findDomains(row: Row): Name[] {
  return [...row.text.matchAll(DOMAIN_PATTERN)]
    .flatMap(match => readName(row, getMatchSpan(match)))
    .map(name => ({ ...name, text: name.text.replace(/^./, letter => letter.toUpperCase()) }));
}

/** Finds words that spell one of the receipt's domains, as `Blue Heron` does `blueheron.com`. */
export function findBrands(rows: readonly Row[]): Name[] {
  const domains = rows.flatMap(findDomains).map(({ text }) => getSkeleton(text));
  return rows
    .filter(row => {
      const skeleton = getSkeleton(row.text);
      return domains.some(domain => skeleton.includes(domain));
    })
    .flatMap(row =>
      row.words
        .flatMap(({ start }, index) =>
          row.words.slice(index, index + MAX_BRAND_WORD_COUNT).map(({ end }) => ({ start, end }))
        )
        .filter(span => domains.includes(getSkeleton(getText(row, span))))
        .flatMap(span => readName(row, span))
    );
}
