import { selectTabs } from '../support/actions';
import { fillFields, selectChoice } from '../support/screen-steps';
import { LONG_EMAIL, LONG_TEXT, seedFilledParish } from './tour-data';
import { createState, FORM_ERROR_TEXT, type Tour } from './visit-screen';

export const PARISHIONER_TOURS: Tour<Awaited<ReturnType<typeof seedFilledParish>>>[] = [
  {
    name: 'prayer and the calendar',
    seedData: seedFilledParish,
    getUser: ({ requester }) => requester,
    visits: [
      { route: 'Pray', getLinkPath: () => 'pray', expectedText: 'First reading', hasRequestStates: true },
      {
        route: 'Saint',
        steps: ['Saint of the day'],
        expectedText: 'Amen',
        hasRequestStates: true,
        prefetchPattern: /\/api\/.*liturgy/,
      },
      {
        route: 'Calendar',
        getLinkPath: () => 'calendar',
        expectedText: LONG_TEXT.event,
        hasRequestStates: true,
        states: [
          createState('filters', ['Filter events'], 'Anywhere'),
          createState('month', ['Remove filters', (page) => selectTabs(page, 'Month')], 'Monday, October 4'),
          createState(
            'empty day',
            [(page) => selectChoice(page, 'Tuesday, October 5')],
            'Days with events have a dot',
          ),
        ],
      },
      {
        route: 'EventDetail',
        getLinkPath: ({ event }) => `events/${event.id}`,
        expectedText: 'Add reminder',
        hasRequestStates: true,
        states: [createState('reminder sheet', ['Add reminder'], 'Remind me')],
      },
    ],
  },
  {
    name: 'ministries, campaigns and parishes',
    seedData: seedFilledParish,
    getUser: ({ requester }) => requester,
    visits: [
      { route: 'Ministries', steps: ['Ministries'], expectedText: 'Request sent', hasRequestStates: true },
      {
        route: 'MinistryDetail',
        variant: 'visitor',
        getLinkPath: ({ lectors }) => `ministries/${lectors.id}`,
        expectedText: 'Request to join',
      },
      {
        route: 'MinistryDetail',
        variant: 'requested',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}`,
        expectedText: 'Request sent',
        states: [createState('withdraw sheet', ['Withdraw request'], 'Withdraw your request?')],
      },
      {
        route: 'Campaigns',
        getLinkPath: () => 'campaigns',
        expectedText: LONG_TEXT.campaign,
        hasRequestStates: true,
      },
      {
        route: 'CampaignDetail',
        getLinkPath: ({ campaign }) => `campaigns/${campaign.id}`,
        expectedText: 'I want to help',
        hasRequestStates: true,
      },
      {
        route: 'ParishFinder',
        steps: ['Profile', 'Join another parish'],
        expectedText: 'St. Brigid Parish',
        hasRequestStates: true,
        states: [
          createState('location denied', ['Near me'], 'You can still search'),
          createState(
            'empty',
            [(page) => fillFields(page, { 'Parish name or city': 'Atlantis' })],
            'No parish found',
          ),
        ],
      },
      {
        route: 'ParishDetail',
        variant: 'visitor',
        steps: ['Profile', 'Join another parish', 'St. Brigid Parish'],
        expectedText: 'Join to follow',
      },
    ],
  },
  {
    name: 'notices and the account, with notifications blocked',
    seedData: seedFilledParish,
    getUser: ({ volunteer }) => volunteer,
    query: { notifications: 'blocked' },
    visits: [
      {
        route: 'Notices',
        getLinkPath: () => 'notices',
        expectedText: LONG_TEXT.notice,
        hasRequestStates: true,
      },
      {
        route: 'NoticeDetail',
        getLinkPath: ({ notice }) => `notices/${notice.id}`,
        expectedText: LONG_TEXT.notice,
        hasRequestStates: true,
      },
      {
        route: 'Profile',
        steps: ['Profile'],
        expectedText: LONG_EMAIL,
        states: [
          createState('leave sheet', ['Leave parish'], 'You will leave its ministries'),
          createState('sign-out sheet', ['Go back', 'Sign out'], 'Sign out?'),
          createState('delete sheet', ['Go back', 'Delete account'], 'Delete your account?'),
        ],
      },
      {
        route: 'ParishDetail',
        steps: ['Profile', 'Details'],
        expectedText: 'Where do you usually go',
        hasRequestStates: true,
      },
      {
        route: 'ProfileForm',
        steps: ['Profile', 'Edit'],
        expectedText: 'Your name',
        states: [
          createState('errors', [(page) => fillFields(page, { 'Your name': '' }), 'Save'], FORM_ERROR_TEXT),
        ],
      },
      {
        route: 'PasswordForm',
        steps: ['Profile', 'Change password'],
        expectedText: 'Current password',
        states: [createState('errors', ['Change password'], FORM_ERROR_TEXT)],
      },
    ],
  },
];
