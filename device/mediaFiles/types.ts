import type { Media } from '@/models/media';

/** The columns of a media row that identify its file within a store. */
export type MediaFile = Pick<Media, 'id' | 'mimeType'>;
