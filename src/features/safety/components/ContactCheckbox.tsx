import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { TrustedContact } from '../../../api/safety';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radius } from '../../../theme';
import { formatPhoneNumber } from '../lib/phoneNumbers';

interface ContactCheckboxProps {
  contact: TrustedContact;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function ContactCheckbox({
  contact,
  isChecked,
  onChange,
}: ContactCheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow
        leading={<Avatar name={contact.name} size={40} />}
        title={contact.name}
        subtitle={formatPhoneNumber(contact.phoneE164)}
        trailing={
          <View style={[styles.box, isChecked && styles.checked]}>
            {isChecked && <Icon icon={Check} size="sm" color="onFill" />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
