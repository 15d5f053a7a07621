import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToasts } from '../../../components/ToastProvider';
import { useGateways } from '../../../context/RuntimeContext';
import { spacing } from '../../../theme';

export function CaseIdCard({ caseId }: { caseId: string }) {
  const { clipboard } = useGateways();
  const toasts = useToasts();

  function copyCaseId(): void {
    clipboard.copyText(caseId);
    toasts.showSuccess('Case ID copied');
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="footnote" color="textSecondary">
          Case ID
        </Text>
        <Text selectable variant="headline">
          {caseId}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        label="Copy case ID"
        variant="raised"
        onPress={copyCaseId}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
