import { PIN_SIZE } from '../../../components/MapMarkers';
import { createRandomPoints, type Point } from '../../../lib/randomPoint';

export const MAX_PIN_COUNT = 20;
const MIN_PIN_SIZE = 36;
const PIN_SIZE_PER_RADIUS = 0.36;
/** Clears the verified tick, which overhangs its pin. */
const PIN_GAP = 9;
const RIM_GAP = 3;
const OWN_MARKER_RADIUS = 18;
/** The "300 m" and "+N" labels, centred on the top and bottom of the rim. */
const RIM_LABEL = { halfWidth: 32, halfHeight: 14 };

const CANDIDATE_COUNT = 150;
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

/** Mitchell's best-candidate sampling: every prefix is evenly spread. */
function createSlots(): Point[] {
  const points = [...RESERVED_POINTS];
  const getClearance = (candidate: Point): number =>
    Math.min(
      BOUNDARY_RADIUS - Math.hypot(candidate.x, candidate.y),
      ...points.map(point => getDistance(point, candidate)),
    );
  for (let index = 0; index < MAX_PIN_COUNT; index++) {
    const candidates = createRandomPoints(CANDIDATE_COUNT);
    const clearances = candidates.map(getClearance);
    points.push(candidates[clearances.indexOf(Math.max(...clearances))]);
  }
  return points.slice(RESERVED_POINTS.length);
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
  const pinSize = Math.round(
    Math.min(
      PIN_SIZE,
      Math.max(MIN_PIN_SIZE, radiusPoints * PIN_SIZE_PER_RADIUS),
    ),
  );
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
