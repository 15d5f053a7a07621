import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useConfirmBlock } from '../../features/blocking/hooks/useConfirmBlock';
import { CaseIdCard } from '../../features/reports/components/CaseIdCard';
import { PageIntro } from '../../features/settings/components/PageIntro';
import { isolateDirection } from '../../lib/text';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function ReportSubmittedScreen({
  navigation,
  route,
}: MainScreenProps<'ReportSubmitted'>) {
  const { caseId, subject, blockResult } = route.params;
  const confirmBlock = useConfirmBlock();
  const isBlocked = blockResult === 'blocked';
  const name = isolateDirection(subject?.displayName ?? '');
  useAnnouncement(`Report sent. Case ID ${caseId}`);

  async function blockSubject(): Promise<void> {
    if (subject && (await confirmBlock(subject))) {
      navigation.setParams({ blockResult: 'blocked' });
    }
  }

  // After a block, the profile or chat underneath is no longer available.
  const close = () => (isBlocked ? navigation.popToTop() : navigation.goBack());

  return (
    <Screen footer={<Button label="Done" onPress={close} />}>
      <View style={styles.content}>
        <PageIntro
          illustration={
            <IconDisc icon={ShieldCheck} size="lg" color="success" />
          }
          title="Report sent"
          message="Thank you. Our team will review it and tell you when the case is closed."
        />
        <CaseIdCard caseId={caseId} />
        <RowGroup>
          {isBlocked && (
            <ListRow
              icon={Ban}
              iconColor="success"
              title={`${name} is blocked`}
              subtitle="You can undo this in Profile & Settings."
            />
          )}
          {subject && !isBlocked && (
            <ListRow
              icon={Ban}
              title={`Block ${name}`}
              subtitle={
                blockResult === 'failed'
                  ? 'The block didn’t go through. Try again.'
                  : undefined
              }
              isDestructive
              onPress={blockSubject}
            />
          )}
          <ListRow
            icon={Flag}
            title="See your reports"
            onPress={() => navigation.navigate('ReportCases')}
          />
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
