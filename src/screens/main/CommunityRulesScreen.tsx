import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CommunityRules } from '../../features/settings/components/CommunityRules';

export function CommunityRulesScreen() {
  return (
    <Screen header={<ScreenHeader title="Community rules" />}>
      <CommunityRules />
    </Screen>
  );
}
