import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../context/AccountContext';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { useCopyText } from '../hooks/useCopyText';
import { useDraft } from '../hooks/useDraft';
import type { ThreadActions } from '../hooks/useThreadActions';
import { saveDraft } from '../lib/drafts';
import { DockPanel } from './DockPanel';

interface UnavailablePanelProps {
  userId: string;
  actions: ThreadActions;
}

/** Reads the same after a block, a ban and a deletion. */
export function UnavailablePanel({ userId, actions }: UnavailablePanelProps) {
  const styles = useStyles();
  const account = useAccount();
  const copyText = useCopyText();
  const draft = useDraft(userId);
  return (
    <DockPanel
      title="This chat is no longer available"
      message="If something felt wrong, tell us."
      buttons={[
        {
          label: 'Block',
          variant: 'destructive',
          icon: Ban,
          onPress: actions.blockMember,
        },
        {
          label: 'Report',
          variant: 'destructive',
          icon: Flag,
          onPress: actions.reportMember,
        },
      ]}
    >
      {draft.trim() !== '' && (
        <View style={styles.draft}>
          <View style={styles.texts}>
            <Text variant="caption" color="textSecondary">
              Your draft
            </Text>
            <Text variant="footnote" numberOfLines={2}>
              {draft}
            </Text>
          </View>
          <IconButton
            icon={Copy}
            label="Copy draft"
            variant="plain"
            onPress={() => copyText(draft)}
          />
          <IconButton
            icon={Trash}
            label="Delete draft"
            variant="plain"
            onPress={() => saveDraft(account, userId, '')}
          />
        </View>
      )}
    </DockPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  draft: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
