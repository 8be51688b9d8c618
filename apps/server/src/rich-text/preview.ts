import { richTextApi } from '@smart-community/core/rich-text/api';
import type { Server } from '../platform/server';
import { renderRichText } from './render';

export function addPreviewRoute({ router }: Server): void {
  router.add(richTextApi.preview, async ({ body }) => ({ body: (await renderRichText(body.body)).body }));
}
