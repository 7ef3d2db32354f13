import type { AxiosInstance } from 'axios';
import type { TokenKeeper } from '../createTokenKeeper';

export function sendToken(http: AxiosInstance, keeper: TokenKeeper): void {
  http.interceptors.request.use(config => {
    config.headers.setAuthorization(keeper.authorization());
    return config;
  });
}
