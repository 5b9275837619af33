import { CAMPAIGN_ROUTES, DAY_MS, MEDIA_ROUTES } from '@lucerna/contract';
import sharp, { type Sharp } from 'sharp';
import { expect, test } from 'vitest';

import { advanceClock } from '../../../tests/support/clock';
import {
  createImage,
  createUploadForm,
  downloadImage,
  seedCampaign,
  uploadImage,
} from '../../../tests/support/parish-content';
import { createTestParish, expectErrorResponse, setUpTestServer } from '../../../tests/support/test-server';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const TOO_LARGE_MESSAGE = 'Choose an image of at most 15 MB and 60 megapixels';

const server = await setUpTestServer();
const parish = await createTestParish(server);
const jpegContent = await createImage(800, 800).jpeg().toBuffer();

function sendUpload(body: unknown) {
  return parish.admin.sendRequest(MEDIA_ROUTES.uploadMedia, { body });
}

async function storeImage(image: Sharp) {
  return sharp(
    (await downloadImage(server, await uploadImage(parish.admin, await image.toBuffer()))).content,
  );
}

test('a photo is rotated upright, resized and stored without metadata', async () => {
  const photo = createImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Teresa Walsh' }, IFD3: { GPSLatitude: '42/1 21/1 36/1' } })
    .jpeg();

  const { format, width, height, exif, icc, orientation } = await (await storeImage(photo)).metadata();

  expect({ format, width, height, exif, icc, orientation }).toEqual({
    format: 'jpeg',
    width: 1200,
    height: 1600,
  });
});

test.each([
  ['PNG', createImage().png()],
  ['16-bit PNG', createImage().toColorspace('rgb16').png()],
  ['WebP', createImage().webp()],
  ['GIF', createImage().gif()],
  ['CMYK JPEG', createImage().toColorspace('cmyk').jpeg()],
])('a small %s keeps its size and becomes an sRGB JPEG, whatever its file name', async (_format, image) => {
  expect(await (await storeImage(image)).metadata()).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    width: 40,
    height: 20,
  });
});

test('transparency becomes white', async () => {
  const storedImage = await storeImage(createImage(1, 1, 'transparent').png());
  expect([...(await storedImage.raw().toBuffer())]).toEqual([255, 255, 255]);
});

test('an image is served without a token, with cache headers', async () => {
  expect((await downloadImage(server, await uploadImage(parish.admin))).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=31536000, immutable',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7\n%%EOF'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a truncated JPEG', jpegContent.subarray(0, jpegContent.length / 2)],
])('%s is refused as not a picture', async (_description, content) => {
  expect(await sendUpload(createUploadForm(content))).toMatchObject({
    status: 400,
    body: { fields: { file: expect.stringContaining('Choose a JPEG, PNG, WebP or GIF image') } },
  });
});

test.each([
  ['no body', undefined],
  ['a JSON body', { file: 'photo.jpg' }],
  ['a form without a file', new FormData()],
])('%s is refused', async (_description, body) => {
  await expectErrorResponse(sendUpload(body), 400, 'Send one image as the multipart field "file"');
});

test('the size limit is 15 MB', async () => {
  const createPaddedForm = (byteCount: number) => createUploadForm(Buffer.concat([jpegContent], byteCount));

  expect((await sendUpload(createPaddedForm(MAX_UPLOAD_BYTES))).status).toBe(200);
  for (const byteCount of [MAX_UPLOAD_BYTES + 1, 3 * MAX_UPLOAD_BYTES])
    await expectErrorResponse(sendUpload(createPaddedForm(byteCount)), 413, TOO_LARGE_MESSAGE);
});

test('an image that declares more than 60 megapixels is refused', async () => {
  const content = Buffer.from(jpegContent);
  const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(6001, frameHeaderOffset + 5);
  content.writeUInt16BE(10_000, frameHeaderOffset + 7);

  await expectErrorResponse(sendUpload(createUploadForm(content)), 413, TOO_LARGE_MESSAGE);
});

test('an image is deleted a day after no campaign uses it', async () => {
  const keys = await Promise.all([1, 2, 3].map(() => uploadImage(parish.admin)));
  const [, replacedKey, sharedKey] = keys;
  await seedCampaign(parish, { imageKey: sharedKey });
  for (const imageKey of [replacedKey, sharedKey]) {
    const { id } = await seedCampaign(parish, { imageKey });
    await parish.admin.callRoute(CAMPAIGN_ROUTES.updateCampaign, {
      params: { id },
      body: { imageKey: null },
    });
  }

  advanceClock(server, DAY_MS);
  await server.runJobs();

  const images = await Promise.all(keys.map((key) => downloadImage(server, key)));
  expect(images.map(({ status }) => status)).toEqual([404, 404, 200]);
});
