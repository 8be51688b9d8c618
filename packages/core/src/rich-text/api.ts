import { z } from 'zod';
import { text } from '../api/fields';
import { route } from '../api/route';

export const MAX_RICH_TEXT = 20_000;

/** What staff type: Markdown, HTML or a mix. */
export const richTextInput = text(MAX_RICH_TEXT);

export const richTextFields = {
  /** Sanitised HTML. */
  body: z.string(),
  /** What was typed, for those who may edit it. */
  source: z.string().nullable(),
};

export const richTextApi = {
  preview: route({
    method: 'POST',
    path: '/rich-text/preview',
    summary: 'The HTML that readers would get for this Markdown or HTML',
    access: 'content.manage',
    body: z.object({ body: richTextInput }),
    reply: z.object({ body: z.string() }),
    unaudited: true,
  }),
};
