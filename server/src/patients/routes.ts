import { newPatientSchema, patientChangesSchema, patientQuerySchema } from '@semblante/domain';
import { Router, type Response } from 'express';
import { writeAsAccount } from '../accounts/accountWrite';
import { practitionerOf } from '../accounts/authenticate';
import type { Dependencies } from '../dependencies';
import { idParam } from '../http/idParam';
import { readPatient } from './patientView';
import { searchPatients, suggestPatients } from './search';
import { createPatient, deletePatient, updatePatient } from './writePatient';

export function patientRoutes({ db }: Dependencies): Router {
  const router = Router();

  async function create(res: Response, body: unknown): Promise<void> {
    const patient = newPatientSchema.parse(body);
    const { id } = practitionerOf(res);
    res.status(201).json(await writeAsAccount(db, id, write => createPatient(write, patient)));
  }

  router.get('/patients', async (req, res) => {
    const { q, ...page } = patientQuerySchema.parse(req.query);
    res.json(await searchPatients(db, practitionerOf(res).id, q, page));
  });

  router.get('/patients/suggest', async (req, res) => {
    const { q } = patientQuerySchema.parse(req.query);
    res.json({ items: await suggestPatients(db, practitionerOf(res).id, q), next: null });
  });

  router.get('/patients/:id', async (req, res) => {
    res.json(await readPatient(db, practitionerOf(res).id, idParam(req)));
  });

  router.post('/patients', (req, res) => create(res, req.body));
  router.post('/patients/:id', (req, res) => create(res, { ...req.body, id: idParam(req) }));

  router.put('/patients/:id', async (req, res) => {
    const changes = patientChangesSchema.parse(req.body);
    const { id } = practitionerOf(res);
    res.json(await writeAsAccount(db, id, write => updatePatient(write, idParam(req), changes)));
  });

  router.delete('/patients/:id', async (req, res) => {
    await writeAsAccount(db, practitionerOf(res).id, write => deletePatient(write, idParam(req)));
    res.sendStatus(204);
  });

  return router;
}
