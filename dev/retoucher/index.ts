import { once } from 'node:events';
import type { ProjectionModel } from '../../server/src/projections/ProjectionModel';
import { retouch } from './retouch';

export interface Retoucher extends ProjectionModel {
  behaviour: 'succeed' | 'refuse' | 'hang' | 'fail';
}

/** Stands in for the generative model, with the tools of a photo retoucher. */
export function createRetoucher(): Retoucher {
  const retoucher: Retoucher = {
    name: 'retoucher',
    generative: false,
    behaviour: 'succeed',
    async edit(request) {
      const { behaviour } = retoucher;
      if (behaviour === 'refuse') return null;
      if (behaviour === 'fail') throw new Error('The retoucher is set to fail');
      if (behaviour === 'hang' && !request.signal.aborted) await once(request.signal, 'abort');
      request.signal.throwIfAborted();
      return retouch(request);
    },
  };
  return retoucher;
}
