import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import accounts from '../../demo/accounts.json';
import type { FakeDevice } from '../../gateways';

export function NotificationTray({ device }: { device: FakeDevice }) {
  const { notifications, backgroundNotice } = useStore(device.store);

  function sendTestPush(): void {
    device.emitPush({
      kind: 'message',
      messageId: createUuid(),
      senderId: accounts.testPushSender.id,
      senderName: accounts.testPushSender.name,
      body: 'This is a test push.',
    });
  }

  return (
    <section>
      <h2>Notification tray</h2>
      {backgroundNotice && (
        <article>
          <h3>{backgroundNotice.title}</h3>
          <p>{backgroundNotice.body}</p>
          <button onClick={device.pressBackgroundStop}>Stop</button>
        </article>
      )}
      {notifications.map(({ id, title, body }) => (
        <article key={id}>
          <h3>{title}</h3>
          <p>{body}</p>
          <button onClick={() => device.pressNotification(id)}>Open</button>
        </article>
      ))}
      <div className="buttons">
        <button onClick={sendTestPush}>Send test push</button>
      </div>
    </section>
  );
}
