import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import Palette from 'lucide-react-native/icons/palette';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import Shapes from 'lucide-react-native/icons/shapes';

import type { IconComponent } from '../../../components/Icon';

interface Credit {
  icon: IconComponent;
  title: string;
  subtitle: string;
  url: string;
}

export const CREDITS: Credit[] = [
  {
    icon: MapIcon,
    title: 'Maps',
    subtitle: '© Mapbox',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    icon: Globe,
    title: 'Map data',
    subtitle: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: Building,
    title: 'Cities',
    subtitle: 'From GeoNames, filtered and merged',
    url: 'https://www.geonames.org/',
  },
  {
    icon: Scale,
    title: 'City data licence',
    subtitle: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    icon: Phone,
    title: 'Police numbers',
    subtitle:
      'From the Android Open Source Project, libphonenumber and Wikipedia. Not checked against government sources.',
    url: 'https://en.wikipedia.org/wiki/List_of_emergency_telephone_numbers',
  },
  {
    icon: Palette,
    title: 'Portraits',
    subtitle: 'Open Peeps by Pablo Stanley, CC0, drawn with DiceBear',
    url: 'https://www.openpeeps.com/',
  },
  {
    icon: Shapes,
    title: 'Icons',
    subtitle: 'Lucide, ISC licence',
    url: 'https://lucide.dev/license',
  },
];
