import { PIN_SIZE } from '../../../components/MapMarkers';
import { createRandomPoints, type Point } from '../../../lib/randomPoint';

export const MAX_PIN_COUNT = 20;
const MIN_PIN_SIZE = 34;
/** Clears the verified tick, which overhangs its pin. */
const PIN_GAP = 9;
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
function getPinSize(radiusPoints: number): number {
  const fittingSize =
    (SLOT_SPACING * (radiusPoints - RIM_GAP) - PIN_GAP) /
    (1 + SLOT_SPACING / 2);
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

/**
 * Fits `slots` into a circle of `radiusPoints`. A pin that would overlap an
 * earlier pin or a label is left out, so a new member never displaces a pin.
 */
export function layOutPins(
  slots: Map<string, Point>,
  radiusPoints: number,
): PinLayout {
  const pinSize = getPinSize(radiusPoints);
  const pinRadius = pinSize / 2;
  const scale = (radiusPoints - pinRadius - RIM_GAP) / radiusPoints;
  const offsets = new Map<string, Point>();

  for (const [userId, slot] of slots) {
    const offset = { x: slot.x * scale, y: slot.y * scale };
    const x = Math.abs(offset.x) * radiusPoints;
    const y = Math.abs(offset.y) * radiusPoints;
    const labelDistance = Math.hypot(
      Math.max(0, x - RIM_LABEL.halfWidth),
      Math.max(0, radiusPoints - RIM_LABEL.halfHeight - y),
    );
    const isClear =
      Math.hypot(x, y) >= OWN_MARKER_RADIUS + pinRadius &&
      labelDistance >= pinRadius &&
      [...offsets.values()].every(
        other => getDistance(other, offset) * radiusPoints >= pinSize + PIN_GAP,
      );
    if (isClear) {
      offsets.set(userId, offset);
    }
  }
  return { pinSize, offsets };
}
