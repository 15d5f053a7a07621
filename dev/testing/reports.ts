import type { Report, Warning } from '../../src/api/reports';
import { server } from './testRuntime';

export const TIAGO = { userId: 'user-tiago', displayName: 'Tiago' };
export const RUI = { userId: 'user-rui', displayName: 'Rui' };
export const REPORT_TEXT = 'He keeps asking where I live.';

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    caseId: '7KQ2-XW4M',
    category: 'harassment',
    description: REPORT_TEXT,
    state: 'open',
    reportedName: 'Tiago',
    createdAt: '2026-05-04T12:00:00Z',
    closedAt: null,
    ...overrides,
  };
}

export function buildWarning(overrides: Partial<Warning> = {}): Warning {
  return {
    id: 'warning-1',
    kind: 'conduct',
    message: 'Treat people with respect.',
    createdAt: '2026-05-04T12:00:00Z',
    ...overrides,
  };
}

/** Answers `GET path` with a single page. */
export function serveList(path: string, results: unknown[]): void {
  server.onGet(path).reply(200, { results, nextCursor: null });
}
