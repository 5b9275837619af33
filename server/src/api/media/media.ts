import { ApiError, createFieldError, DAY_MS } from '@lucerna/contract';
import { and, eq, ne, notExists } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';

import type { OperationContext } from '../../context';
import { campaigns, media } from '../../database/schema/campaigns';
import { requireRow } from '../../database/statement';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MAX_PIXEL_COUNT = 60_000_000;
const MAX_STORED_SIDE_PIXELS = 1600;

// Only these decoders run on uploads; the others include an SVG renderer.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});
sharp.cache(false);

function throwUnreadableImage(): never {
  throw createFieldError(
    'file',
    'This file is not a picture that we can read. Choose a JPEG, PNG, WebP or GIF image',
  );
}

/** An image that no campaign uses is deleted after a day. */
function getUnusedImageExpiry(now: Date): Date {
  return new Date(now.getTime() + DAY_MS);
}

export async function readUpload(request: Pick<FastifyRequest, 'file'>): Promise<Buffer> {
  try {
    const part = await request.file({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 10 } });
    if (part) return await part.toBuffer();
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw new ApiError('imageTooLarge');
  }
  throw createFieldError('file', 'Send one image as the multipart field "file"');
}

/** Applies the EXIF orientation, resizes, and re-encodes as JPEG with no metadata. */
export async function storeImage(
  { database, now }: OperationContext,
  upload: Buffer,
): Promise<{ key: string }> {
  if (upload.length === 0) throwUnreadableImage();
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(throwUnreadableImage);
  if (width * height > MAX_PIXEL_COUNT) throw new ApiError('imageTooLarge');

  const content = await image
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(throwUnreadableImage);
  return requireRow(
    await database
      .insert(media)
      .values({ content, expiresAt: getUnusedImageExpiry(now) })
      .returning({ key: media.key }),
  );
}

export async function getImage({ database }: OperationContext, key: string): Promise<Buffer> {
  return requireRow(await database.select({ content: media.content }).from(media).where(eq(media.key, key)))
    .content;
}

/** Throws a field error if the image does not exist, or a campaign of another parish uses it. */
export async function retainImage(
  { database }: OperationContext,
  parishId: string,
  key: string,
): Promise<void> {
  const otherParishCampaigns = database
    .select()
    .from(campaigns)
    .where(and(eq(campaigns.imageKey, key), ne(campaigns.parishId, parishId)));
  const { rowCount } = await database
    .update(media)
    .set({ expiresAt: null })
    .where(and(eq(media.key, key), notExists(otherParishCampaigns)));
  if (rowCount === 0) throw createFieldError('imageKey', 'Choose the image again');
}

export async function releaseImage({ database, now }: OperationContext, key: string): Promise<void> {
  const isUnused = notExists(database.select().from(campaigns).where(eq(campaigns.imageKey, key)));
  await database
    .update(media)
    .set({ expiresAt: getUnusedImageExpiry(now) })
    .where(and(eq(media.key, key), isUnused));
}
