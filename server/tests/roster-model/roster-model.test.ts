import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setUpRosterServer, TEST_START_TIME } from '../support/roster-fixtures';
import {
  applyCommand,
  type Command,
  HOUR_MS,
  type Model,
  type ModelAssignment,
  type ModelSlot,
} from './reference-model';
import { createRosterDriver } from './roster-driver';

// For a longer search: ROSTER_MODEL_SEED=2 ROSTER_MODEL_RUNS=500 npx vitest run roster-model
const SEED = Number(process.env.ROSTER_MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.ROSTER_MODEL_RUNS ?? 25);
const RUN_TIMEOUT_MS = 10_000;
const START_TIME = Date.parse(TEST_START_TIME);
const VOLUNTEER_COUNT = 3;
const SLOT_START_HOURS = [26, 26.5, 75];
/** Hours from a slot's start at which a rule changes. */
const BOUNDARY_HOURS = [-72, -24, -2, -1, 0, 1, 3, 1 + 30 * 24];
const LISTED_TRANSITION =
  /^((none|declined)>(invited|open-taken-pending|confirmed)|(invited|open-taken-pending)>(confirmed|declined)|confirmed>(declined|checked_in|missed)|missed>checked_in)$/;

const CONCURRENT_WEIGHTS = {
  take: 12,
  invite: 7,
  confirm: 6,
  approve: 6,
  decline: 4,
  revoke: 4,
  checkIn: 5,
  recordAttendance: 3,
  setPlaces: 3,
  move: 3,
  setAutoApprove: 1,
  cancel: 1,
  remove: 1,
  leave: 1,
};
// These span several transactions, so a concurrent result need not equal any serial order.
const SERIAL_WEIGHTS = { runJobs: 12, rejoin: 10, deleteAccount: 1 };
const ASSIGNMENT_COMMAND_NAMES = ['confirm', 'approve', 'decline', 'revoke', 'checkIn', 'recordAttendance'];

const { server, setTime } = await setUpRosterServer();

function createCommandArbitrary(weights: Partial<Record<Command['name'], number>>) {
  return fc.record({
    name: fc.oneof(
      ...Object.entries(weights).map(([name, weight]) => ({
        weight,
        arbitrary: fc.constant(name as Command['name']),
      })),
    ),
    slotIndex: fc.nat(SLOT_START_HOURS.length - 1),
    userIndex: fc.nat(VOLUNTEER_COUNT - 1),
    secondUserIndex: fc.nat(VOLUNTEER_COUNT - 1),
    isEnabled: fc.boolean(),
    places: fc.integer({ min: 1, max: 3 }),
    startsAt: fc.constantFrom(25, 26, 26.5, 27, 28, 75, 100).map((hours) => START_TIME + hours * HOUR_MS),
  });
}

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      commands: fc.array(createCommandArbitrary(CONCURRENT_WEIGHTS), { minLength: 1, maxLength: 3 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ commands: fc.tuple(createCommandArbitrary(SERIAL_WEIGHTS)) }) },
  { weight: 2, arbitrary: fc.record({ skipCount: fc.nat(2), offsetMs: fc.constantFrom(-1, 0, 1) }) },
);

function getNextBoundary({ slots, now }: Model, skipCount: number, offsetMs: number) {
  const times = slots.flatMap(({ startsAt }) =>
    BOUNDARY_HOURS.map((hours) => startsAt + hours * HOUR_MS + offsetMs),
  );
  return times.filter((time) => time > now).sort((first, second) => first - second)[skipCount] ?? now;
}

/** Redirects a command that addresses an assignment to one that exists, or drops it if there is none. */
function resolveTarget({ assignments }: Model, command: Command): Command[] {
  if (!ASSIGNMENT_COMMAND_NAMES.includes(command.name)) return [command];
  const target =
    sortAssignments(assignments)[
      (command.slotIndex * VOLUNTEER_COUNT + command.userIndex) % assignments.length
    ];
  return target ? [{ ...command, slotIndex: target.slotIndex, userIndex: target.userIndex }] : [];
}

function sortAssignments(assignments: ModelAssignment[]) {
  return [...assignments].sort(
    (first, second) => first.slotIndex - second.slotIndex || first.userIndex - second.userIndex,
  );
}

