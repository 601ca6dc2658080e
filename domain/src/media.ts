import { z } from 'zod';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_SIDE_PIXELS = 1600;

export const MEDIA_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export const mediaTypeSchema = z.enum(MEDIA_TYPES);
export type MediaType = z.infer<typeof mediaTypeSchema>;

const MEDIA_URL_PREFIX = '/media/';

/** A path on our own server, `/media/<id>`. No other URL is accepted anywhere in the API. */
export const mediaUrlSchema = z.string().regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const uploadResponseSchema = z.object({ url: mediaUrlSchema });
export const mediaMetadataSchema = z.object({ mimeType: mediaTypeSchema, sizeBytes: z.int() });

export function getMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}
