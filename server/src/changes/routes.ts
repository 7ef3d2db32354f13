import { Router } from 'express';
import { z } from 'zod';
import { practitionerOf } from '../accounts/authenticate';
import type { Dependencies } from '../dependencies';
import { listChanges } from './listChanges';

const REVISION = /^\d{1,9}$/;
const querySchema = z.object({ since: z.string().regex(REVISION).transform(Number).optional() });

export const changeRoutes = ({ db }: Dependencies): Router =>
  Router().get('/changes', async (req, res) => {
    const { since } = querySchema.parse(req.query);
    res.json(await listChanges(db, practitionerOf(res).id, since));
  });