function listPermutations(indexes: number[]): number[][] {
  if (indexes.length === 0) return [[]];
  return indexes.flatMap((first) =>
    listPermutations(indexes.filter((index) => index !== first)).map((rest) => [first, ...rest]),
  );
}

interface RosterState {
  slots: ModelSlot[];
  assignments: ModelAssignment[];
  notices: string[];
}

function createObservation({ slots, assignments, notices }: RosterState, acceptedFlags: boolean[]) {
  return {
    acceptedFlags,
    slots,
    notices: [...notices].sort(),
    assignments: sortAssignments(assignments).map(
      ({ slotIndex, userIndex, status, reasonCode, history, reminderTimes }) => ({
        slotIndex,
        userIndex,
        status,
        reasonCode,
        history,
        reminderTimes,
      }),
    ),
  };
}

/** The model's result for every serial order of `commands`. */
function listSerialResults(initialModel: Model, commands: Command[]) {
  return listPermutations([...commands.keys()]).map((order) => {
    let model = initialModel;
    const acceptedFlags: boolean[] = [];
    for (const index of order)
      ({ model, isAccepted: acceptedFlags[index] } = applyCommand(model, commands[index] as Command));
    return { model, observation: createObservation(model, acceptedFlags) };
  });
}

function expectInvariants({ slots, assignments }: RosterState) {
  for (const [index, { places }] of slots.entries()) {
    const occupants = assignments.filter(
      ({ slotIndex, status }) => slotIndex === index && status !== 'declined',
    );
    expect(occupants.length).toBeLessThanOrEqual(places);
  }
  expect(
    assignments.flatMap(({ history }) => history).filter((entry) => !LISTED_TRANSITION.test(entry)),
  ).toEqual([]);
  expect(
    assignments.filter(({ status, reminderTimes }) => status !== 'confirmed' && reminderTimes.length > 0),
  ).toEqual([]);
}

test(
  'random, partly concurrent commands give the result of some serial order in the reference model',
  { timeout: RUN_COUNT * RUN_TIMEOUT_MS },
  async () => {
    const reachedStates = new Set<string>();
    const property = fc.asyncProperty(
      fc.boolean(),
      fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
      async (autoApprove, steps) => {
        let model: Model = {
          now: START_TIME,
          autoApprove,
          slots: SLOT_START_HOURS.map((hours) => ({
            startsAt: START_TIME + hours * HOUR_MS,
            places: 2,
            isCancelled: false,
          })),
          memberStates: Array.from({ length: VOLUNTEER_COUNT }, () => 'active'),
          assignments: [],
          notices: [],
        };
        setTime(model.now);
        const driver = await createRosterDriver(server, model);
        let { milestones } = await driver.readState();

        for (const step of steps) {
          if (!('commands' in step)) {
            model.now = getNextBoundary(model, step.skipCount, step.offsetMs);
            setTime(model.now);
            continue;
          }
          const commands = step.commands.flatMap((command) => resolveTarget(model, command));
          const outcomes = await Promise.all(commands.map(driver.sendCommand));
          const state = await driver.readState();
          const description = JSON.stringify({ commands, outcomes, model });
          expect(
            outcomes.filter(
              (outcome) => !/^(20[04]|400 This time has already passed|40[139]|422)/.test(outcome),
            ),
            description,
          ).toEqual([]);
          expectInvariants(state);

          // The model writes one notice per event and recipient, so equal notice lists prove that invariant.
          const observation = createObservation(
            state,
            outcomes.map((outcome) => outcome.startsWith('2')),
          );
          const results = listSerialResults(model, commands);
          const result =
            results.find((candidate) => isDeepStrictEqual(candidate.observation, observation)) ?? results[0];
          expect.assert(result);
          expect(observation, description).toEqual(result.observation);
          model = result.model;

          const retainedMilestones = milestones.filter(
            ({ userIndex }) => model.memberStates[userIndex] !== 'deleted',
          );
          expect(state.milestones).toEqual(expect.arrayContaining(retainedMilestones));
          milestones = state.milestones;
          for (const { status, reasonCode } of state.assignments) reachedStates.add(reasonCode ?? status);
        }
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
    expect([...reachedStates].sort()).toEqual([
      'checked_in',
      'confirmed',
      'coordinator',
      'expired',
      'invited',
      'membership_ended',
      'missed',
      'open-taken-pending',
      'slot_cancelled',
      'user',
    ]);
  },
);
