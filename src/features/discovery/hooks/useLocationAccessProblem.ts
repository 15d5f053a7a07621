import { useAccount } from '../../../context/AccountContext';
import { usePermissionStatus } from '../../../context/RuntimeContext';
import { usePermissionPrompt } from '../../../context/usePermissionPrompt';
import { runDetached } from '../../../lib/logError';

export interface LocationAccessProblem {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

/** Null with precise location; otherwise what is missing and how to grant it. */
export function useLocationAccessProblem(): LocationAccessProblem | null {
  const { permissions, gateways } = useAccount();
  const status = usePermissionStatus('location');
  const prompt = usePermissionPrompt('location', 'Allow location');

  async function requestPreciseLocation(): Promise<void> {
    // The system shows no second prompt, so Settings is the remaining way.
    if ((await permissions.request('location')) !== 'granted') {
      await gateways.permissions.openSettings();
    }
  }

  const reason =
    'Your location finds people within 300 m. Your exact spot is never shown.';
  switch (status) {
    case 'granted':
      return null;
    case 'requestable':
      return {
        title: 'See who’s around you',
        message: reason,
        action: prompt,
      };
    case 'limited':
      return {
        title: 'Turn on precise location',
        message:
          'Approximate location is too rough for 300 m. Your exact spot is never shown.',
        action: {
          label: 'Use precise location',
          onPress: () =>
            runDetached(
              'Requesting precise location',
              requestPreciseLocation(),
            ),
        },
      };
    case 'blocked':
    case 'unavailable':
      return {
        title: 'Location is off for Nearish',
        message: reason,
        action: prompt,
      };
  }
}
