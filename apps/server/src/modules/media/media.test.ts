import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { mediaEndpoints } from '@qamariya/contracts/media';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  advanceClock,
  createAccount,
  DAY_SECONDS,
  drawFace,
  drawIdCard,
  drawVideo,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let owner;
let idCard;

beforeAll(async () => {
  owner = await createAccount(server);
  idCard = await drawIdCard('1234567');
});

function encodeBox(type, content) {
  const size = Buffer.alloc(4);
  size.writeUInt32BE(content.length + 8);
  return Buffer.concat([size, Buffer.from(type), content]);
}

/** Phones write the `moov` box after the media data. */
function encodeMp4(seconds) {
  const header = Buffer.alloc(100);
  header.writeUInt32BE(600, 12);
  header.writeUInt32BE(seconds * 600, 16);
  return Buffer.concat([
    encodeBox('ftyp', Buffer.from('mp42\0\0\0\0isom')),
    encodeBox('mdat', Buffer.alloc(500)),
    encodeBox('moov', encodeBox('mvhd', header)),
  ]);
}

const uploadPhoto = (file) => owner.call(mediaEndpoints.uploadIdentityPhoto, { file });
const uploadVideo = (file) => owner.call(mediaEndpoints.uploadVideo, { file });

describe('identity photos', () => {
  it.each([
    ['a good photo', (image) => image, []],
    ['a dark photo', (image) => image.linear(0.2), ['dark']],
    ['a blurred photo', (image) => image.blur(5), ['blurred']],
    ['a small photo', (image) => image.resize(300), ['small']],
  ])('reports the issues of %s', async (_name, degrade, expectedIssues) => {
    const { issues } = await uploadPhoto(await degrade(sharp(idCard)).toBuffer());
    expect(issues).toEqual(expectedIssues);
  });

  it('refuses a file that is not a photo', async () => {
    await expect(uploadPhoto(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({
      code: 'unsupported_photo',
    });
  });
});

describe('videos', () => {
  it.each([
    ['WebM', async () => drawVideo(await drawFace(), 5)],
    ['MP4', () => encodeMp4(5)],
  ])('returns a short %s video unchanged', async (_name, createVideo) => {
    const video = await createVideo();
    const content = await owner.call(mediaEndpoints.getDocument, {
      params: await uploadVideo(video),
    });
    expect(Buffer.from(content)).toEqual(video);
  });

  it.each([
    ['a long WebM video', async () => drawVideo(await drawFace(), 30), 'invalid_video_duration'],
    ['a single frame', async () => drawVideo(await drawFace(), 0), 'invalid_video_duration'],
    ['a long MP4 video', () => encodeMp4(30), 'invalid_video_duration'],
    ['a truncated MP4 video', () => encodeMp4(5).subarray(0, 200), 'unsupported_video'],
    ['a photo', () => idCard, 'unsupported_video'],
    ['a file over the size limit', () => Buffer.alloc(15_000_001), 'payload_too_large'],
  ])('refuses %s', async (_name, createFile, code) => {
    await expect(uploadVideo(await createFile())).rejects.toMatchObject({ code });
  });
});

describe('private files', () => {
  it('stores a file encrypted', async () => {
    const { id } = await uploadVideo(encodeMp4(5));
    const directory = join(server.options.fileDirectory, id);
    const [filename] = await readdir(directory);
    expect((await readFile(join(directory, filename))).includes('ftyp')).toBe(false);
  });

  it('hides a file from another customer', async () => {
    const otherAccount = await createAccount(server);
    await expect(
      otherAccount.call(mediaEndpoints.getDocument, { params: await uploadPhoto(idCard) })
    ).rejects.toMatchObject({ status: 404 });
  });

  it('forbids caching', async () => {
    const { id } = await uploadPhoto(idCard);
    const response = await fetch(`${server.url}/media/documents/${id}`, {
      headers: { Authorization: `Bearer ${owner.token}` },
    });
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  it('deletes an abandoned upload after two days', async () => {
    const { id } = await uploadPhoto(idCard);
    await advanceClock(server, 2 * DAY_SECONDS);
    expect(await readdir(server.options.fileDirectory)).not.toContain(id);
  });
});
