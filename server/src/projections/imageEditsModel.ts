import { Agent } from 'node:https';
import { LIMITS } from '@semblante/domain';
import axios, { type AxiosError } from 'axios';
import { z } from 'zod';
import { outboundTls } from '../tls/policy';
import { ModelError } from './ModelError';
import type { ModelRequest, ProjectionModel } from './ProjectionModel';

interface ImageEditsSettings {
  /** The server's https address, with or without its `/v1` or `/v1/images/edits`. */
  url: string;
  /** The name under which that server offers the model. */
  name: string;
  apiKey?: string;
  /** A private certificate authority, in PEM, trusted beside the public ones. */
  ca?: string;
}

const MOST_REPLY_BYTES = 2 * LIMITS.imageBytes;

const pictureReply = z.object({ data: z.array(z.object({ b64_json: z.string() })).min(1) });
const moderationReply = z.object({
  error: z.object({ code: z.enum(['moderation_blocked', 'content_policy_violation']) }),
});

function editsEndpoint(address: string): string {
  const url = new URL(address);
  if (url.protocol !== 'https:') throw new Error("The model's address must start with https://");
  url.pathname = url.pathname.replace(/(\/v1(\/images\/edits)?)?\/*$/, '/v1/images/edits');
  return url.href;
}

// There is no mask: each server names it differently, and SGLang rejects one.
function editForm(model: string, { picture, face, prompt, seed }: ModelRequest): FormData {
  const form = new FormData();
  form.set('image', new Blob([new Uint8Array(picture)], { type: 'image/png' }), 'face.png');
  // sd-server has no seed field: it takes this tag out of the prompt.
  form.set('prompt', `${prompt} <sd_cpp_extra_args>{"seed":${seed}}</sd_cpp_extra_args>`);
  form.set('seed', String(seed));
  form.set('model', model);
  form.set('n', '1');
  form.set('size', `${face.width}x${face.height}`);
  form.set('output_format', 'png');
  form.set('response_format', 'b64_json');
  return form;
}

/** The client of a self-hosted server that answers `POST /v1/images/edits`. */
export function createImageEditsModel(settings: ImageEditsSettings): ProjectionModel {
  const endpoint = editsEndpoint(settings.url);
  const client = axios.create({
    adapter: 'http',
    httpsAgent: new Agent(outboundTls(settings.ca)),
    headers: settings.apiKey ? { Authorization: `Bearer ${settings.apiKey}` } : {},
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MOST_REPLY_BYTES,
    validateStatus: null,
  });

  return {
    name: settings.name,
    generative: true,
    async edit(request) {
      const { status, data } = await client
        .post<unknown>(endpoint, editForm(settings.name, request), { signal: request.signal })
        .catch(({ code = 'REQUEST_FAILED' }: AxiosError) => {
          // The original error holds the request, with the face and the key.
          throw new ModelError(code);
        });
      if (moderationReply.safeParse(data).success) return null;
      if (status !== 200) throw new ModelError(`STATUS_${status}`);
      const reply = pictureReply.safeParse(data);
      if (!reply.success) throw new ModelError('NO_PICTURE');
      return Buffer.from(reply.data.data[0].b64_json, 'base64');
    },
  };
}
