import { RANGES, type ActionOf, type DrinkType, type LocalDateTime } from '@homnay/contracts';
import { addLocalMinutes, getDefaultVolumeMl, getTimePart, joinDateTime } from '@homnay/core';

import {
  createQuestion,
  listActions,
  type ClauseContext,
  type Interpretation,
} from '../interpretation';
import { extractTiming, extractVolumeMl, hasContent, resolvePastDate, type Timing } from '../slots';
import {
  extractValue,
  findValue,
  hasMatch,
  mergeLexicon,
  pattern,
  removeMatches,
  type Extraction,
  type Phrase,
} from '../text';
import {
  CONSUMPTION_VERB,
  CONTAINER,
  COURTESY,
  DEFERRAL,
  DRINK,
  DRINK_MODIFIER,
  DRINK_VERB,
  DRINKS,
  LEADING_FILLER,
  LOG_VERB,
  OTHER_LIQUID,
  RELATIVE_DAYS,
  STATED_DAY_PERIOD,
} from '../vocabulary';

type Drink = ActionOf<'add_drink'>;

const MAX_SERVING_COUNT = 12;

const SERVING_COUNT = pattern`(?<![\d.,])(?<count>\d\d?(?:\.\d+)?)(?= ?x ?§| (?:${DRINK_MODIFIER} |§ )?(?:${CONTAINER}|${DRINK})(?!\w))`;
const HALF_SERVING = pattern`(?:half|0\.5) (?:of )?(?:my|the|an?)(?= §)`;
const BARE_VOLUME = pattern`(?<![\d.,])[1-9]\d\d\d?(?![.,]\d)`;
const BARE_NUMBER = pattern`\d+`;
const TOTAL_WORD = pattern`total|altogether|tổng|tất cả`;
const CONSUMPTION = pattern`${CONSUMPTION_VERB} (?:\S+ ){0,5}${DRINK}`;
const DRINK_WORD = pattern`${DRINK}|${DRINK_MODIFIER}|${CONTAINER}|${LOG_VERB}|${COURTESY}|${DRINK_VERB}|${CONSUMPTION_VERB}`;
const CONTINUATION_WORD = pattern`another|more|thêm|nữa`;
const SERVING_WORD = pattern`${LOG_VERB}|${CONTAINER}|${CONTINUATION_WORD}|1|\d\d? (?:\w+ )?\w+s`;
/** At most one unknown word, as in `mango juice 300ml`, and so not `spilled 200ml of juice`. */
const LEADING_DRINK = pattern`^(?:(?:${DRINK_WORD}|${LEADING_FILLER}|${mergeLexicon(RELATIVE_DAYS)}|${STATED_DAY_PERIOD}) ?){0,6}
  (?:\d\S*|(?:\w+ )?${DRINK})`;
const LEADING_SERVING = pattern`^(?:an? |\d )?${CONTAINER} of (?:\w+ )?${DRINK} (?:with|at|after|before)`;
const DRINK_REQUEST = pattern`${LOG_VERB} (?:an? |1 )?(?:drink|đồ uống|thức uống)`;

/** True when `phrase` says that something was drunk, and not only bought. */
export function hasDrinkingVerb(phrase: Phrase): boolean {
  return hasMatch(phrase, DRINK_VERB) || hasMatch(phrase, CONSUMPTION);
}

function isOnlyAboutDrink(phrase: Phrase): boolean {
  return !hasContent(removeMatches(phrase, DRINK_WORD));
}

function findLoggedAt(
  timing: Timing,
  { now, today, earlierActions }: ClauseContext
): LocalDateTime | null {
  const [resolveDate] = timing.days ?? [];
  if (timing.leadMin !== null) return addLocalMinutes(now, -timing.leadMin);
  if (!resolveDate && !timing.times) {
    return earlierActions.findLast(action => action.type === 'add_drink')?.loggedAt ?? null;
  }
  const date = (resolveDate && resolvePastDate(resolveDate, today)) ?? today;
  const times = timing.times?.start ?? [getTimePart(now), timing.dayPeriod ?? getTimePart(now)];
  const candidates = times.map(time => joinDateTime(date, time));
  return candidates.findLast(candidate => candidate <= now) ?? candidates[0] ?? null;
}

function findPreviousType({
  getPreviousTurn,
  earlierActions,
}: ClauseContext): DrinkType | undefined {
  return [...listActions(getPreviousTurn()), ...earlierActions].findLast(
    action => action.type === 'add_drink'
  )?.drinkType;
}

