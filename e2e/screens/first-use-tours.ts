import { openLink, selectTabs } from '../support/actions';
import { submitSignIn } from '../support/fixtures';
import { confirmSheet, getSwitch } from '../support/screen-steps';
import { LONG_EMAIL, seedEmptyParishes } from './tour-data';
import { createState, FORM_ERROR_TEXT, type Tour } from './visit-screen';

export const FIRST_USE_TOURS: Tour<Awaited<ReturnType<typeof seedEmptyParishes>>>[] = [
  {
    name: 'signing in',
    seedData: seedEmptyParishes,
    visits: [
      {
        route: 'SignIn',
        expectedText: 'Pray and serve',
        states: [
          createState('errors', ['Sign in'], FORM_ERROR_TEXT),
          createState('refused', [(page) => submitSignIn(page, LONG_EMAIL)], 'Wrong email or password'),
          createState('password sheet', ['Forgot password?'], 'Ask the parish office'),
        ],
      },
      {
        route: 'SignUp',
        steps: ['Create account'],
        expectedText: 'Your name',
        states: [createState('errors', ['Create account'], FORM_ERROR_TEXT)],
      },
      {
        route: 'HostedSignIn',
        steps: ['Use the sign-in page', (page) => page.frameLocator('iframe').getByLabel('Email').waitFor()],
      },
      {
        route: 'HostedSignIn',
        variant: 'loading',
        steps: [
          (page) => page.route('**/sign-in', () => undefined),
          'Use the sign-in page',
          (page) => page.getByRole('progressbar').waitFor(),
        ],
      },
      {
        route: 'HostedSignIn',
        variant: 'error',
        steps: [(page) => page.route('**/sign-in', (route) => route.abort()), 'Use the sign-in page'],
        expectedText: 'Try again',
      },
    ],
  },
  {
    name: 'a parish with no records',
    seedData: seedEmptyParishes,
    getUser: ({ emptyParishAdmin }) => emptyParishAdmin,
    visits: [
      { route: 'Home', variant: 'empty', expectedText: 'Nothing scheduled' },
      {
        route: 'Serve',
        variant: 'open empty',
        getLinkPath: () => 'serve/open',
        expectedText: 'No open positions',
      },
      {
        route: 'Serve',
        variant: 'roster empty',
        getLinkPath: () => 'serve/roster',
        expectedText: 'Nothing on your roster',
      },
      {
        route: 'Serve',
        variant: 'pending empty',
        getLinkPath: () => 'serve/pending',
        expectedText: 'Nothing to answer',
      },
      {
        route: 'ServiceHistory',
        variant: 'empty',
        getLinkPath: () => 'serve',
        steps: ['Past service'],
        expectedText: 'No past service',
      },
      {
        route: 'Calendar',
        variant: 'empty',
        getLinkPath: () => 'calendar',
        expectedText: 'Celebrations, meetings',
      },
      { route: 'Notices', variant: 'empty', getLinkPath: () => 'notices', expectedText: 'No notices yet' },
      { route: 'Ministries', variant: 'empty', steps: ['Ministries'], expectedText: 'No ministries yet' },
      { route: 'Campaigns', variant: 'empty', getLinkPath: () => 'campaigns', expectedText: 'No campaigns' },
      {
        route: 'Milestones',
        variant: 'empty',
        getLinkPath: () => 'points',
        expectedText: 'Your first light',
      },
      {
        route: 'Communities',
        variant: 'empty',
        steps: ['Parish admin', 'Communities'],
        expectedText: 'No communities yet',
      },
      {
        route: 'ModuleUnavailable',
        steps: [
          'Parish admin',
          (page) => getSwitch(page, 'Pray').click(),
          (page) => confirmSheet(page, 'Turn off'),
          (page) => openLink(page, 'lucerna://pray'),
        ],
        expectedText: 'Your parish has turned off',
      },
    ],
  },
  {
    name: 'a ministry with no volunteers',
    seedData: seedEmptyParishes,
    getUser: ({ coordinator }) => coordinator,
    visits: [
      {
        route: 'Coordinator',
        variant: 'empty',
        getLinkPath: ({ ministry }) => `ministries/${ministry.id}/slots`,
        expectedText: 'No slots this month',
        states: [createState('notices', [(page) => selectTabs(page, 'Notices')], 'No notices yet')],
      },
      {
        route: 'SlotDetail',
        variant: 'empty',
        getLinkPath: ({ slot }) => `slots/${slot.id}`,
        expectedText: 'Nobody is assigned',
      },
      {
        route: 'SlotHistory',
        variant: 'empty',
        getLinkPath: ({ slot }) => `slots/${slot.id}`,
        steps: ['History'],
        expectedText: 'Nothing has happened',
      },
      {
        route: 'Invite',
        variant: 'empty',
        getLinkPath: ({ takenSlot }) => `slots/${takenSlot.id}`,
        steps: ['Invite volunteers'],
        expectedText: 'Nobody to invite',
      },
      {
        route: 'CampaignOffers',
        variant: 'empty',
        getLinkPath: ({ campaign }) => `campaigns/${campaign.id}`,
        steps: ['See who offered'],
        expectedText: 'No offers yet',
      },
    ],
  },
];
