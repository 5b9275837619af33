import { selectTabs } from '../support/actions';
import { fillFields, getSwitch } from '../support/screen-steps';
import { LONG_TEXT, seedFilledParish } from './tour-data';
import { createState, FORM_ERROR_TEXT, type Tour } from './visit-screen';

export const COORDINATOR_TOURS: Tour<Awaited<ReturnType<typeof seedFilledParish>>>[] = [
  {
    name: 'a coordinator’s ministry',
    seedData: seedFilledParish,
    getUser: ({ admin }) => admin,
    visits: [
      {
        route: 'Coordinator',
        variant: 'slots',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}/slots`,
        expectedText: 'places filled',
        hasRequestStates: true,
        states: [createState('options sheet', ['Ministry options'], 'Share the roster')],
      },
      {
        route: 'Coordinator',
        variant: 'members',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}/members`,
        expectedText: 'Asking to join',
        hasRequestStates: true,
        prefetchPattern: /\/api\/.*\/members/,
        states: [
          createState('options sheet', ['Options for Adelaide'], 'Send an email'),
          createState('remove sheet', ['Remove from ministry'], 'Their future places'),
        ],
      },
      {
        route: 'Coordinator',
        variant: 'notices',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}/slots`,
        steps: [(page) => selectTabs(page, 'Notices')],
        expectedText: LONG_TEXT.notice,
        hasRequestStates: true,
        prefetchPattern: /\/api\/.*notices/,
      },
      {
        route: 'NoticeForm',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}/slots`,
        steps: [(page) => selectTabs(page, 'Notices'), 'Post a notice'],
        expectedText: 'Every member',
        states: [createState('errors', ['Post notice'], FORM_ERROR_TEXT)],
      },
      {
        route: 'SlotForm',
        variant: 'new',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}/slots`,
        steps: ['Add slot'],
        expectedText: 'New slot',
        states: [
          createState('errors', ['Save'], FORM_ERROR_TEXT),
          createState(
            'series',
            [
              (page) => getSwitch(page, 'Repeat every week').click(),
              (page) => fillFields(page, { 'Repeat until': '2027-12-27' }),
            ],
            'Tap one to leave it out',
          ),
          createState('discard sheet', ['Back'], 'Discard your changes?'),
        ],
      },
      {
        route: 'SlotForm',
        variant: 'edit',
        getLinkPath: ({ slot }) => `slots/${slot.id}`,
        steps: ['Edit slot'],
        expectedText: 'Edit slot',
        states: [createState('change sheet', ['Increase Places', 'Save'], 'Volunteers keep their places')],
      },
    ],
  },
  {
    name: 'a coordinator’s slot',
    seedData: seedFilledParish,
    getUser: ({ admin }) => admin,
    visits: [
      {
        route: 'SlotDetail',
        getLinkPath: ({ slot }) => `slots/${slot.id}`,
        expectedText: 'Away that weekend',
        hasRequestStates: true,
        states: [
          createState('options sheet', ['Options for Adelaide'], 'Send a text'),
          createState('remove sheet', ['Remove from slot'], 'They will be told'),
          createState('cancel sheet', ['Go back', 'Cancel slot'], 'This can’t be undone'),
        ],
      },
      {
        route: 'Invite',
        getLinkPath: ({ slot }) => `slots/${slot.id}`,
        steps: ['Invite volunteers'],
        expectedText: 'Next in turn',
        hasRequestStates: true,
        states: [createState('selection', ['Select first'], 'Invite and go to next slot')],
      },
      {
        route: 'CheckinCode',
        getLinkPath: ({ slot }) => `slots/${slot.id}`,
        steps: ['Show check-in code'],
        expectedText: 'arrived',
        hasRequestStates: true,
      },
      {
        route: 'SlotHistory',
        getLinkPath: ({ slot }) => `slots/${slot.id}`,
        steps: ['History'],
        expectedText: 'Invited by',
        hasRequestStates: true,
      },
    ],
  },
  {
    name: 'a ministry with short names',
    seedData: seedFilledParish,
    getUser: ({ lectors }) => lectors.coordinator,
    visits: [
      {
        route: 'Coordinator',
        variant: 'short names',
        getLinkPath: ({ lectors }) => `ministries/${lectors.id}/slots`,
        expectedText: 'to approve',
      },
      {
        route: 'SlotDetail',
        variant: 'request',
        getLinkPath: ({ requestedSlot }) => `slots/${requestedSlot.id}`,
        expectedText: 'Asked to serve',
      },
    ],
  },
];
