// Implements the native Networking module, beneath React Native's XMLHttpRequest, with the in-memory server.
import type { RouteDefinition } from '@lucerna/contract';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { FakeDevice } from '../../../dev/fakes/fake-device';
import { type InMemoryServer, matchPath } from '../../../dev/fakes/in-memory-server/create-in-memory-server';

/** `unreachable` fails before the server. After the server has answered, `lost` fails and `held` waits. */
type Fault = 'unreachable' | 'lost' | 'held' | { status: number; bodyText: string };

let lastRequestId = 0;

function readIosRequest({ method, url, headers, data, timeout }, reportRequestId) {
  lastRequestId += 1;
  reportRequestId(lastRequestId);
  return { id: lastRequestId, method, url, headers, data, timeout };
}

function readAndroidRequest(method, url, id, headerEntries, data, _responseType, _isIncremental, timeout) {
  return { id, method, url, headers: Object.fromEntries(headerEntries), data, timeout };
}

function isRouteRequest(route: RouteDefinition, { method, url }) {
  return route.method === method && matchPath(route, new URL(url).pathname) !== null;
}

export function createFakeNetwork(server: InMemoryServer, device: FakeDevice) {
  const requests = [];
  const faults = new Map<RouteDefinition, Fault>();
  const heldResponses: (() => void)[] = [];

  function processRequest(request) {
    const { id, headers, data, timeout } = request;
    const completeRequest = (error?: string, isTimeout = false) =>
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, error, isTimeout]);

    const fault = [...faults].find(([route]) => isRouteRequest(route, request))?.[1];
    if (!device.isOnline || fault === 'unreachable') return completeRequest('Connection refused');
    const { status, bodyText } =
      typeof fault === 'object'
        ? fault
        : server.handleRequest({ ...request, ...headers, bodyText: data.string });
    if (fault === 'lost') return completeRequest('Connection reset');

    // Android sets the flag only for a SocketTimeoutException, which OkHttp's call timeout is not.
    const timer = setTimeout(() => completeRequest('timeout', Platform.OS === 'ios'), timeout);
    const deliverResponse = () => {
      clearTimeout(timer);
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, {}, request.url]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [id, bodyText]);
      completeRequest();
    };
    if (fault === 'held') heldResponses.push(deliverResponse);
    else deliverResponse();
  }

  NativeModules.Networking.sendRequest.mockImplementation((...values) => {
    const request = (Platform.OS === 'ios' ? readIosRequest : readAndroidRequest)(...values);
    requests.push(request);
    Promise.resolve(request).then(processRequest).catch(console.error);
  });

  return {
    listRequests: (route?: RouteDefinition) =>
      requests.filter((request) => !route || isRouteRequest(route, request)),
    setFault: (route: RouteDefinition, fault: Fault) => faults.set(route, fault),
    clearFaults: () => faults.clear(),
    releaseResponses() {
      faults.clear();
      for (const deliverResponse of heldResponses.splice(0)) deliverResponse();
    },
  };
}
