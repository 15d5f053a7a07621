import { trigger } from 'react-native-haptic-feedback';

import { hapticsGateway } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('translates an effect to the feedback type of the library', () => {
  hapticsGateway.trigger('heavyImpact');

  expect(trigger).toHaveBeenCalledWith('impactHeavy');
});
