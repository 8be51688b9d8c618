import type { z } from 'zod';
import { Trouble } from './driver';

/** Undefined unless `text` is JSON of this shape. */
export function readJson<Shape extends z.ZodType>(shape: Shape, text: string): z.output<Shape> | undefined {
  try {
    return shape.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** The fault for an HTTP reply whose body is not the brand's. */
export function foreignReply({ status }: { status: number }): Trouble {
  return new Trouble(status === 404 ? 'unsupported' : 'unexpected');
}
