import { z } from 'zod';
import { because, done, id, requestId, text, typedNumber } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { route } from '../api/route';
import { isLoopback } from '../server-address';

export const MAX_LESSONS = 50;

/** What the player's page posts to the app. */
export type PlayerSignal = 'ready' | 'ended' | 'failed';

// Phones refuse plain HTTP. React Native's URL class is partial, so this does not rely on it.
function isVideoAddress(address: string): boolean {
  if (/[\s\\]/.test(address)) return false;
  const [, scheme, host = ''] = /^(https?):\/\/([a-z\d.-]+)(:\d{1,5})?\//i.exec(address) ?? [];
  return scheme ? scheme.length === 'https'.length || isLoopback(host) : /^\/[^/]/.test(address);
}

const lessonInput = z.object({
  /** Names the lesson that this one was, so that progress follows it. */
  id: id.optional(),
  title: text(100),
  videoUrl: text(2000).refine(
    isVideoAddress,
    because('Give the https:// address of a video file', '请填写视频文件的 https:// 地址'),
  ),
  minutes: typedNumber(z.number().int().positive().max(600)),
});
export type LessonInput = z.output<typeof lessonInput>;

export const courseInput = z.object({
  title: text(100),
  lessons: z.array(lessonInput).min(1).max(MAX_LESSONS),
});

const lessonSchema = z.object({ id, title: z.string(), videoUrl: z.string(), minutes: z.int() });
export type Lesson = z.output<typeof lessonSchema>;

/** The positions, from 0, of the lessons that the caller has finished. */
const doneLessons = z.array(z.int());
const courseHeading = z.object({ id, communityId: id, title: z.string() });

const courseSchema = courseHeading.extend({ lessons: z.array(lessonSchema), doneLessons });
export type Course = z.output<typeof courseSchema>;

const courseSummarySchema = courseHeading.extend({
  lessonCount: z.int(),
  doneCount: z.int(),
  minutes: z.int(),
});

export const courseApi = {
  list: route({
    method: 'GET',
    path: '/courses',
    summary: 'The courses with the caller’s progress, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(courseSummarySchema),
  }),
  get: route({
    method: 'GET',
    path: '/courses/:id',
    summary: 'A course’s lessons, and which the caller has finished',
    access: 'member',
    reply: courseSchema,
  }),
  setProgress: route({
    method: 'PUT',
    path: '/courses/:id/lessons/:lessonId/progress',
    summary: 'Mark a lesson as finished, or not',
    access: 'member',
    body: z.object({ done: z.boolean() }),
    reply: z.object({ userId: id, courseId: id, doneLessons }),
  }),
  openPlayer: route({
    method: 'POST',
    path: '/courses/:id/lessons/:lessonId/player',
    summary: 'A short-lived path to the lesson’s player, for a webview that sends no token',
    access: 'member',
    reply: z.object({ path: z.string() }),
  }),
  player: route({
    method: 'GET',
    path: '/lesson-player/:key',
    summary: 'The page that plays a lesson',
    access: 'public',
    reply: 'file',
  }),
  create: route({
    method: 'POST',
    path: '/courses',
    summary: 'Publish a course',
    access: 'content.manage',
    body: courseInput.extend({ requestId }),
    reply: courseSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/courses/:id',
    summary: 'Change a course. Progress stays with each lesson that keeps its id',
    access: 'content.manage',
    body: courseInput,
    reply: courseSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/courses/:id',
    summary: 'Delete a course and everyone’s progress in it',
    access: 'content.manage',
    reply: done,
  }),
};
