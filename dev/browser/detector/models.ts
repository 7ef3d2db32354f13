import type { Detection, FaceDetection } from '@mediapipe/face_detection';
import finderScript from '@mediapipe/face_detection/face_detection.js?url';
import finderGraph from '@mediapipe/face_detection/face_detection_short.binarypb?url&no-inline';
import finderWeights from '@mediapipe/face_detection/face_detection_short_range.tflite?url';
import finderLoader from '@mediapipe/face_detection/face_detection_solution_simd_wasm_bin.js?url';
import finderWasm from '@mediapipe/face_detection/face_detection_solution_simd_wasm_bin.wasm?url';
import type { FaceMesh, NormalizedLandmark } from '@mediapipe/face_mesh';
import meshGraph from '@mediapipe/face_mesh/face_mesh.binarypb?url&no-inline';
import meshScript from '@mediapipe/face_mesh/face_mesh.js?url';
import meshWeights from '@mediapipe/face_mesh/face_mesh_solution_packed_assets.data?url';
import meshWeightsLoader from '@mediapipe/face_mesh/face_mesh_solution_packed_assets_loader.js?url';
import meshLoader from '@mediapipe/face_mesh/face_mesh_solution_simd_wasm_bin.js?url';
import meshWasm from '@mediapipe/face_mesh/face_mesh_solution_simd_wasm_bin.wasm?url';

declare global {
  interface Window {
    FaceDetection: typeof FaceDetection;
    FaceMesh: typeof FaceMesh;
  }
}

export interface Models {
  findFaces(image: HTMLCanvasElement): Promise<Detection[]>;
  /** Starts from where the face was in the last picture it was given. */
  fitMesh(image: HTMLCanvasElement): Promise<NormalizedLandmark[] | null>;
  forgetLastFace(): void;
}

// Every file comes from our own origin.
const URLS: Record<string, string> = {
  'face_detection_short.binarypb': finderGraph,
  'face_detection_short_range.tflite': finderWeights,
  'face_detection_solution_simd_wasm_bin.js': finderLoader,
  'face_detection_solution_simd_wasm_bin.wasm': finderWasm,
  'face_mesh.binarypb': meshGraph,
  'face_mesh_solution_packed_assets.data': meshWeights,
  'face_mesh_solution_packed_assets_loader.js': meshWeightsLoader,
  'face_mesh_solution_simd_wasm_bin.js': meshLoader,
  'face_mesh_solution_simd_wasm_bin.wasm': meshWasm,
};
const locateFile = (name: string): string => URLS[name];

// The same results on every machine, with or without a graphics card.
const ON_CPU = { useCpuInference: true };

/** Both packages are classic scripts that define a global. */
const runScript = (src: string): Promise<unknown> =>
  new Promise((onload, reject) => {
    const onerror = (): void => reject(new Error(`Could not load ${src}`));
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });

interface Solution<Results> {
  onResults(listener: (results: Results) => void): void;
  send(inputs: { image: HTMLCanvasElement }): Promise<void>;
}

async function run<Results>(
  solution: Solution<Results>,
  image: HTMLCanvasElement,
): Promise<Results | undefined> {
  let latest: Results | undefined;
  solution.onResults(results => {
    latest = results;
  });
  await solution.send({ image });
  return latest;
}

export async function loadModels(): Promise<Models> {
  await Promise.all([finderScript, meshScript].map(runScript));

  // Initialized sequentially, because the two WASM loaders share a global and abort if concurrent.
  const faceDetection = new window.FaceDetection({ locateFile });
  faceDetection.setOptions({ model: 'short', minDetectionConfidence: 0.5, ...ON_CPU });
  await faceDetection.initialize();
  const faceMesh = new window.FaceMesh({ locateFile });
  // Without `refineLandmarks`, full lips are undersized or detected as an open mouth.
  faceMesh.setOptions({ maxNumFaces: 1, refineLandmarks: true, ...ON_CPU });
  await faceMesh.initialize();

  return {
    findFaces: async image => (await run(faceDetection, image))?.detections ?? [],
    fitMesh: async image => (await run(faceMesh, image))?.multiFaceLandmarks[0] ?? null,
    forgetLastFace: () => faceMesh.reset(),
  };
}
