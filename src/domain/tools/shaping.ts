import { clampNumber } from '../numbers';
import {
  CONSUMED_BY_KNIT,
  CONSUMED_BY_M1,
  createRun,
  repeatSteps,
  type ShapingStep,
  simplifySteps,
  type StitchRun,
} from './shapingSteps';

export const SHAPING_DIRECTIONS = ['increase', 'decrease'] as const;
export const CONSTRUCTIONS = ['round', 'flat'] as const;

export type ShapingDirection = (typeof SHAPING_DIRECTIONS)[number];
export type Construction = (typeof CONSTRUCTIONS)[number];

export interface ShapingInput {
  direction: ShapingDirection;
  construction: Construction;
  stitchCount: number;
  changeCount: number;
}

export interface ShapingPlan extends ShapingInput {
  steps: ShapingStep[];
  finalStitchCount: number;
  /** The number of M1, k2tog or larger decrease stitches in `steps`. */
  groupCount: number;
  /** True if the count more than doubles or halves, which needs adjacent M1s or k3tog and larger. */
  isSteep: boolean;
  /** True if a flat row ends with M1, where there is no strand to lift. */
  hasEdgeIncrease: boolean;
}

/** `count` identical groups, each of plain stitches and one increase or decrease. */
interface GroupSet {
  plainRun: StitchRun;
  changeRun: StitchRun;
  count: number;
}

const CONSUMED_BY_K2TOG = 2;

export function calculateFinalStitchCount({ direction, stitchCount, changeCount }: ShapingInput): number {
  return direction === 'increase' ? stitchCount + changeCount : stitchCount - changeCount;
}

/**
 * With A the commoner group and B the other, returns `[(A) q+1 times, B] x times, [(A) q times, B] y times`.
 * `smallGroups` is A when the counts are equal.
 */
function interleaveGroups(
  smallGroups: GroupSet,
  largeGroups: GroupSet,
  getSteps: (groups: GroupSet) => ShapingStep[],
): ShapingStep[] {
  const [common, rare] =
    smallGroups.count >= largeGroups.count ? [smallGroups, largeGroups] : [largeGroups, smallGroups];
  if (rare.count === 0) return repeatSteps(getSteps(common), common.count);

  const quotient = Math.floor(common.count / rare.count);
  const remainder = common.count % rare.count;
  const longBlock = [...repeatSteps(getSteps(common), quotient + 1), ...getSteps(rare)];
  const shortBlock = [...repeatSteps(getSteps(common), quotient), ...getSteps(rare)];

  return [...repeatSteps(longBlock, remainder), ...repeatSteps(shortBlock, rare.count - remainder)];
}

function buildRoundSteps(smallGroups: GroupSet, largeGroups: GroupSet): ShapingStep[] {
  return interleaveGroups(smallGroups, largeGroups, (groups) => [groups.plainRun, groups.changeRun]);
}

/** Splits the plain stitches of one of the largest groups between the two edges. */
function buildFlatSteps(smallGroups: GroupSet, largeGroups: GroupSet): ShapingStep[] {
  const edgeGroups = largeGroups.count > 0 ? largeGroups : smallGroups;
  const edgeStitchCount = edgeGroups.plainRun.count;
  if (edgeStitchCount === 0) return buildRoundSteps(smallGroups, largeGroups);

  const excludeEdgeGroup = (groups: GroupSet): GroupSet =>
    groups === edgeGroups ? { ...groups, count: groups.count - 1 } : groups;
  const innerSteps = interleaveGroups(
    excludeEdgeGroup(smallGroups),
    excludeEdgeGroup(largeGroups),
    (groups) => [groups.changeRun, groups.plainRun],
  );

  return [
    createRun(CONSUMED_BY_KNIT, Math.ceil(edgeStitchCount / 2)),
    ...innerSteps,
    edgeGroups.changeRun,
    createRun(CONSUMED_BY_KNIT, Math.floor(edgeStitchCount / 2)),
  ];
}

/** Spreads `changeCount` increases or decreases evenly over `stitchCount` stitches, in constant time. */
export function planShaping(input: ShapingInput): ShapingPlan {
  const { direction, construction, stitchCount, changeCount } = input;
  const finalStitchCount = calculateFinalStitchCount(input);
  if (finalStitchCount < 1) {
    throw new RangeError(`changeCount must be less than stitchCount=${stitchCount}, got ${changeCount}`);
  }

  const isIncrease = direction === 'increase';
  const isSteep = changeCount > Math.min(stitchCount, finalStitchCount);
  const groupCount = isIncrease ? changeCount : Math.min(changeCount, finalStitchCount);

  function createGroupSet(groupSize: number, count: number): GroupSet {
    const consumedByDecrease = isSteep ? groupSize : CONSUMED_BY_K2TOG;
    const consumedCount = isIncrease ? CONSUMED_BY_M1 : consumedByDecrease;
    return {
      plainRun: createRun(CONSUMED_BY_KNIT, groupSize - consumedCount),
      changeRun: createRun(consumedCount, 1),
      count,
    };
  }

  const interval = Math.floor(stitchCount / groupCount);
  const largeGroups = createGroupSet(interval + 1, stitchCount % groupCount);
  const smallGroups = createGroupSet(interval, groupCount - largeGroups.count);
  const buildSteps = construction === 'round' ? buildRoundSteps : buildFlatSteps;

  return {
    ...input,
    steps: simplifySteps(buildSteps(smallGroups, largeGroups)),
    finalStitchCount,
    groupCount,
    isSteep,
    hasEdgeIncrease: isIncrease && construction === 'flat' && changeCount >= stitchCount,
  };
}

/** Returns the most even change counts for two rows of which neither is steep, or null if there are none. */
export function splitOverTwoRows({ stitchCount, finalStitchCount }: ShapingPlan): [number, number] | null {
  const minIntermediateCount = Math.ceil(Math.max(stitchCount, finalStitchCount) / 2);
  const maxIntermediateCount = 2 * Math.min(stitchCount, finalStitchCount);
  if (minIntermediateCount > maxIntermediateCount) return null;

  const midpoint = Math.floor((stitchCount + finalStitchCount) / 2);
  const intermediateCount = clampNumber(midpoint, minIntermediateCount, maxIntermediateCount);
  return [Math.abs(intermediateCount - stitchCount), Math.abs(finalStitchCount - intermediateCount)];
}
