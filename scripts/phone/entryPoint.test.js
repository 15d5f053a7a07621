// Must be first: it registers the mocks for the modules below.
import '../../src/gateways/native/testing/libraryMocks';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { name as componentName } from '../../app.json';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// An import would run before the spy exists.
require('../../index');

test('index.js registers a root component that opens on Welcome', async () => {
  const [name, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();

  render(<Root />);

  expect(name).toBe(componentName);
  expect(
    await screen.findByRole('button', { name: 'Create account' }),
  ).toBeOnTheScreen();
});
