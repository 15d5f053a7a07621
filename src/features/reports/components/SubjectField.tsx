import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { ReportSubject } from '../../../navigation/types';
import { radius, spacing, targetSize } from '../../../theme';
import { CandidateList } from './CandidateList';

interface SubjectFieldProps {
  subject: ReportSubject | null;
  onChange(subject: ReportSubject | null): void;
}

export function SubjectField({ subject, onChange }: SubjectFieldProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleSelect(selected: ReportSubject): void {
    setIsSheetVisible(false);
    onChange(selected);
  }

  return (
    <Section title="Who is it about?" hint="Optional">
      <Card style={styles.field}>
        {subject ? (
          <View style={styles.subject}>
            <Avatar
              name={subject.displayName}
              uri={subject.thumbUrl}
              size={40}
            />
            <Text weight="semibold" numberOfLines={2} style={styles.name}>
              {subject.displayName}
            </Text>
            <IconButton
              icon={X}
              label={`Remove ${subject.displayName}`}
              variant="plain"
              onPress={() => onChange(null)}
            />
          </View>
        ) : (
          <ListRow
            icon={UserRoundSearch}
            title="Choose a person"
            onPress={openSheet}
          />
        )}
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.disclosure}>
        The report keeps a copy of their profile, photos and your messages with
        them. We never say who reported.
      </Text>
      <Sheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <View style={styles.sheetHeading}>
          <Text role="heading" variant="title">
            Choose a person
          </Text>
          <Text variant="footnote" color="textSecondary">
            Everyone you’ve talked to in the last 28 days, even if the chat is
            gone.
          </Text>
        </View>
        <CandidateList onSelect={handleSelect} />
        <Button
          label="Cancel"
          variant="plain"
          size="md"
          onPress={() => setIsSheetVisible(false)}
        />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    minHeight: targetSize.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  name: { flex: 1 },
  disclosure: { paddingHorizontal: spacing.xs },
  sheetHeading: { gap: spacing.xs },
});
