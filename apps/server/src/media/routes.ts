import { buildMediaUrl, mediaIdSchema } from '@homnay/contracts';
import { Hono } from 'hono';
import { z } from 'zod';

import { requireSession } from '../auth';
import { ApiError } from '../errors';
import { limitUploads, parseImageForm, parseInput } from '../http';
import type { Services } from '../services';
import { findPhoto, storePhoto } from './photos';

const parametersSchema = z.object({ id: mediaIdSchema.toLowerCase() });
const uploadFormSchema = parametersSchema.extend({ file: z.instanceof(Uint8Array) });

export function createMediaRoutes(services: Services): Hono {
  const { database, mediaStore } = services;
  const routes = new Hono();

  routes.post('/', requireSession(services), limitUploads(), async context => {
    const { id, file } = await parseImageForm(context, uploadFormSchema);
    await storePhoto(services, { userId: context.var.userId, id }, file);
    return context.json({ url: buildMediaUrl(id) });
  });

  routes.get('/:id', requireSession(services), async context => {
    const { id } = parseInput(parametersSchema, context.req.param());
    const jpeg = await findPhoto(database, mediaStore, { userId: context.var.userId, id });
    if (!jpeg) throw new ApiError('not_found', `The user has no media with id ${id}`);
    return context.body(jpeg, 200, { 'Content-Type': 'image/jpeg' });
  });

  return routes;
}
