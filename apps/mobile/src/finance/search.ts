import { foldText } from '@homnay/core';
import type { TFunction } from 'i18next';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';

import type { DatabaseReader, Tables } from '../database';
import { getCategoryName, listCategories } from './categories';
import {
  convertListRows,
  NEWEST_FIRST,
  selectListRows,
  type TransactionListItem,
} from './transactionList';

/** Keeps a pasted page of text within SQLite's limit on the depth of an expression. */
const MAX_TERM_COUNT = 32;

export interface SearchRequest {
  text: string;
  limit: number;
}

interface SearchTerm {
  word: string;
  /** The categories whose translated name contains `word`. */
  categoryIds: string[];
}

async function parseTerms(db: DatabaseReader, t: TFunction, text: string): Promise<SearchTerm[]> {
  const categories = await listCategories(db);
  const words = [...new Set(foldText(text).match(/\S+/g))];
  // The longest word is likely the rarest, and SQLite stops at a row's first failed condition.
  words.sort((left, right) => right.length - left.length);
  return words.slice(0, MAX_TERM_COUNT).map(word => ({
    word,
    categoryIds: categories
      .filter(category => foldText(getCategoryName(t, category)).includes(word))
      .map(category => category.id),
  }));
}

function buildTermCondition(
  builder: ExpressionBuilder<Tables, 'transaction'>,
  { word, categoryIds }: SearchTerm
): Expression<SqlBool> {
  return builder.or([
    sql<boolean>`instr(searchText, ${word})`,
    builder('categoryId', 'in', categoryIds),
  ]);
}

/** Returns the receipt's line with the most of the words that the row's title does not show. */
function findMatchedLine(
  receiptText: string,
  title: string,
  terms: SearchTerm[]
): string | undefined {
  const words = terms.map(term => term.word).filter(word => !foldText(title).includes(word));
  const matchCounts = foldText(receiptText)
    .split('\n')
    .map(line => words.filter(word => line.includes(word)).length);
  return receiptText.split('\n')[matchCounts.indexOf(Math.max(1, ...matchCounts))];
}

/** Finds the transactions of any month whose merchant, note, category or receipt has every word. */
export async function searchTransactions(
  db: DatabaseReader,
  t: TFunction,
  { text, limit }: SearchRequest
): Promise<TransactionListItem[]> {
  const terms = await parseTerms(db, t, text);
  if (terms.length === 0) return [];

  // The subquery scans the search index alone, so only the matching rows are read.
  const matches = db
    .selectFrom('transaction')
    .select(sql`rowid`.as('rowid'))
    .where(builder => builder.and(terms.map(term => buildTermCondition(builder, term))))
    .orderBy(NEWEST_FIRST)
    .limit(limit);
  const rows = await selectListRows(db)
    .select('receiptText')
    .where(sql`rowid`, 'in', matches)
    .execute();
  return (await convertListRows(db, rows)).map(({ receiptText, ...item }) => ({
    ...item,
    matchedLine: findMatchedLine(receiptText ?? '', item.merchant ?? item.note, terms),
  }));
}
