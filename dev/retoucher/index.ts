import { once } from 'node:events';
import type { ProjectionModel } from '../../server/src/projections/ProjectionModel';
import { retouch } from './retouch';

interface Retoucher extends ProjectionModel {
  behaviour: 'succeed' | 'refuse' | 'hang' | 'fail';
}

/** A development replacement for the generative model that warps, smooths and relights. */
export function createRetoucher(): Retoucher {
  let editCount = 0;
  const retoucher: Retoucher = {
    name: 'retoucher',
    generative: false,
    behaviour: 'succeed',
    async edit(request) {
      const { behaviour } = retoucher;
      if (behaviour === 'refuse') return null;
      if (behaviour === 'fail') throw new Error("retoucher.behaviour is 'fail'");
      if (behaviour === 'hang' && !request.signal.aborted) await once(request.signal, 'abort');
      request.signal.throwIfAborted();
      // Consecutive seeds always yield distinct strengths; two random seeds may not.
      editCount += 1;
      return retouch({ ...request, seed: editCount });
    },
  };
  return retoucher;
}
