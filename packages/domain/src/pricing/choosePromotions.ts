import { calculatePromotionSavings, type CountedLine } from './promotionSavings';
import { groupBy } from '../core/arrays';
import { sumCents, type Cents } from '../core/units';
import type { LinePromotion } from '../shapes/promotion';

/** Bounds the time of a scan. It covers eight lines that can each join a mixed group or keep their own promotion. */
const MAX_EXHAUSTIVE_ASSIGNMENT_COUNT = 256;

export interface EligibleLine extends CountedLine {
  /** Not empty, and in order of id. */
  promotions: readonly LinePromotion[];
}

export interface PromotionChoice {
  promotion: LinePromotion;
  /** 0 for a line that only counts towards its group's quantity. */
  savingCents: Cents;
}

/** A line with the promotions that can be its best. */
interface Candidate {
  line: EligibleLine;
  options: LinePromotion[];
}

type Assignment = (Candidate & { promotion: LinePromotion })[];

/** The first of `values` with the highest score. `values` is not empty. */
function findBest<Value>(values: readonly Value[], getScore: (value: Value) => number): Value {
  if (values.length === 1) return values[0] as Value;
  const scores = values.map(getScore);
  return values[scores.indexOf(Math.max(...scores))] as Value;
}

/** Lines whose promotion saves nothing in total are left out. */
function priceAssignment(assignment: Assignment): [EligibleLine, PromotionChoice][] {
  return [...groupBy(assignment, ({ promotion }) => promotion.id).values()].flatMap((group) => {
    const { promotion } = group[0] as Assignment[number];
    const lines = group.map(({ line }) => line);
    const savingsCents = calculatePromotionSavings(promotion.rule, lines);
    if (sumCents(savingsCents) === 0) return [];
    return lines.map((line, index): [EligibleLine, PromotionChoice] => [
      line,
      { promotion, savingCents: savingsCents[index] as Cents },
    ]);
  });
}

const sumSavings = (assignment: Assignment) =>
  sumCents(priceAssignment(assignment).map(([, choice]) => choice.savingCents));

const calculateSavingAlone = (line: EligibleLine, { rule }: LinePromotion) =>
  sumCents(calculatePromotionSavings(rule, [line]));

/** The options are the line's best promotion that depends on no other line, and then each shared one. */
function buildCandidate(line: EligibleLine, sharedIds: ReadonlySet<string>): Candidate {
  if (line.promotions.length === 1) return { line, options: [...line.promotions] };
  const shared = line.promotions.filter(({ id }) => sharedIds.has(id));
  const own = line.promotions.filter(({ id }) => !sharedIds.has(id));
  if (own.length === 0) return { line, options: shared };
  const bestOwn = findBest(own, (promotion) => calculateSavingAlone(line, promotion));
  const isUseful = shared.length === 0 || calculateSavingAlone(line, bestOwn) > 0;
  return { line, options: isUseful ? [bestOwn, ...shared] : shared };
}

/** The promotions that count several of `lines` together. A percentage takes the same off a line in any group. */
function findSharedIds(lines: readonly EligibleLine[]): Set<string> {
  const seenIds = new Set<string>();
  const sharedIds = new Set<string>();
  for (const { promotions } of lines)
    for (const { id, rule } of promotions)
      if (rule.type !== 'percentage') (seenIds.has(id) ? sharedIds : seenIds).add(id);
  return sharedIds;
}

/** Splits `candidates` into the sets that shared promotions connect, each in its original order. */
function splitIntoClusters(candidates: Candidate[], sharedIds: ReadonlySet<string>): Candidate[][] {
  const mergedIds = new Map<string, string>();
  const findClusterId = (id: string): string => {
    const mergedId = mergedIds.get(id);
    return mergedId ? findClusterId(mergedId) : id;
  };
  const getClusterIds = ({ options }: Candidate) =>
    options.filter(({ id }) => sharedIds.has(id)).map(({ id }) => findClusterId(id));

  for (const candidate of candidates) {
    const [firstId = '', ...otherIds] = getClusterIds(candidate);
    for (const id of otherIds) if (id !== firstId) mergedIds.set(id, firstId);
  }
  return [...groupBy(candidates, (candidate) => getClusterIds(candidate)[0]).values()];
}

function listAssignments(cluster: Candidate[]): Assignment[] {
  return cluster.reduce<Assignment[]>(
    (assignments, candidate) =>
      assignments.flatMap((assignment) =>
        candidate.options.map((promotion) => [...assignment, { ...candidate, promotion }]),
      ),
    [[]],
  );
}

/** Starts from each shared promotion with all its lines, and from none, and then moves one line at a time. */
function searchAssignments(cluster: Candidate[], sharedIds: ReadonlySet<string>): Assignment[] {
  const optionIds = new Set(cluster.flatMap(({ options }) => options.map(({ id }) => id)));
  return [null, ...[...optionIds].filter((id) => sharedIds.has(id))].map((preferredId) => {
    let assignment = cluster.map((candidate) => ({
      ...candidate,
      promotion: findBest(candidate.options, ({ id }) => Number(id === preferredId)),
    }));
    for (const [index, candidate] of cluster.entries()) {
      const moves = candidate.options.map((promotion) =>
        assignment.map((entry, other) => (other === index ? { ...entry, promotion } : entry)),
      );
      assignment = findBest(moves, sumSavings);
    }
    return assignment;
  });
}

/**
 * Gives each line at most one of its promotions, so that the customer saves the most.
 * `lines` are in descending order of unit price, and equal prices in an order that ignores how they were scanned.
 */
export function choosePromotions(lines: EligibleLine[]): Map<EligibleLine, PromotionChoice> {
  const sharedIds = findSharedIds(lines);
  const candidates = lines.map((line) => buildCandidate(line, sharedIds));
  return new Map(
    splitIntoClusters(candidates, sharedIds).flatMap((cluster) => {
      const assignmentCount = cluster.reduce((count, { options }) => count * options.length, 1);
      const assignments =
        assignmentCount <= MAX_EXHAUSTIVE_ASSIGNMENT_COUNT
          ? listAssignments(cluster)
          : searchAssignments(cluster, sharedIds);
      return priceAssignment(findBest(assignments, sumSavings));
    }),
  );
}
