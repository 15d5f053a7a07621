import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type Report = Schemas['Report'];
export type ReportCategory = Schemas['ReportCategory'];
export type Warning = Schemas['Warning'];

/** Idempotent on `request.id`: a repeated id returns the first report unchanged. */
export async function createReport(
  http: HttpClient,
  request: Schemas['CreateReportRequest'],
): Promise<Report> {
  return (await http.post('/reports', request)).data;
}

export async function fetchReports(
  http: HttpClient,
  cursor?: string,
): Promise<Schemas['ReportPage']> {
  return (await http.get('/reports', { params: { cursor } })).data;
}

export async function fetchReportCandidates(
  http: HttpClient,
  cursor?: string,
): Promise<Schemas['ReportCandidatePage']> {
  return (await http.get('/reports/candidates', { params: { cursor } })).data;
}

/** The unacknowledged warnings, oldest first. */
export async function fetchWarnings(http: HttpClient): Promise<Warning[]> {
  return (await http.get<Schemas['WarningPage']>('/warnings')).data.results;
}

export async function acknowledgeWarning(
  http: HttpClient,
  warningId: string,
): Promise<void> {
  await http.post(`/warnings/${warningId}/acknowledge`);
}
