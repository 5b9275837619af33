import {
  ACCOUNT_ROUTES,
  ASSIGNMENT_ROUTES,
  AUTH_ROUTES,
  formatRoutePath,
  MINISTRY_ROUTES,
  NOTICE_ROUTES,
  PARISH_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';

import type { InMemoryServer } from '../../../dev/fakes/in-memory-server/create-in-memory-server';
import { type ApiRequest, readResponse } from '../../../dev/server/api-client';
import { TEST_PASSWORD } from '../../../dev/server/demo/test-logins';

function sendRequest(
  server: InMemoryServer,
  route,
  { params, query, body }: ApiRequest,
  accessToken?: string,
) {
  const { status, bodyText } = server.handleRequest({
    method: route.method,
    url: `${formatRoutePath(route, params)}?${new URLSearchParams(query)}`,
    authorization: `Bearer ${accessToken}`,
    bodyText: JSON.stringify(body),
  });
  return readResponse(route, { status, body: JSON.parse(bodyText || 'null') });
}

/** `callRoute` acts as the user on another device, with a new session for each request. */
export function createUser(server: InMemoryServer, displayName: string) {
  const credentials = {
    email: `${displayName.split(' ')[0].toLowerCase()}@example.org`,
    password: TEST_PASSWORD,
  };
  sendRequest(server, AUTH_ROUTES.signUp, { body: { ...credentials, displayName } });
  const callRoute = (route, request: ApiRequest = {}) =>
    sendRequest(
      server,
      route,
      request,
      sendRequest(server, AUTH_ROUTES.logIn, { body: credentials }).accessToken,
    );
  return { ...credentials, id: callRoute(ACCOUNT_ROUTES.getAccount).id, callRoute };
}

/** St. Brigid Parish, whose admin coordinates every ministry. Ana Costa is a member of each. */
export function createParish(server: InMemoryServer) {
  const coordinator = createUser(server, 'Marta Silva');
  const volunteer = createUser(server, 'Ana Costa');
  const parishId = server.createParish({ name: 'St. Brigid Parish', city: 'Boston' }, coordinator.id);
  volunteer.callRoute(PARISH_ROUTES.joinParish, { params: { id: parishId } });

  function createMinistry(body) {
    const { id } = coordinator.callRoute(MINISTRY_ROUTES.createMinistry, { params: { id: parishId }, body });
    coordinator.callRoute(MINISTRY_ROUTES.appointCoordinator, { params: { id, userId: coordinator.id } });
    volunteer.callRoute(MINISTRY_ROUTES.joinMinistry, { params: { id } });
    coordinator.callRoute(MINISTRY_ROUTES.approveMinistryMember, { params: { id, userId: volunteer.id } });
    return id;
  }
  const lectorsId = createMinistry({ name: 'Lectors', autoApprove: true });

  /** Creates "Sunday Mass" for the lectors, from 09:00 to 10:00, with 2 places. */
  function seedSlot({ ministryId = lectorsId, date = '2027-10-10', ...overrides } = {}) {
    const interval = { localStartsAt: `${date}T09:00`, localEndsAt: `${date}T10:00` };
    const body = { title: 'Sunday Mass', ...interval, places: 2, checkinEnabled: true, ...overrides };
    return coordinator.callRoute(SLOT_ROUTES.createSlots, { params: { id: ministryId }, body }).items[0];
  }

  return {
    id: parishId,
    coordinator,
    volunteer,
    createMinistry,
    seedSlot,
    takeSlot: ({ id } = seedSlot(), user = volunteer) =>
      user.callRoute(ASSIGNMENT_ROUTES.takeSlot, { params: { id } }),
    inviteVolunteer: ({ id } = seedSlot()) =>
      coordinator.callRoute(ASSIGNMENT_ROUTES.inviteVolunteers, {
        params: { id },
        body: { userIds: [volunteer.id] },
      }),
    updateSlot: (id: string, body) => coordinator.callRoute(SLOT_ROUTES.updateSlot, { params: { id }, body }),
    cancelSlot: (id: string) => coordinator.callRoute(SLOT_ROUTES.cancelSlot, { params: { id } }),
    setModules: (modules) =>
      coordinator.callRoute(PARISH_ROUTES.updateParish, { params: { id: parishId }, body: { modules } }),
    postNotice: (title: string) =>
      coordinator.callRoute(NOTICE_ROUTES.postNotice, {
        body: { parishId, ministryId: lectorsId, title, body: 'In the hall.', sendPush: true },
      }),
    listAssignments: (view: string) =>
      volunteer.callRoute(ASSIGNMENT_ROUTES.listAssignments, { query: { view } }).items,
  };
}
