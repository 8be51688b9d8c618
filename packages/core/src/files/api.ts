import { z } from 'zod';
import { id } from '../api/fields';
import { problem } from '../api/problem';
import { route } from '../api/route';

export const PHOTO_MAX_EDGE = 1600;

export function photoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

export const photoApi = {
  upload: route({
    method: 'POST',
    path: '/photos',
    summary: 'Store a JPEG, PNG or WebP photo at up to 1600 px. It is private until attached to something',
    access: 'signedIn',
    uploadLimit: 15 * 1024 * 1024,
    reply: z.object({ id, url: z.string() }),
  }),
  download: route({
    method: 'GET',
    path: '/photos/:id',
    summary: 'A photo, for those who may see what it is attached to',
    access: 'signedIn',
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    reply: 'file',
  }),
};

export const photoProblems = {
  unreadable: problem(
    400,
    'not_a_photo',
    'That file is not a whole JPEG, PNG or WebP photo of up to 110 megapixels',
    '文件不是完整的 JPEG、PNG 或 WebP 照片（不超过 1.1 亿像素）',
  ),
  missing: problem(
    400,
    'photo_missing',
    'The photo was not found, or is already in use. Add it again',
    '照片不存在或已被使用，请重新添加',
  ),
};
