import { useStore } from 'zustand';

import type { TextFile } from '../../../src/gateways';
import type { FakeDevice } from '../../gateways';
import { LinkedText } from '../LinkedText';

function buildDataUrl({ mimeType, content }: TextFile): string {
  return `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
}

export function ReceivedItems({ device }: { device: FakeDevice }) {
  const state = useStore(device.store);
  const message = state.composedMessages.at(-1);
  const file = state.savedFiles.at(-1);
  const textsByReceiver = {
    Dialer: state.dialedNumbers.at(-1),
    'Text composer':
      message && `To: ${message.recipients.join(', ')}\n${message.body}`,
    'Share sheet': state.sharedTexts.at(-1),
    Clipboard: state.copiedTexts.at(-1),
    Link: state.openedUrls.at(-1),
    Haptics: state.hapticEffects.at(-1),
  };

  return (
    <section>
      <h2>Last received</h2>
      {Object.entries(textsByReceiver).map(([receiver, text]) => (
        <article key={receiver} aria-label={receiver} className="received">
          <h3>{receiver}</h3>
          <LinkedText text={text ?? '–'} />
        </article>
      ))}
      {file && (
        <a href={buildDataUrl(file)} download={file.fileName}>
          Download {file.fileName}
        </a>
      )}
    </section>
  );
}
