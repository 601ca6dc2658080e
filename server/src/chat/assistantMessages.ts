import { buffer } from 'node:stream/consumers';
import { getMediaId, removeCitationMarkers, type ChatRequest } from '@primed/domain';
import type { Database } from '../database/tables';
import { ApiError } from '../errors';
import { getReadableMedia, listReadableMedia, type Media } from '../media/mediaAccess';
import type { MediaStorage } from '../media/mediaStorage';
import type { AssistantMessage } from './assistantClient';

export const MAX_REQUEST_IMAGE_BYTES = 12 * 1024 * 1024;
const MAX_REQUEST_IMAGE_COUNT = 6;

/** Returns the images that the model gets: all of the question's, then the newest earlier ones that fit the limits. */
export async function selectImages(
  database: Database,
  userId: string,
  request: ChatRequest,
): Promise<Media[]> {
  const images = await Promise.all(
    [...new Set(request.imageUrls)].map((url) => getReadableMedia(database, userId, url)),
  );
  if (!images.every(isJpeg))
    throw new ApiError(415, 'unsupported_media_type', 'imageUrls must refer to JPEG files');
  if (sumSizeBytes(images) > MAX_REQUEST_IMAGE_BYTES) {
    throw new ApiError(
      413,
      'payload_too_large',
      `The files of imageUrls exceed ${MAX_REQUEST_IMAGE_BYTES} bytes`,
    );
  }

  const earlierIds = request.previousMessages
    .filter((message) => message.role === 'user')
    .flatMap((message) => message.imageUrls)
    .filter((url) => !request.imageUrls.includes(url))
    .map(getMediaId);
  const earlierImages = (await listReadableMedia(database, userId, earlierIds)).filter(isJpeg);
  earlierImages.sort((first, second) => earlierIds.lastIndexOf(second.id) - earlierIds.lastIndexOf(first.id));
  for (const image of earlierImages) {
    if (sumSizeBytes([...images, image]) <= MAX_REQUEST_IMAGE_BYTES) images.push(image);
  }
  return images.slice(0, MAX_REQUEST_IMAGE_COUNT);
}

/** Builds the conversation for the model. Each of `images` goes with the last question that has its URL. */
export async function buildAssistantMessages(
  mediaStorage: MediaStorage,
  request: ChatRequest,
  images: Media[],
): Promise<AssistantMessage[]> {
  const messages = [
    ...request.previousMessages,
    { role: 'user' as const, text: request.text, imageUrls: request.imageUrls },
  ];
  const findLastQuestion = (url: string): unknown =>
    messages.findLast(({ role, imageUrls }) => role === 'user' && imageUrls.includes(url));

  return Promise.all(
    messages.map(async (message) => {
      const { role, text } = message;
      // The markers of an earlier answer refer to that answer's sources, which were numbered differently.
      if (role === 'assistant') return { role, text: removeCitationMarkers(text), jpegImages: [] };

      const messageImages = [...new Set(message.imageUrls)]
        .filter((url) => findLastQuestion(url) === message)
        .flatMap((url) => images.find((image) => image.id === getMediaId(url)) ?? []);
      const jpegImages = await Promise.all(
        messageImages.map(async (image) => buffer(await mediaStorage.readFile(image.storageKey))),
      );
      return { role, text, jpegImages };
    }),
  );
}

export function sumSizeBytes(images: Media[]): number {
  return images.reduce((sum, image) => sum + image.sizeBytes, 0);
}

function isJpeg(media: Media): boolean {
  return media.mimeType === 'image/jpeg';
}
