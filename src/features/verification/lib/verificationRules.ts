import type { Me } from '../../../api/types';

export type VerificationStatus = Me['verificationStatus'];

export function canRequestVerification(status: VerificationStatus): boolean {
  return status === 'none' || status === 'rejected';
}
