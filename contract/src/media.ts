import * as z from 'zod';

import { idSchema } from './fields';
import type { RouteTable } from './route';

export const MEDIA_ROUTES = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG, WebP or GIF image as the multipart field "file"',
    response: z.object({ key: z.string() }),
  },
  getMedia: {
    method: 'GET',
    path: '/media/:key',
    summary: 'Get an image as JPEG',
    params: z.object({ key: idSchema }),
  },
} as const satisfies RouteTable;
