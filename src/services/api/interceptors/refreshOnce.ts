import type { AxiosInstance } from 'axios';
import type { TokenKeeper } from '../createTokenKeeper';
import { serverErrorIn } from '../serverError';

/** Repeats a request once, with a new token, when our server says that the old one has expired. */
export function refreshOnce(http: AxiosInstance, keeper: TokenKeeper): void {
  http.interceptors.response.use(async response => {
    const { config } = response;
    const error = serverErrorIn(response);
    if (error?.code === 'unauthorized' && !config.repeated) {
      // A slow reply can be about a token that another request has already replaced.
      if (config.headers.Authorization === keeper.authorization()) await keeper.refresh();
      return http.request({ ...config, repeated: true });
    }
    keeper.noteRefusal(error);
    return response;
  });
}
