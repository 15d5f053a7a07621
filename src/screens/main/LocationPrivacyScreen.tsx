import { StyleSheet } from 'react-native';

import firstPortrait from '../../assets/portrait-1.png';
import secondPortrait from '../../assets/portrait-2.png';
import { MapIllustration } from '../../components/MapIllustration';
import { PhotoPin } from '../../components/MapMarkers';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { PageIntro } from '../../features/settings/components/PageIntro';
import { TopicList } from '../../features/settings/components/TopicList';
import { LOCATION_SECTIONS } from '../../features/settings/lib/locationTopics';
import { radius } from '../../theme';

const MARKERS = [
  {
    id: 'first',
    x: -0.5,
    y: -0.3,
    element: <PhotoPin source={firstPortrait} />,
  },
  {
    id: 'second',
    x: 0.5,
    y: 0.35,
    element: <PhotoPin source={secondPortrait} />,
  },
];

export function LocationPrivacyScreen() {
  return (
    <Screen header={<ScreenHeader title="Your location" />}>
      <PageIntro
        illustration={
          <MapIllustration
            radiusPoints={76}
            markers={MARKERS}
            style={styles.map}
          />
        }
        title="Near, never exactly where"
        message="Other members see that you’re within 300 m and which city you’re in, not your exact position."
      />
      {LOCATION_SECTIONS.map(({ title, topics }) => (
        <Section key={title} title={title} color="textSecondary">
          <TopicList topics={topics} />
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'stretch', height: 176, borderRadius: radius.xl },
});
