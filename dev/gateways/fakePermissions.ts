import type {
  PermissionGateway,
  PermissionName,
  PermissionStatus,
} from '../../src/gateways';
import {
  appendRecord,
  mergeUpdate,
  subscribeToField,
  type DeviceStore,
} from './deviceState';

export function answerPrompt(
  store: DeviceStore,
  status: PermissionStatus,
): void {
  const { openPrompt } = store.getState();
  if (openPrompt === null) {
    throw new Error(`No permission prompt is open for status=${status}`);
  }
  store.setState(state =>
    mergeUpdate(state, {
      permissions: { [openPrompt]: status },
      openPrompt: null,
    }),
  );
}

function showPrompt(store: DeviceStore, name: PermissionName): Promise<void> {
  appendRecord(store, 'promptedPermissions', name);
  store.setState({ openPrompt: name });
  return new Promise(resolve => {
    const unsubscribe = subscribeToField(store, 'openPrompt', () => {
      unsubscribe();
      resolve();
    });
    const { promptAnswer } = store.getState();
    if (promptAnswer !== null) {
      answerPrompt(store, promptAnswer);
    }
  });
}

export function createFakePermissions(store: DeviceStore): PermissionGateway {
  const getStatus = (name: PermissionName): PermissionStatus =>
    store.getState().permissions[name];

  return {
    checkPermission: async name => getStatus(name),
    async requestPermission(name) {
      const status = getStatus(name);
      if (
        status === 'requestable' ||
        (name === 'location' && status === 'limited')
      ) {
        await showPrompt(store, name);
      }
      return getStatus(name);
    },
    openSettings: async () =>
      store.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      })),
  };
}
