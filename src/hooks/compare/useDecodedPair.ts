import compact from 'lodash-es/compact';
import uniq from 'lodash-es/uniq';
import { useState } from 'react';
import type { LoadStatus } from '../../types/failure';

/** A picture on its way to this device. */
export interface PictureSource {
  uri: string | null;
  status: LoadStatus;
  retry(): void;
}

/** One mounted image. A side has two while the next picture decodes out of sight. */
export interface Layer {
  uri: string;
  shown: boolean;
  onLoad(): void;
  onError(): void;
}

interface Side {
  layers: Layer[];
  status: LoadStatus;
  retry(): void;
}

function useDecodedSide(source: PictureSource | null): Side {
  const [decoded, setDecoded] = useState<string | null>(null);
  const [broken, setBroken] = useState<string | null>(null);
  if (!source) {
    if (decoded) setDecoded(null);
    return { layers: [], status: 'loading', retry: () => {} };
  }

  const failed = source.status === 'failed' || (broken !== null && broken === source.uri);
  // A broken image is unmounted, so that a retry mounts and loads it afresh.
  const uris = uniq(compact([decoded, source.uri])).filter(uri => uri !== broken);
  const waiting = decoded === null ? 'loading' : 'ready';
  return {
    layers: uris.map(uri => ({
      uri,
      shown: uri === decoded,
      onLoad: () => setDecoded(uri),
      onError: () => setBroken(uri),
    })),
    status: failed ? 'failed' : waiting,
    retry: () => {
      setBroken(null);
      if (failed) source.retry();
    },
  };
}

interface DecodedPair {
  before: Layer[];
  after: Layer[];
  status: LoadStatus;
  retry(): void;
}

/** Ready once both pictures are decoded, and from then on: a new one waits behind the old. */
export function useDecodedPair(before: PictureSource, after: PictureSource | null): DecodedPair {
  const sides = [useDecodedSide(before), useDecodedSide(after)];
  const worst = (['failed', 'loading'] as const).find(status =>
    sides.some(side => side.status === status),
  );
  return {
    before: sides[0].layers,
    after: sides[1].layers,
    status: worst ?? 'ready',
    retry: () => sides.forEach(side => side.retry()),
  };
}
