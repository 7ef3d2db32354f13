import type { FrameSource } from './frames';

export async function openWebcamSource(): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: { ideal: 1080 } },
  });
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    srcObject: stream,
  });
  // Chromium ignores `autoplay` on a muted video that is not in the document.
  await video.play();
  return {
    async next() {
      if (!stream.active) throw new Error(`Webcam stream ${stream.id} is inactive`);
      return video.readyState >= video.HAVE_CURRENT_DATA ? video : null;
    },
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
}
