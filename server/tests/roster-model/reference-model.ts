// The rostering rules for one ministry, in memory. It imports nothing, so it shares no fault with the product.
export const HOUR_MS = 3_600_000;
export const COORDINATOR_INDEX = -1;

export interface ModelAssignment {
  slotIndex: number;
  userIndex: number;
  status: string;
  reasonCode: string | null;
  /** Each entry is `oldStatus>newStatus`, oldest first. */
  history: string[];
  reminderTimes: number[];
}

export interface ModelSlot {
  startsAt: number;
  places: number;
  isCancelled: boolean;
}

export interface Model {
  now: number;
  autoApprove: boolean;
  slots: ModelSlot[];
  memberStates: ('active' | 'removed' | 'deleted')[];
  assignments: (ModelAssignment & { wasRevoked?: boolean; invitationReminderAt?: number })[];
  /** Each entry is `userIndex:kind`. */
  notices: string[];
}

type AssignmentCommandName =
  'take' | 'confirm' | 'approve' | 'decline' | 'revoke' | 'checkIn' | 'recordAttendance';

export interface Command {
  name:
    | AssignmentCommandName
    | 'invite'
    | 'cancel'
    | 'setPlaces'
    | 'move'
    | 'setAutoApprove'
    | 'remove'
    | 'leave'
    | 'rejoin'
    | 'deleteAccount'
    | 'runJobs';
  slotIndex: number;
  userIndex: number;
  secondUserIndex: number;
  /** `allowOverlap` or `autoApprove`. */
  isEnabled: boolean;
  places: number;
  startsAt: number;
}

type Assignment = Model['assignments'][number];

const isLive = ({ status }: Assignment) => ['invited', 'open-taken-pending', 'confirmed'].includes(status);
const isOccupying = ({ status }: Assignment) => status !== 'declined' && status !== 'none';
const isCommitted = ({ status }: Assignment) =>
  ['open-taken-pending', 'confirmed', 'checked_in'].includes(status);

function getSlot(model: Model, slotIndex: number) {
  const record = model.slots[slotIndex] as ModelSlot;
  const endsAt = record.startsAt + HOUR_MS;
  const occupants = model.assignments.filter((other) => other.slotIndex === slotIndex && isOccupying(other));
  return {
    ...record,
    record,
    endsAt,
    occupants,
    hasStarted: model.now >= record.startsAt,
    hasEnded: model.now > endsAt,
    isFull: occupants.length >= record.places,
  };
}

function getAssignment(model: Model, slotIndex: number, userIndex: number): Assignment {
  const stored = model.assignments.find(
    (other) => other.slotIndex === slotIndex && other.userIndex === userIndex,
  );
  return stored ?? { slotIndex, userIndex, status: 'none', reasonCode: null, history: [], reminderTimes: [] };
}

function addNotice(model: Model, userIndex: number, kind: string) {
  if (model.memberStates[userIndex] !== 'deleted') model.notices.push(`${userIndex}:${kind}`);
}

function resetReminders(model: Model, assignment: Assignment) {
  const listFutureTimes = (status: string, leadHours: number[]) =>
    leadHours
      .map((hours) => getSlot(model, assignment.slotIndex).startsAt - hours * HOUR_MS)
      .filter((time) => assignment.status === status && time > model.now);
  assignment.reminderTimes = listFutureTimes('confirmed', [24, 2]);
  [assignment.invitationReminderAt] = listFutureTimes('invited', [72]);
}

function setStatus(model: Model, assignment: Assignment, status: string, reasonCode: string | null = null) {
  if (assignment.status === 'none') model.assignments.push(assignment);
  assignment.history.push(`${assignment.status}>${status}`);
  Object.assign(assignment, { status, reasonCode });
  resetReminders(model, assignment);
  return true;
}

function applyAssignmentCommand(model: Model, { name, slotIndex, userIndex, isEnabled }: Command) {
  const slot = getSlot(model, slotIndex);
  const assignment = getAssignment(model, slotIndex, userIndex);
  const { status } = assignment;
  const isMember = model.memberStates[userIndex] === 'active';
  const isConfirmed = status === 'confirmed' || status === 'checked_in';
  const isOverlapRefused =
    !isEnabled &&
    model.assignments.some((other) => {
      const { isCancelled, startsAt, endsAt } = getSlot(model, other.slotIndex);
      return (
        other !== assignment &&
        other.userIndex === userIndex &&
        isCommitted(other) &&
        !isCancelled &&
        startsAt < slot.endsAt &&
        slot.startsAt < endsAt
      );
    });
  const requiresAccount = !['approve', 'revoke', 'recordAttendance'].includes(name);
  if (slot.isCancelled || (requiresAccount && model.memberStates[userIndex] === 'deleted')) return false;
  if (name === 'take' && !isMember) return false;

  switch (name === 'take' && status === 'invited' ? 'confirm' : name) {
    case 'take':
      if (isCommitted(assignment)) return true;
      if (slot.hasStarted || slot.isFull || isOverlapRefused) return false;
      if (model.autoApprove && !assignment.wasRevoked) return setStatus(model, assignment, 'confirmed');
      addNotice(model, COORDINATOR_INDEX, 'approval_requested');
      return setStatus(model, assignment, 'open-taken-pending');
    case 'invite':
      if (status === 'invited' || isCommitted(assignment)) return true;
      if (slot.hasEnded || slot.isFull || !isMember) return false;
      addNotice(model, userIndex, 'invited');
      return setStatus(model, assignment, 'invited');
    case 'confirm':
      if (status !== 'invited' || slot.hasEnded || !isMember || isOverlapRefused) return isConfirmed;
      return setStatus(model, assignment, 'confirmed');
    case 'approve':
      if (status !== 'open-taken-pending' || slot.hasEnded || !isMember) return isConfirmed;
      addNotice(model, userIndex, 'approved');
      return setStatus(model, assignment, 'confirmed');
    case 'decline':
      if (!isLive(assignment) || slot.hasStarted) return status === 'declined';
      addNotice(model, COORDINATOR_INDEX, 'declined');
      return setStatus(model, assignment, 'declined', 'user');
    case 'revoke':
      if (!isLive(assignment) || slot.hasEnded) return status === 'declined';
      assignment.wasRevoked = true;
      addNotice(model, userIndex, 'revoked');
      return setStatus(model, assignment, 'declined', 'coordinator');
    case 'checkIn':
      if (status !== 'confirmed' || model.now < slot.startsAt - HOUR_MS || slot.hasEnded) return false;
      return setStatus(model, assignment, 'checked_in');
    default:
      if (status !== 'missed' || model.now > slot.endsAt + 30 * 24 * HOUR_MS) return status === 'checked_in';
      return setStatus(model, assignment, 'checked_in');
  }
}

