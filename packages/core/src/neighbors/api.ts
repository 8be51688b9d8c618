import { z } from 'zod';
import { because, done, id, instant, optionalText, requestId, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';

export const MAX_POST_IMAGES = 9;
export const REPORTS_TO_HIDE = 3;

function postOf(
  image: z.ZodType<string, string>,
): z.ZodType<
  { text: string; images: string[]; requestId?: string | undefined },
  { text?: string; images?: string[]; requestId?: string | undefined }
> {
  return z
    .object({
      text: optionalText(2000).default(''),
      images: z.array(image).max(MAX_POST_IMAGES).default([]),
      requestId,
    })
    .refine(
      post => post.text !== '' || post.images.length > 0,
      because('Write something or add a photo', '请填写内容或添加照片', ['text']),
    );
}

/** A post as the form holds it, before its photos are uploaded. */
export const postDraft = postOf(z.string());
export const commentInput = z.object({ text: text(500), requestId });

const written = { id, userId: id, authorName: z.string(), text: z.string(), createdAt: instant };

const postSchema = z.object({
  ...written,
  /** Photo URLs. Each also has a thumbnail. */
  images: z.array(z.string()),
  likes: z.number(),
  comments: z.number(),
  /** Those that staff have not yet reviewed. */
  reports: z.number(),
  hidden: z.boolean(),
  likedByMe: z.boolean(),
  reportedByMe: z.boolean(),
});
export type Post = z.output<typeof postSchema>;

const commentSchema = z.object({ ...written, postId: id });
export type PostComment = z.output<typeof commentSchema>;

export const postApi = {
  list: route({
    method: 'GET',
    path: '/posts',
    summary: 'The neighbors’ feed, newest first, without hidden posts',
    access: 'member',
    query: pageQuery,
    reply: pageOf(postSchema),
  }),
  get: route({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post. Only moderators see a hidden one',
    access: 'member',
    reply: postSchema,
  }),
  create: route({
    method: 'POST',
    path: '/posts',
    summary: 'Post text and up to nine images, given as the ids of uploaded photos',
    access: 'member',
    body: postOf(id),
    reply: postSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete one’s own post, or as a moderator anyone’s',
    access: 'member',
    reply: done,
  }),
  like: route({
    method: 'POST',
    path: '/posts/:id/like',
    summary: 'Like a post. Each person counts once',
    access: 'member',
    reply: postSchema,
  }),
  unlike: route({
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take back a like',
    access: 'member',
    reply: postSchema,
  }),
  report: route({
    method: 'POST',
    path: '/posts/:id/report',
    summary: 'Report a post. Reports from three different people hide it until staff review it',
    access: 'member',
    reply: z.object({ reports: z.number(), hidden: z.boolean() }),
  }),
  hidden: route({
    method: 'GET',
    path: '/hidden-posts',
    summary: 'The posts that await review, oldest first',
    access: 'posts.moderate',
    query: pageQuery,
    reply: pageOf(postSchema),
  }),
  restore: route({
    method: 'POST',
    path: '/posts/:id/restore',
    summary: 'Put a post back in the feed. Those who reported it cannot report it again',
    access: 'posts.moderate',
    reply: postSchema,
  }),
};

export const commentApi = {
  list: route({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'A post’s comments, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(commentSchema),
  }),
  create: route({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'member',
    body: commentInput,
    reply: commentSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete one’s own comment, or as a moderator anyone’s',
    access: 'member',
    reply: done,
  }),
};
