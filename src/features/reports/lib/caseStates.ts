import type { Report } from '../../../api/reports';
import type { TextColor } from '../../../theme';

interface CaseState {
  label: string;
  color: TextColor;
  explanation: string;
}

export const CASE_STATES: Record<Report['state'], CaseState> = {
  open: {
    label: 'Open',
    color: 'primaryText',
    explanation: 'Waiting for our team. We’ll tell you when it’s closed.',
  },
  reviewing: {
    label: 'In review',
    color: 'warning',
    explanation: 'Someone on our team is looking at it.',
  },
  actioned: {
    label: 'Action taken',
    color: 'success',
    explanation: 'We reviewed it and took action. Thank you.',
  },
  dismissed: {
    label: 'Closed',
    color: 'textSecondary',
    explanation:
      'We reviewed it and took no action this time. If anything else happens, please tell us.',
  },
};
