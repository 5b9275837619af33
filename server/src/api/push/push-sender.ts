export interface PushData {
  noticeId: string;
  link: string | null;
  reminderId: string | null;
  /** The user whose name the body contains. A sender that stores the message erases it with that account. */
  mentionedUserId: string | null;
  expiresAt: Date;
}

export interface PushSender {
  send(token: string, title: string, body: string, data?: PushData): Promise<void>;
}
