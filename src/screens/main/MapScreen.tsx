import { CityDiscovery } from '../../features/discovery/components/CityDiscovery';
import { LiveDiscovery } from '../../features/discovery/components/LiveDiscovery';
import { useCitySelection } from '../../features/discovery/hooks/useCitySelection';

export function MapScreen() {
  const { city } = useCitySelection();
  return city ? <CityDiscovery key={city.id} city={city} /> : <LiveDiscovery />;
}
