import { idSchema } from '@semblante/domain';
import type { Request } from 'express';
import { z } from 'zod';

const paramsSchema = z.record(z.string(), idSchema);

export const idParam = (req: Request, name = 'id'): string => paramsSchema.parse(req.params)[name];
