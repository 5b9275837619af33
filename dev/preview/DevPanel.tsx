import { type ReactElement, useEffect, useState } from 'react';

import { TEST_LOGINS, TEST_PASSWORD } from '../server/demo/test-logins';
import { previewDevice } from './preview-device';

const REFRESH_INTERVAL_MS = 1000;

interface DemoCode {
  title: string;
  payload: string;
}

async function fetchDemoCodes(): Promise<DemoCode[]> {
  const response = await fetch('/api/dev/checkin-codes').catch(() => null);
  return response?.ok ? ((await response.json()) as { items: DemoCode[] }).items : [];
}

/** Controls beside the phone frame. */
export const DevPanel = (): ReactElement => {
  const [codes, setCodes] = useState<DemoCode[]>([]);
  const [{ notificationScheduler, externalRequests }, setDeviceSnapshot] = useState(previewDevice);
  const notifications = notificationScheduler.displayedNotifications.slice(-4).reverse();

  useEffect(() => {
    void fetchDemoCodes().then(setCodes);
    const timer = setInterval(() => setDeviceSnapshot({ ...previewDevice }), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <h2>Test logins</h2>
      <p>
        Each browser tab signs in separately. The password is <code>{TEST_PASSWORD}</code>
      </p>
      {Object.values(TEST_LOGINS).map(({ email, role }) => (
        <p key={email}>
          <code>{email}</code> {role}
        </p>
      ))}

      <h2>Scanner</h2>
      <p>With no webcam, open the scanner in the app, then feed it the code of a slot that is open now.</p>
      {codes.map(({ title, payload }) => (
        <button key={payload} onClick={() => previewDevice.scannedCodes.emitEvent(payload)}>
          Feed the code of “{title}”
        </button>
      ))}
      <button onClick={() => void fetchDemoCodes().then(setCodes)}>Reload the codes</button>

      <h2>Notifications</h2>
      <p>{notificationScheduler.scheduledNotifications.length} scheduled on this phone.</p>
      {notifications.map(({ title, body, link }, index) => (
        <button key={index} onClick={() => previewDevice.links.emitEvent(link)}>{`${title}\n${body}`}</button>
      ))}

      {externalRequests.slice(-1).map((text) => (
        <div key={text}>
          <h2>Handed to another app</h2>
          <button title="Copy" onClick={() => void navigator.clipboard.writeText(text)}>
            {text}
          </button>
        </div>
      ))}
    </>
  );
};
