import History from 'lucide-react-native/icons/history';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatElapsed, MINUTE_MS } from '../../../lib/time';
import { spacing } from '../../../theme';
import type { MemberList } from '../hooks/useMemberList';

function ListCaption({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.caption}>
      <Icon icon={icon} size="xs" color="primaryText" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.captionText}
      >
        {text}
      </Text>
    </View>
  );
}

export function ShuffleCaption() {
  return <ListCaption icon={Shuffle} text="Pins are shuffled for privacy" />;
}

export function AgeCaption({ ageMs }: { ageMs: number }) {
  const elapsed = ageMs < MINUTE_MS ? 'moments ago' : formatElapsed(ageMs);
  return <ListCaption icon={History} text={`Updated ${elapsed}`} />;
}

interface NextPageFooterProps {
  list: MemberList;
  /** The skeleton of the next page. */
  children: ReactNode;
}

export function NextPageFooter({ list, children }: NextPageFooterProps) {
  if (list.hasNextPageFailed) {
    return (
      <Button
        label="Couldn’t load more. Try again"
        variant="plain"
        onPress={list.loadNextPage}
      />
    );
  }
  return list.hasNextPage ? children : null;
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flexShrink: 1 },
});
