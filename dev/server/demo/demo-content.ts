// Fictional parishes and people. The text is model-written.

export const DEMO_PARISHES = [
  { name: 'St. Brigid Parish', city: 'Boston', timeZone: 'America/New_York', lat: 42.335, lng: -71.035 },
  {
    name: 'Our Lady of the Lake',
    city: 'Worcester',
    timeZone: 'America/New_York',
    lat: 42.263,
    lng: -71.802,
  },
  { name: 'San José Obrero', city: 'San Antonio', timeZone: 'America/Chicago', lat: 29.424, lng: -98.494 },
  {
    name: 'Paróquia São João Batista',
    city: 'São Paulo',
    timeZone: 'America/Sao_Paulo',
    lat: -23.551,
    lng: -46.633,
  },
] as const;

export const DEMO_COMMUNITIES = [
  { name: 'Main Church', address: '12 Chapel Street' },
  { name: 'St. Anne Chapel', address: '240 Harbor Road' },
] as const;

export const ADMIN_NAME = 'Teresa Walsh';
export const VOLUNTEER_NAME = 'Ana Costa';
export const PARISHIONER_NAMES = ['Peter Novak', 'Helen Brooks', 'Victor Reyes'];

interface WeeklySlot {
  title: string;
  /** 0 is Sunday. */
  weekday: number;
  startTime: string;
  endTime: string;
  places: number;
  communityName?: (typeof DEMO_COMMUNITIES)[number]['name'];
  description?: string;
}

export interface DemoMinistry {
  name: string;
  description: string;
  autoApprove: boolean;
  checkinEnabled: boolean;
  coordinatorName: string;
  memberNames: string[];
  requesterNames: string[];
  weeklySlots: WeeklySlot[];
  notice: { title: string; body: string };
}

export const LECTORS: DemoMinistry = {
  name: 'Lectors',
  description: 'We proclaim the readings at Mass. New lectors receive two evenings of formation.',
  autoApprove: true,
  checkinEnabled: true,
  coordinatorName: 'Marta Silva',
  memberNames: [
    VOLUNTEER_NAME,
    'Paul O’Connor',
    'Joseph Tran',
    'Grace Mensah',
    'Luis Ortega',
    'Margaret Doyle',
    'Chidi Okafor',
    'Inês Ferreira',
    'Robert Kowalski',
    'Agnes Kim',
    'Thomas Mathew',
    'Renée Dubois',
    'Daniel Murphy',
    'Clare Bennett',
    'Samuel Adeyemi',
    'Edith Larsen',
    'Francis Dela Cruz',
  ],
  requesterNames: ['Helen Brooks'],
  weeklySlots: [
    { title: 'Vigil Mass', weekday: 6, startTime: '17:00', endTime: '18:00', places: 2 },
    {
      title: 'Sunday Mass',
      weekday: 0,
      startTime: '07:30',
      endTime: '08:30',
      places: 2,
      communityName: 'St. Anne Chapel',
    },
    {
      title: 'Sunday Mass',
      weekday: 0,
      startTime: '09:00',
      endTime: '10:00',
      places: 2,
      description: 'Please come to the sacristy 15 minutes early.',
    },
    { title: 'Family Mass', weekday: 0, startTime: '11:00', endTime: '12:00', places: 4 },
    {
      title: 'Evening Mass',
      weekday: 3,
      startTime: '19:00',
      endTime: '19:45',
      places: 2,
      communityName: 'St. Anne Chapel',
    },
  ],
  notice: {
    title: 'Lector formation evening',
    body: 'Tuesday at 7 PM in the Parish Hall. Bring your workbook.',
  },
};

