import { fillFields, getSwitch } from '../support/screen-steps';
import { LONG_EMAIL, LONG_TEXT, seedFilledParish } from './tour-data';
import { createState, FORM_ERROR_TEXT, type Tour } from './visit-screen';

const EMPTY_SEARCH_STATE = createState(
  'empty',
  [(page) => fillFields(page, { 'Search by name or email': 'Nobody' })],
  'No member found',
);

export const ADMIN_TOURS: Tour<Awaited<ReturnType<typeof seedFilledParish>>>[] = [
  {
    name: 'parish administration',
    seedData: seedFilledParish,
    getUser: ({ admin }) => admin,
    visits: [
      {
        route: 'Home',
        variant: 'admin',
        expectedText: 'You coordinate',
        states: [createState('parish sheet', [LONG_TEXT.parish], 'Your parishes')],
      },
      {
        route: 'Admin',
        steps: ['Parish admin'],
        expectedText: 'Parish profile',
        states: [
          createState('module sheet', [(page) => getSwitch(page, 'Serve').click()], 'Turn off Serve?'),
        ],
      },
      {
        route: 'ParishForm',
        steps: ['Parish admin', 'Parish profile'],
        expectedText: 'Time zone',
        states: [
          createState('errors', [(page) => fillFields(page, { City: '' }), 'Save'], FORM_ERROR_TEXT),
          createState('picker', ['Change, Time zone'], 'Abidjan'),
        ],
      },
      {
        route: 'Communities',
        steps: ['Parish admin', 'Communities'],
        expectedText: LONG_TEXT.community,
        hasRequestStates: true,
      },
      {
        route: 'CommunityForm',
        steps: ['Parish admin', 'Communities', LONG_TEXT.community],
        expectedText: 'Edit community',
        states: [
          createState('errors', [(page) => fillFields(page, { Name: '' }), 'Save'], FORM_ERROR_TEXT),
          createState('delete sheet', ['Delete community'], 'Its slots, events'),
        ],
      },
      {
        route: 'ParishMembers',
        steps: ['Parish admin', 'Members'],
        expectedText: LONG_EMAIL,
        hasRequestStates: true,
        states: [
          createState('options sheet', ['Options for Adelaide'], 'Make administrator'),
          createState('role sheet', ['Make administrator'], 'An administrator can'),
          createState(
            'password sheet',
            ['Go back', 'Options for Adelaide', 'Create a password link'],
            'Whoever opens the link',
          ),
          createState('link sheet', ['Create the link'], 'It works once'),
          { ...EMPTY_SEARCH_STATE, steps: ['Close', ...EMPTY_SEARCH_STATE.steps] },
        ],
      },
      {
        route: 'NoticeDetail',
        variant: 'admin',
        getLinkPath: ({ notice }) => `notices/${notice.id}`,
        expectedText: LONG_TEXT.notice,
        states: [createState('delete sheet', ['Delete notice'], 'Delete this notice?')],
      },
    ],
  },
  {
    name: 'ministry administration',
    seedData: seedFilledParish,
    getUser: ({ admin }) => admin,
    visits: [
      {
        route: 'MinistryDetail',
        variant: 'admin',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}`,
        expectedText: 'Administration',
        states: [createState('delete sheet', ['Delete ministry'], 'Its member list')],
      },
      {
        route: 'MinistryForm',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}`,
        steps: ['Edit ministry'],
        expectedText: 'Automatic approval',
        states: [createState('errors', [(page) => fillFields(page, { Name: '' }), 'Save'], FORM_ERROR_TEXT)],
      },
      {
        route: 'MinistryMembers',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}`,
        steps: ['Members and coordinators'],
        expectedText: LONG_EMAIL,
        hasRequestStates: true,
        states: [
          createState(
            'empty',
            [(page) => fillFields(page, { 'Search members': 'Nobody' })],
            'No members found',
          ),
        ],
      },
      {
        route: 'CoordinatorPicker',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}`,
        steps: ['Appoint a coordinator'],
        expectedText: LONG_EMAIL,
        hasRequestStates: true,
        states: [
          createState('appoint sheet', ['Appoint, Adelaide'], 'They will manage'),
          { ...EMPTY_SEARCH_STATE, steps: ['Go back', ...EMPTY_SEARCH_STATE.steps] },
        ],
      },
    ],
  },
  {
    name: 'event and campaign administration',
    seedData: seedFilledParish,
    getUser: ({ admin }) => admin,
    visits: [
      {
        route: 'ParishEvents',
        steps: ['Parish admin', 'Events'],
        expectedText: LONG_TEXT.event,
        hasRequestStates: true,
      },
      {
        route: 'EventDetail',
        variant: 'admin',
        getLinkPath: ({ event }) => `events/${event.id}`,
        expectedText: 'Administration',
        states: [createState('delete sheet', ['Delete event'], 'It will leave the calendar')],
      },
      {
        route: 'EventForm',
        variant: 'new',
        getLinkPath: () => 'calendar',
        steps: ['Add event'],
        expectedText: 'New event',
        states: [createState('errors', ['Save'], FORM_ERROR_TEXT)],
      },
      {
        route: 'EventForm',
        variant: 'edit',
        getLinkPath: ({ event }) => `events/${event.id}`,
        steps: ['Edit event'],
        expectedText: 'Place (optional)',
        states: [
          createState(
            'change sheet',
            [(page) => fillFields(page, { Title: 'Supper' }), 'Save'],
            'This event repeats',
          ),
        ],
      },
      {
        route: 'CampaignForm',
        getLinkPath: ({ campaign }) => `campaigns/${campaign.id}`,
        steps: ['Edit campaign'],
        expectedText: 'Goal (optional)',
        states: [
          createState('errors', [(page) => fillFields(page, { Title: '' }), 'Save'], FORM_ERROR_TEXT),
          createState('picker', ['Change, Coordinator'], LONG_EMAIL),
        ],
      },
      {
        route: 'CampaignOffers',
        getLinkPath: ({ campaign }) => `campaigns/${campaign.id}`,
        steps: ['See who offered'],
        expectedText: '@example.org',
        hasRequestStates: true,
        states: [createState('contact sheet', ['Contact'], 'Send an email')],
      },
    ],
  },
];
