import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '../../../src/gateways';
import { device } from './device';

interface Prompt {
  action: string;
  limitedLabel?: string;
}

const PROMPTS: Record<PermissionName, Prompt> = {
  location: { action: 'use your location', limitedLabel: 'Approximate only' },
  contacts: { action: 'see your contacts', limitedLabel: 'Selected contacts' },
  camera: { action: 'use the camera' },
  notifications: { action: 'send you notifications' },
};

function renderAnswer(label: string, status: PermissionStatus) {
  return <button onClick={() => device.answerPrompt(status)}>{label}</button>;
}

export function PermissionPrompt() {
  const openPrompt = useStore(device.store, state => state.openPrompt);
  if (openPrompt === null) {
    return null;
  }
  const { action, limitedLabel } = PROMPTS[openPrompt];
  return (
    <div className="prompt-backdrop">
      <div className="prompt" role="alertdialog" aria-label="System prompt">
        <p>Allow Nearish to {action}?</p>
        {renderAnswer('Allow', 'granted')}
        {limitedLabel && renderAnswer(limitedLabel, 'limited')}
        {renderAnswer('Don’t allow', 'blocked')}
      </div>
    </div>
  );
}
