import type { Coordinates } from '../../../gateways';
import { getDistanceMeters } from '../../../lib/distance';
import { MINUTE_MS } from '../../../lib/time';
import { findContainingGeofence } from '../../geofences/lib/geofence';
import {
  areGeofencesMissing,
  type GeofenceState,
} from '../../geofences/lib/GeofenceStore';

export const REPORT_DISTANCE_METERS = 50;
const REPORT_INTERVAL_MS = MINUTE_MS;

export interface PresenceReport {
  position: Coordinates;
  insideGeofence: boolean;
  /** With false, the server applies `usesGeofences`, which may be newer than ours. */
  hasGeofences: boolean;
  sentAt: number;
}

export function buildReport(
  { lat, lon }: Coordinates,
  geofenceState: GeofenceState,
  usesGeofences: boolean,
): PresenceReport {
  const position = { lat, lon };
  // Geofences on another device could be anywhere, so every position counts.
  const insideGeofence =
    areGeofencesMissing(geofenceState, usesGeofences) ||
    findContainingGeofence(geofenceState.geofences, position) !== undefined;
  const hasGeofences = geofenceState.geofences.length > 0;
  return { position, insideGeofence, hasGeofences, sentAt: Date.now() };
}

/** `isConcealed` differs from `previous.insideGeofence` after a failed exit report. */
export function isReportDue(
  report: PresenceReport,
  previous: PresenceReport | null,
  isConcealed: boolean,
): boolean {
  return (
    !previous ||
    previous.insideGeofence !== report.insideGeofence ||
    isConcealed !== report.insideGeofence ||
    Math.abs(report.sentAt - previous.sentAt) >= REPORT_INTERVAL_MS ||
    hasMoved(previous.position, report.position, REPORT_DISTANCE_METERS)
  );
}

export function hasMoved(
  from: Coordinates | null,
  to: Coordinates,
  thresholdMeters: number,
): boolean {
  return from === null || getDistanceMeters(from, to) > thresholdMeters;
}
