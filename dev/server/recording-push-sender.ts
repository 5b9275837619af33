import type { PushSender } from '@lucerna/server/api/push/push-sender';

export interface RecordingPushSender extends PushSender {
  readonly messages: { token: string; title: string; body: string }[];
}

/** Records each message in memory, and forwards it to `delegate`. */
export function createRecordingPushSender(delegate: PushSender): RecordingPushSender {
  const messages: RecordingPushSender['messages'] = [];
  return {
    messages,
    async send(token, title, body, data) {
      await delegate.send(token, title, body, data);
      messages.push({ token, title, body });
    },
  };
}