export const DEMO_MINISTRIES: DemoMinistry[] = [
  {
    name: 'Hospitality',
    description: 'We welcome people at the doors, serve coffee after Mass and run the food pantry.',
    autoApprove: false,
    checkinEnabled: true,
    coordinatorName: 'Rosa Delgado',
    memberNames: [
      'Frank Russo',
      'Bridget Hayes',
      'Miguel Santos',
      VOLUNTEER_NAME,
      'Nora Fitzgerald',
      'Yusuf Haddad',
      'Irene Papadakis',
    ],
    requesterNames: ['Victor Reyes'],
    weeklySlots: [
      { title: 'Coffee after Mass', weekday: 0, startTime: '10:00', endTime: '11:00', places: 3 },
      { title: 'Food pantry', weekday: 6, startTime: '16:30', endTime: '17:30', places: 3 },
    ],
    notice: {
      title: 'Food pantry needs drivers',
      body: 'Two more drivers would let us reach every homebound parishioner on Saturdays.',
    },
  },
  {
    name: 'Catechists',
    description: 'We lead the children’s Liturgy of the Word and prepare children for the sacraments.',
    autoApprove: false,
    checkinEnabled: false,
    coordinatorName: 'Monica Alvarez',
    memberNames: ['Lucy Nguyen', 'Brendan Shea', 'Grace Mensah'],
    requesterNames: [],
    weeklySlots: [
      { title: 'Children’s liturgy', weekday: 0, startTime: '11:00', endTime: '12:00', places: 2 },
    ],
    notice: { title: 'New coloring sheets', body: 'They are in the cupboard of Room 2.' },
  },
  {
    name: 'Choir',
    description: 'We lead the singing at the 9 AM Mass. You do not need to read music.',
    autoApprove: true,
    checkinEnabled: false,
    coordinatorName: 'Cecilia Park',
    memberNames: ['Gregory Hill', 'Olivia Marchetti', 'Kwame Boateng', 'Julia Weber', 'Agnes Kim'],
    requesterNames: [],
    weeklySlots: [{ title: 'Cantor', weekday: 0, startTime: '09:00', endTime: '10:00', places: 1 }],
    notice: {
      title: 'Rehearsal moves to the loft',
      body: 'The hall is being painted, so we meet upstairs on Thursday.',
    },
  },
  LECTORS,
];

export const DEMO_EVENTS = [
  {
    type: 'celebration',
    title: 'Family Mass',
    weekday: 0,
    startTime: '11:00',
    endTime: '12:00',
    place: 'Main Church',
    communityName: 'Main Church',
    description: 'With the children’s Liturgy of the Word.',
  },
  {
    type: 'meeting',
    title: 'Bible study',
    weekday: 2,
    startTime: '18:00',
    endTime: '19:00',
    place: 'Parish Hall',
    communityName: null,
    description: 'We read next Sunday’s Gospel together. Everyone is welcome.',
  },
  {
    type: 'celebration',
    title: 'Eucharistic adoration',
    weekday: 5,
    startTime: '15:00',
    endTime: '16:00',
    place: 'St. Anne Chapel',
    communityName: 'St. Anne Chapel',
    description: 'An hour of silent prayer, ending with Benediction.',
  },
  {
    type: 'activity',
    title: 'Parish garden morning',
    weekday: 6,
    startTime: '09:30',
    endTime: '11:30',
    place: 'Behind the rectory',
    communityName: null,
    description: 'Tools and coffee are provided.',
  },
] as const;

export const DEMO_CAMPAIGNS = [
  {
    title: 'Fill the pantry',
    goalText: '500 bags of groceries for local families',
    imageName: 'pantry',
    coordinatorName: 'Rosa Delgado',
    description:
      'The pantry serves eighty households each week. We need people to collect, sort and deliver.',
  },
  {
    title: 'A new roof for St. Anne',
    goalText: 'Raise $40,000 before next winter',
    imageName: 'chapel',
    durationDays: 270,
    coordinatorName: ADMIN_NAME,
    description: 'The chapel roof is ninety years old. Help us run the raffle and the parish supper.',
  },
];

export const PARISH_NOTICE = {
  title: 'Confessions on Saturdays',
  body: 'Confessions are now heard from 3:30 to 4:30 PM in the Main Church.',
};
