import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import type { VerificationStatus } from '../lib/verificationRules';
import { VERIFICATION_TEXTS } from '../lib/verificationTexts';

interface VerificationRowProps {
  status: VerificationStatus;
  onPress(): void;
}

export function VerificationRow({ status, onPress }: VerificationRowProps) {
  const { icon, color, row } = VERIFICATION_TEXTS[status];
  return (
    <ListRow
      {...row}
      leading={<IconDisc icon={icon} color={color} />}
      onPress={onPress}
    />
  );
}
