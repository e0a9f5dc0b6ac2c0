import { isHeldOut } from './holdOut';
import { isSynthetic, type Label } from './labels';
import { METRICS, type Fraction, type Outcome } from './metrics';

type Groups = Record<string, (label: Label) => boolean>;

const ORIGINS: Groups = { real: label => !isSynthetic(label), synthetic: isSynthetic };

function formatFractions(fractions: readonly Fraction[]): string {
  const numerator = fractions.reduce((sum, fraction) => sum + fraction[0], 0);
  const denominator = fractions.reduce((sum, fraction) => sum + fraction[1], 0);
  if (denominator === 0) return '-';
  return `${((100 * numerator) / denominator).toFixed(1)}% ${numerator}/${denominator}`;
}

function formatMedianDuration(outcomes: readonly Outcome[]): string {
  const durations = outcomes.map(({ prediction }) => prediction.durationMs);
  return String(durations.sort((first, second) => first - second)[durations.length >> 1] ?? '-');
}

function formatTable(title: string, outcomes: readonly Outcome[], groups: Groups): string {
  const headings = [title, 'Images', ...Object.keys(METRICS), 'Median ms'];
  const columns = Object.entries(groups).map(([name, isMember]) => {
    const members = outcomes.filter(({ label }) => isMember(label));
    const values = Object.values(METRICS).map(metric => formatFractions(members.map(metric)));
    return [name, String(members.length), ...values, formatMedianDuration(members)];
  });
  const paddedColumns = [headings, ...columns].map(cells => {
    const width = Math.max(...cells.map(cell => cell.length));
    return cells.map(cell => cell.padEnd(width));
  });
  return headings
    .map((_, index) =>
      paddedColumns
        .map(cells => cells[index])
        .join('  ')
        .trimEnd()
    )
    .join('\n');
}

export function formatReport(outcomes: readonly Outcome[]): string {
  const sources: Groups = Object.fromEntries(
    outcomes.map(({ label: { source } }) => [source, (label: Label) => label.source === source])
  );
  return [
    formatTable('By source', outcomes, sources),
    formatTable('All images', outcomes, ORIGINS),
    formatTable(
      'Hold-out',
      outcomes.filter(({ label }) => isHeldOut(label)),
      ORIGINS
    ),
  ].join('\n\n');
}
