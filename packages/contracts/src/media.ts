import { z } from 'zod';

const MEDIA_PATH_PREFIX = '/media/';

export const mediaIdSchema = z.uuid();

/** A path relative to the API's address, so that records survive a change of that address. */
export const mediaUrlSchema = z.string().regex(/^\/media\/[\da-f-]{36}$/);

/** Response of `POST /media`, whose multipart body has the fields `id` and `file`. */
export const mediaUploadResponseSchema = z.object({ url: mediaUrlSchema });

export function buildMediaUrl(mediaId: string): string {
  return MEDIA_PATH_PREFIX + mediaId;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_PATH_PREFIX.length);
}
