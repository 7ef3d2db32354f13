import 'axios';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** A field that our server's JSON reply has. Without one, the reply must be empty. */
    expects?: string;
    /** A photo in the `FileStore`, sent beside the JSON body as a multipart form. */
    uploadFrom?: string;
    /** Where in the `FileStore` the replied picture goes. */
    downloadTo?: string;
    /** Set on the one repeat that follows a token refresh. */
    repeated?: boolean;
  }
}
