import type { ReplyOf, RequestOf, Route } from '@smart-community/core/api/route';
import { photoApi } from '@smart-community/core/files/api';
import { ApiFailure } from '../domain/failure';
import { send, type Outgoing } from './http';
import { accessToken, replaceToken } from './session';

type Options = Omit<Outgoing, 'params' | 'query' | 'body'>;
export type CallArgs<R extends Route, Extra = object> =
  object extends RequestOf<R> ? [request?: RequestOf<R> & Extra] : [request: RequestOf<R> & Extra];
export type Received<R extends Route> = R['reply'] extends 'file' ? Blob : ReplyOf<R>;

/** Calls a route that core declares. A 401 gets one refresh and one more try. */
export async function call<R extends Route>(
  route: R,
  ...[request]: CallArgs<R, Options>
): Promise<Received<R>> {
  const sendWith = (token?: string): Promise<Received<R>> =>
    send(route, request ?? {}, token) as Promise<Received<R>>;
  if (route.access === 'public') return sendWith();
  const token = await accessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!(error instanceof ApiFailure) || error.status !== 401) throw error;
    return sendWith(await replaceToken(token));
  }
}

/** Uploads photos from the picker, and answers their ids in the same order. */
export function uploadPhotos(uris: string[]): Promise<string[]> {
  return Promise.all(
    uris.map(async uri => {
      const upload = await (await fetch(uri)).blob();
      return (await call(photoApi.upload, { upload })).id;
    }),
  );
}