function extractVolumeOrNumber(phrase: Phrase, bareNumber = BARE_VOLUME): Extraction<number> {
  const volume = extractVolumeMl(phrase);
  return volume.value === null
    ? extractValue(phrase, [[bareNumber, (_, digits) => Number(digits)]])
    : volume;
}

function createVolumeQuestion(drink: Drink): Interpretation {
  return createQuestion('askVolume', answer => {
    const { value: volumeMl, rest } = hasMatch(answer, CONTAINER)
      ? extractVolumeMl(answer)
      : extractVolumeOrNumber(answer, BARE_NUMBER);
    if (!isOnlyAboutDrink(rest) || (volumeMl === null && !hasMatch(answer, CONTAINER))) return null;
    return completeDrink({
      ...drink,
      volumeMl,
      drinkType: findValue(answer, DRINKS) ?? drink.drinkType,
    });
  });
}

function completeDrink(drink: Drink): Interpretation {
  const { min, max } = RANGES.volumeMl;
  const isValid = drink.volumeMl === null || (drink.volumeMl >= min && drink.volumeMl <= max);
  return isValid ? { kind: 'actions', actions: [drink] } : createVolumeQuestion(drink);
}

/** Servings make one entry, unless that would exceed the largest volume of an entry. */
function completeServings(serving: Drink, count: number): Interpretation {
  if (count === 1) return completeDrink(serving);
  const servingMl = serving.volumeMl ?? getDefaultVolumeMl(serving.drinkType);
  const volumeMl = Math.round(servingMl * count);
  const { max } = RANGES.volumeMl;
  return volumeMl > max && servingMl <= max && count <= MAX_SERVING_COUNT && Number.isInteger(count)
    ? { kind: 'actions', actions: Array.from({ length: count }, () => serving) }
    : completeDrink({ ...serving, volumeMl });
}

/** `remainder` is `clause` without its time, volume and count. */
function isDrinkEntry(clause: Phrase, remainder: Phrase, context: ClauseContext): boolean {
  const drinkType = findValue(clause, DRINKS);
  const hasVolume = extractVolumeMl(clause).value !== null;
  const hasVerb = hasDrinkingVerb(clause) || hasMatch(clause, DRINK_REQUEST);
  if (isOnlyAboutDrink(remainder)) {
    // `coffee` alone could as well be a purchase.
    const followsDrink = context.earlierActions.at(-1)?.type === 'add_drink';
    const isServing = drinkType !== null && (followsDrink || hasMatch(clause, SERVING_WORD));
    return hasVolume || hasVerb || isServing || drinkType === 'water';
  }
  if (hasVerb) return drinkType !== null || hasVolume;
  const isLabel = hasMatch(clause, hasVolume ? LEADING_DRINK : LEADING_SERVING);
  return drinkType !== null && (isLabel || hasMatch(clause, DEFERRAL));
}

export function interpretDrink(clause: Phrase, context: ClauseContext): Interpretation | null {
  const { timing, rest } = extractTiming(clause, context);
  const volume = extractVolumeOrNumber(rest);
  const count = extractValue(volume.rest, [
    [SERVING_COUNT, groups => Number(groups.count)],
    [HALF_SERVING, () => 0.5],
  ]);
  if (hasMatch(clause, OTHER_LIQUID) || !isDrinkEntry(clause, count.rest, context)) return null;

  const loggedAt = findLoggedAt(timing, context);
  if (timing.repeat || timing.delayMin !== null || (loggedAt ?? '') > context.now) return null;

  const statedType = findValue(clause, DRINKS);
  const isContinuation = !hasDrinkingVerb(clause) || hasMatch(clause, CONTINUATION_WORD);
  const drinkType = statedType ?? (isContinuation ? findPreviousType(context) : null) ?? 'water';
  const drink: Drink = { type: 'add_drink', drinkType, volumeMl: volume.value, loggedAt };
  const isUnspecified = hasMatch(clause, DEFERRAL) || (!statedType && !hasMatch(clause, CONTAINER));
  if (volume.value === null && isUnspecified) return createVolumeQuestion(drink);

  const isTotal = volume.value !== null && hasMatch(clause, TOTAL_WORD);
  return completeServings(drink, isTotal ? 1 : (count.value ?? 1));
}
