import type { ReportCategory } from '../../../api/reports';
import { countCharacters, formatCount } from '../../../lib/text';

export const MIN_DESCRIPTION_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_SCREENSHOT_COUNT = 5;

export const CATEGORY_LABELS: Record<ReportCategory, string> = {
  harassment: 'Harassment',
  fake: 'Fake profile',
  underage: 'Underage',
  threat: 'Threat',
  other: 'Other',
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as ReportCategory[];

export function validateDescription(description: string): string | true {
  const length = countCharacters(description);
  if (length < MIN_DESCRIPTION_LENGTH) {
    return `Tell us a little more: at least ${MIN_DESCRIPTION_LENGTH} characters.`;
  }
  if (length > MAX_DESCRIPTION_LENGTH) {
    const excess = formatCount(length - MAX_DESCRIPTION_LENGTH, 'character');
    return `Shorten this by ${excess}.`;
  }
  return true;
}
