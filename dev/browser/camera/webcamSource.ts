import type { FrameSource } from './frames';

export async function webcamSource(): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: { ideal: 1080 } },
  });
  const video = Object.assign(document.createElement('video'), {
    autoplay: true,
    muted: true,
    playsInline: true,
    srcObject: stream,
  });
  return {
    async next() {
      if (!stream.active) throw new Error('The webcam was disconnected');
      return video.readyState >= video.HAVE_CURRENT_DATA ? video : null;
    },
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
}
