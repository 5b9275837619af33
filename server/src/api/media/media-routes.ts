import { MEDIA_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { getImage, readUpload, storeImage } from './media';

const IMAGE_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'public, max-age=31536000, immutable',
};

export const mediaEndpoints = [
  defineEndpoint(
    MEDIA_ROUTES.uploadMedia,
    { scope: 'account', roles: ['admin'], module: 'campaigns' },
    async (context, request) => storeImage(context, await readUpload(request)),
  ),
  // Image loaders send no token. The key is a random UUID, which only the parish's members receive.
  defineEndpoint(MEDIA_ROUTES.getMedia, { scope: 'public' }, async (context, { params }, reply) => {
    const content = await getImage(context, params.key);
    return reply.code(200).headers(IMAGE_HEADERS).send(content);
  }),
];
