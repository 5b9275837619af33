// A record can hold more than its response: the contract's response schemas strip undeclared fields.
import type { Assignment, Ministry, Notice, ParishDetail, PushMessage, Slot, User } from '@lucerna/contract';

export interface UserRecord extends User {
  password: string;
  /** Newest first. */
  notices: Notice[];
}

export interface SessionRecord {
  user: UserRecord;
  /** Expiry in epoch milliseconds, by token. */
  accessTokens: Map<string, number>;
  /** Each token is the successor of the one before it. */
  refreshTokens: { token: string; expiresAt: number }[];
  pushToken: string | null;
  pushMessages: PushMessage[];
}

export interface MinistryRecord extends Pick<Ministry, 'id' | 'name' | 'description' | 'autoApprove'> {
  parish: ParishDetail;
  coordinators: UserRecord[];
  members: Set<UserRecord>;
}

export interface SlotRecord extends Omit<Slot, 'remainingCapacity' | 'isCheckinAvailable'> {
  ministry: MinistryRecord;
  qrSecret: string;
}

export interface AssignmentRecord extends Assignment {
  slot: SlotRecord;
  user: UserRecord;
  reminders: { id: string; remindAt: string; isSent: boolean }[];
}

export interface Records {
  users: UserRecord[];
  sessions: SessionRecord[];
  parishes: ParishDetail[];
  ministries: MinistryRecord[];
  slots: SlotRecord[];
  assignments: AssignmentRecord[];
}
