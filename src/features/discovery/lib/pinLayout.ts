import { PIN_SIZE } from '../../../components/MapMarkers';
import { createRandomPoints, type Point } from '../../../lib/randomPoint';

export const MAX_PIN_COUNT = 20;
const MIN_PIN_SIZE = 32;
/** The least distance between pins, in pin sizes; clears the verified tick. */
const PIN_SPACING = 1.19;
const RIM_GAP = 3;
const OWN_MARKER_RADIUS = 18;
/** The "300 m" and "+N" labels, centred on the top and bottom of the rim. */
const RIM_LABEL = { halfWidth: 32, halfHeight: 14 };

/** The least distance between slots, at which the unit disc holds about 20. */
const SLOT_SPACING = 0.38;
const CANDIDATE_COUNT = 1000;
/** The own position and the two rim labels, in the slots' unit disc. */
const RESERVED_POINTS: Point[] = [
  { x: 0, y: 0 },
  { x: 0, y: -1.15 },
  { x: 0, y: 1.15 },
];
/** Treated as a neighbour, which keeps the first slots away from the rim. */
const BOUNDARY_RADIUS = 1.4;

function getDistance(from: Point, to: Point): number {
  return Math.hypot(from.x - to.x, from.y - to.y);
}

function getRadius({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** Poisson-disc sampling, from the rim inwards because that packs more densely. */
function samplePoints(): Point[] {
  const candidates = createRandomPoints(CANDIDATE_COUNT).sort(
    (a, b) => getRadius(b) - getRadius(a),
  );
  const points = [...RESERVED_POINTS];
  for (const candidate of candidates) {
    if (points.every(point => getDistance(point, candidate) >= SLOT_SPACING)) {
      points.push(candidate);
    }
  }
  return points.slice(RESERVED_POINTS.length);
}

/** In farthest-point order, so that any number of first slots is evenly spread. */
function createSlots(): Point[] {
  const remaining = samplePoints();
  const slots: Point[] = [];
  const getClearance = (candidate: Point): number =>
    Math.min(
      BOUNDARY_RADIUS - getRadius(candidate),
      ...[...RESERVED_POINTS, ...slots].map(point =>
        getDistance(point, candidate),
      ),
    );
  while (remaining.length > 0 && slots.length < MAX_PIN_COUNT) {
    const clearances = remaining.map(getClearance);
    const index = clearances.indexOf(Math.max(...clearances));
    slots.push(...remaining.splice(index, 1));
  }
  return slots;
}

/** The largest size at which all slots fit, within the allowed sizes. */
function getCrowdPinSize(radiusPoints: number): number {
  const fittingSize =
    (SLOT_SPACING * (radiusPoints - RIM_GAP)) /
    (PIN_SPACING + SLOT_SPACING / 2);
  return Math.min(PIN_SIZE, Math.max(MIN_PIN_SIZE, Math.floor(fittingSize)));
}

/** Gives members random points in the unit disc, unrelated to their positions. */
export class PinSlots {
  private readonly slots = createSlots();
  private slotsByUserId = new Map<string, Point>();

  /** A member keeps a slot while in `userIds`. Earlier assignments come first. */
  assign(userIds: string[]): Map<string, Point> {
    const listedIds = new Set(userIds);
    const assigned = new Map(
      [...this.slotsByUserId].filter(([userId]) => listedIds.has(userId)),
    );
    const usedSlots = new Set(assigned.values());
    const freeSlots = this.slots.filter(slot => !usedSlots.has(slot));
    userIds
      .filter(userId => !assigned.has(userId))
      .slice(0, freeSlots.length)
      .forEach((userId, index) => assigned.set(userId, freeSlots[index]));
    this.slotsByUserId = assigned;
    return assigned;
  }
}

export function createPinSlots(): PinSlots {
  return new PinSlots();
}

export interface PinLayout {
  pinSize: number;
  /** Offsets in circle radii, by user id. */
  offsets: Map<string, Point>;
}

/** Leaves out a pin that would overlap an earlier pin, a label or the rim. */
function selectClearOffsets(
  offsets: Map<string, Point>,
  radiusPoints: number,
  pinSize: number,
): Map<string, Point> {
  const pinRadius = pinSize / 2;
  const selected = new Map<string, Point>();
  for (const [userId, offset] of offsets) {
    const x = Math.abs(offset.x) * radiusPoints;
    const y = Math.abs(offset.y) * radiusPoints;
    const centerDistance = Math.hypot(x, y);
    const labelDistance = Math.hypot(
      Math.max(0, x - RIM_LABEL.halfWidth),
      Math.max(0, radiusPoints - RIM_LABEL.halfHeight - y),
    );
    const isClear =
      centerDistance >= OWN_MARKER_RADIUS + pinRadius &&
      centerDistance < radiusPoints - pinRadius &&
      labelDistance >= pinRadius &&
      [...selected.values()].every(
        other =>
          getDistance(other, offset) * radiusPoints >= pinSize * PIN_SPACING,
      );
    if (isClear) {
      selected.set(userId, offset);
    }
  }
  return selected;
}

/**
 * Fits `slots` into a circle of `radiusPoints`, with pins as large as their
 * neighbours allow. A new member never moves or displaces an earlier pin.
 */
export function layOutPins(
  slots: Map<string, Point>,
  radiusPoints: number,
): PinLayout {
  const crowdPinSize = getCrowdPinSize(radiusPoints);
  const scale = (radiusPoints - crowdPinSize / 2 - RIM_GAP) / radiusPoints;
  const scaledSlots = new Map(
    [...slots].map(([userId, { x, y }]) => [
      userId,
      { x: x * scale, y: y * scale },
    ]),
  );
  const offsets = selectClearOffsets(scaledSlots, radiusPoints, crowdPinSize);

  let pinSize = PIN_SIZE;
  while (
    selectClearOffsets(offsets, radiusPoints, pinSize).size < offsets.size
  ) {
    pinSize -= 1;
  }
  return { pinSize, offsets };
}
