import { noseDirection, type Angle } from '@semblante/domain';

/** The SVG coordinate space of the 3:4 camera frame. The paths are sized to `GUIDE_FACE`. */
export const VIEW_BOX = { width: 300, height: 400 } as const;

/** The region that contains the head and neck at every angle, in fractions of the frame. */
export const HEAD_REGION = { width: 0.82, height: 0.66, centerY: 0.455 } as const;

interface HeadPaths {
  /** One open path that starts and ends at the bottom edge of the frame. */
  silhouette: string;
  /** The jaw and the ear. */
  details: string;
  /** The eye line and the facial midline. */
  axes: string;
}

const FRONTAL: HeadPaths = {
  silhouette: `M-10 400 V358 C20 342 62 330 86 317 C98 310 103 301 104 288 C104.5 280 104.5 272 104 263
    C93 251 85 236 81.5 218 C75 216 70 198 69.5 182 C69 171 72 164 76 165
    C73 155 71 146 71 136 C71 92 104 61 150 61 C196 61 229 92 229 136 C229 146 227 155 224 165
    C228 164 231 171 230.5 182 C230 198 225 216 218.5 218 C215 236 207 251 196 263
    C195.5 272 195.5 280 196 288 C197 301 202 310 214 317 C238 330 280 342 310 358 V400`,
  details: `M104 263 C117 277 132 287 150 287 C168 287 183 277 196 263
    M76 165 C80 180 78.5 200 81.5 218 M224 165 C220 180 221.5 200 218.5 218`,
  axes: 'M150 72 V278 M87 174 H213',
};

const THREE_QUARTER: HeadPaths = {
  silhouette: `M-10 400 V372 C22 350 62 334 82 315 C97 300 102 274 102.5 250 C103 235 96 224 87 211
    C74 193 63 170 63 141 C63 94 100 61 149 61 C194 61 226 84 232.5 120 C234.5 132 236 146 236 155
    C236 163 232.5 168 232.5 175 C232.5 184 236.5 192 236.5 204 C236.5 222 229 240 224 256
    C221 266 220 275 213 281 C208 285.5 200 286.5 192 286 C189 297 189 307 194 314
    C205 327 238 335 256 349 C270 360 272 380 269 400`,
  details: `M192 286 C166 284 138 271 122 256 C114 248 109 238 106 228
    M101 180 C99 169 93 163 86 164.5 C78 166 75.5 177 78.5 188 C81 198 87 203 90 210 C93 217 100 218 102 212`,
  axes: 'M176 73 C197 92 205 130 205 174 C205 214 208 246 200 278 M112 171 Q170 177 226 174',
};

const PROFILE: HeadPaths = {
  silhouette: `M40 400 C46 368 68 344 81 318 C93 294 101 268 102.5 245 C103.5 229 94 220 82 207
    C65 189 53 168 53 141 C53 93 96 61 153 61 C190 61 217 77 228 104 C235 120 240 136 240 151
    C240 159 237 163 237.5 169 C238.5 179 250 192 257.5 203 C262 210 259 216 252 218.5
    C247 220 243.5 221 243.5 225 C243.5 229 248 232 248 235.5 C248 238.5 245 239.5 243 240.5
    C246 242 247.5 244 246.5 247 C245 251 240 252 239.5 257 C239 261 242 265 240.5 271
    C238 280 229 282.5 219 282 C206 281.5 196 282 191 291 C185 302 183 320 187 334
    C194 356 216 374 225 400`,
  details: `M206 282 C188 278 170 268 161 254 C156 246 154 238 153 229
    M158 180 C156 168 149 162 141 163.5 C131 165 127.5 176 131 187 C134 197 140 202 143 210 C146 218 155 219 157 211`,
  axes: 'M168 174 H230',
};

export const HEAD_PATHS: Record<Angle, HeadPaths> = {
  frontal: FRONTAL,
  left34: THREE_QUARTER,
  right34: THREE_QUARTER,
  leftProfile: PROFILE,
  rightProfile: PROFILE,
};

/** Every path points to the image's right. A negative `direction` mirrors it. */
export function getMirrorTransform(direction: number): string {
  return direction < 0 ? `translate(${VIEW_BOX.width} 0) scale(-1 1)` : 'scale(1 1)';
}

export function getHeadTransform(angle: Angle): string {
  return getMirrorTransform(noseDirection(angle));
}
