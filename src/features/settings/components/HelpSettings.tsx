import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useRuntime } from '../../../context/RuntimeContext';
import { useMainNavigation } from '../../../navigation/useMainNavigation';
import { useOpenUrl } from '../hooks/useOpenUrl';

export function HelpSettings() {
  const navigation = useMainNavigation();
  const { supportEmail } = useRuntime().config;
  const openUrl = useOpenUrl();
  return (
    <Section title="Help" color="textSecondary">
      <RowGroup>
        <ListRow
          icon={Flag}
          title="Your reports"
          onPress={() => navigation.navigate('ReportCases')}
        />
        <ListRow
          icon={BookOpen}
          title="Community rules"
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          icon={Mail}
          title="Contact support"
          onPress={() => openUrl(`mailto:${supportEmail}`, supportEmail)}
        />
        <ListRow
          icon={Info}
          title="About Nearish"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
}
