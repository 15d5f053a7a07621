import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useGateways } from '../../context/RuntimeContext';
import { PageIntro } from '../../features/settings/components/PageIntro';
import { useOpenUrl } from '../../features/settings/hooks/useOpenUrl';
import { CREDITS } from '../../features/settings/lib/credits';

export function AboutScreen() {
  const { deviceInfo } = useGateways();
  const openUrl = useOpenUrl();
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <PageIntro
        illustration={<Logo size={72} />}
        title="Nearish"
        message={`Version ${deviceInfo.getAppVersion()}`}
      />
      <Section title="With thanks to" color="textSecondary">
        <RowGroup>
          {CREDITS.map(({ url, ...rowProps }) => (
            <ListRow
              key={url}
              {...rowProps}
              trailing={<Icon icon={ArrowUpRight} color="textSecondary" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
