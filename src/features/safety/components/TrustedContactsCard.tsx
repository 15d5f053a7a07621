import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  applyOpacity,
  createThemedStyles,
  radius,
  spacing,
  targetSize,
} from '../../../theme';
import { useTrustedContacts } from '../hooks/useTrustedContacts';
import { MAX_CONTACT_COUNT } from '../lib/ContactBook';

export function TrustedContactsCard({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const contacts = useTrustedContacts();
  const countLabel = `${contacts.length} of ${MAX_CONTACT_COUNT}`;
  const addIcon = (
    <View style={styles.addDisc}>
      <Icon icon={Plus} color="primaryText" />
    </View>
  );
  return (
    <Touchable
      aria-label={`Manage Trusted Contacts, ${countLabel}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text weight="bold" style={styles.fill}>
            Trusted Contacts{'  '}
            <Text variant="footnote" color="textSecondary">
              {countLabel.replace(/ /g, '\u00a0')}
            </Text>
          </Text>
          <Text variant="footnote" weight="semibold" color="primaryText">
            Manage
          </Text>
        </View>
        {contacts.length === 0 ? (
          <View style={styles.header}>
            {addIcon}
            <Text variant="footnote" color="textSecondary" style={styles.fill}>
              Add someone now, so that Panic has a person to text.
            </Text>
          </View>
        ) : (
          <View style={styles.people}>
            {contacts.map(({ id, name }) => (
              <View key={id} style={styles.person}>
                <Avatar name={name} size={targetSize.md} />
                <Text variant="caption" weight="semibold" numberOfLines={1}>
                  {name.split(' ')[0]}
                </Text>
              </View>
            ))}
            {contacts.length < MAX_CONTACT_COUNT && (
              <View style={styles.person}>
                {addIcon}
                <Text variant="caption" color="textSecondary">
                  Add
                </Text>
              </View>
            )}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  people: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  person: { flex: 1, maxWidth: 68, alignItems: 'center', gap: spacing.xs },
  addDisc: {
    width: targetSize.md,
    height: targetSize.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.primaryText, 0.5),
  },
}));