function releaseAssignment(model: Model, assignment: Assignment, isByCoordinator: boolean) {
  setStatus(model, assignment, 'declined', 'membership_ended');
  if (isByCoordinator) addNotice(model, assignment.userIndex, 'revoked');
  else addNotice(model, COORDINATOR_INDEX, 'declined');
}

function applySlotCommand(model: Model, { name, slotIndex, places, startsAt }: Command) {
  const { record, occupants, isCancelled, hasEnded } = getSlot(model, slotIndex);
  if (isCancelled || hasEnded) return isCancelled && name === 'cancel';

  if (name === 'cancel') {
    record.isCancelled = true;
    for (const occupant of occupants) {
      if (isLive(occupant)) setStatus(model, occupant, 'declined', 'slot_cancelled');
      addNotice(model, occupant.userIndex, 'slot_cancelled');
    }
  } else if (name === 'setPlaces' && places !== record.places) {
    if (places < occupants.length) return false;
    record.places = places;
    for (const { userIndex } of occupants) addNotice(model, userIndex, 'slot_changed');
  } else if (name === 'move' && startsAt !== record.startsAt) {
    if (startsAt <= model.now || !occupants.every(isLive)) return false;
    record.startsAt = startsAt;
    for (const occupant of occupants) {
      resetReminders(model, occupant);
      if (model.memberStates[occupant.userIndex] === 'active')
        addNotice(model, occupant.userIndex, 'slot_changed');
      else releaseAssignment(model, occupant, true);
    }
  }
  return true;
}

function applyMemberCommand(model: Model, { name, userIndex }: Command) {
  if (model.memberStates[userIndex] === 'deleted') return name === 'remove';
  if (name === 'rejoin') {
    model.memberStates[userIndex] = 'active';
    return true;
  }
  for (const assignment of model.assignments) {
    if (
      assignment.userIndex === userIndex &&
      isLive(assignment) &&
      !getSlot(model, assignment.slotIndex).hasStarted
    )
      releaseAssignment(model, assignment, name === 'remove');
  }
  model.memberStates[userIndex] = name === 'deleteAccount' ? 'deleted' : 'removed';
  if (name === 'deleteAccount') {
    model.notices = model.notices.filter((notice) => !notice.startsWith(`${userIndex}:`));
    for (const assignment of model.assignments)
      if (assignment.userIndex === userIndex) assignment.reminderTimes = [];
  }
  return true;
}

function applyJobs(model: Model) {
  for (const assignment of model.assignments) {
    const { status, userIndex, reminderTimes, invitationReminderAt = Infinity } = assignment;
    const { hasStarted, hasEnded, endsAt } = getSlot(model, assignment.slotIndex);
    assignment.reminderTimes = reminderTimes.filter((time) => time > model.now);
    if (assignment.reminderTimes.length < reminderTimes.length && !hasStarted)
      addNotice(model, userIndex, 'assignment_reminder');
    if (invitationReminderAt <= model.now) {
      assignment.invitationReminderAt = undefined;
      if (!hasStarted) addNotice(model, userIndex, 'invitation_reminder');
    }
    if (status === 'confirmed' && model.now >= endsAt + 2 * HOUR_MS) setStatus(model, assignment, 'missed');
    if (status !== 'confirmed' && isLive(assignment) && hasEnded)
      setStatus(model, assignment, 'declined', 'expired');
  }
  return true;
}

function mutateModel(model: Model, command: Command) {
  switch (command.name) {
    case 'runJobs':
      return applyJobs(model);
    case 'setAutoApprove':
      model.autoApprove = command.isEnabled;
      return true;
    case 'cancel':
    case 'setPlaces':
    case 'move':
      return applySlotCommand(model, command);
    case 'remove':
    case 'leave':
    case 'rejoin':
    case 'deleteAccount':
      return applyMemberCommand(model, command);
    case 'invite':
      return [command.userIndex, command.secondUserIndex].every((userIndex) =>
        applyAssignmentCommand(model, { ...command, userIndex }),
      );
    default:
      return applyAssignmentCommand(model, command);
  }
}

/** A refused command changes nothing. */
export function applyCommand(model: Model, command: Command) {
  const nextModel = structuredClone(model);
  const isAccepted = mutateModel(nextModel, command);
  return { isAccepted, model: isAccepted ? nextModel : model };
}
