import { expect, jest, test } from '@jest/globals';
import { MEDIA_ROUTES } from '@lucerna/contract';

import { createFakeDevice, createFakeServices } from '../../dev/fakes/fake-device';
import { createInMemoryServer } from '../../dev/fakes/in-memory-server/create-in-memory-server';
import { createApiClient } from '../src/store/api-client';
import { createFakeNetwork } from './support/fake-network';

test('an image is sent as a multipart body that the native module accepts', async () => {
  const device = createFakeDevice();
  const network = createFakeNetwork(createInMemoryServer(), device);
  const apiClient = createApiClient(createFakeServices(device), jest.fn());
  await apiClient.startSession({ accessToken: 'access-token', refreshToken: 'refresh-token' });
  network.setFault(MEDIA_ROUTES.uploadMedia, { status: 200, bodyText: '{"key":"image-key"}' });
  const body = new FormData();
  body.append('file', { uri: 'file:///image.jpeg', name: 'image.jpeg', type: 'image/jpeg' });
  expect(await apiClient.sendRequest(MEDIA_ROUTES.uploadMedia, { body })).toEqual({ key: 'image-key' });

  const [{ headers, data }] = network.listRequests(MEDIA_ROUTES.uploadMedia);
  // Both platforms add the content type with their own boundary.
  expect(headers).not.toHaveProperty('content-type');
  expect(data.formData).toMatchObject([{ fieldName: 'file', uri: 'file:///image.jpeg' }]);
});
