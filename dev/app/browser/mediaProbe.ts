import type { MediaInfo } from '@/services/mediaProbe';

const THUMBNAIL_WIDTH = 640;
const THUMBNAIL_POSITION_FRACTION = 0.1;

/** Resolves to false if the element fails first. */
function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<boolean> {
  return new Promise((resolve) => {
    video.addEventListener(eventName, () => resolve(true), { once: true });
    video.addEventListener('error', () => resolve(false), { once: true });
  });
}

async function captureThumbnail(video: HTMLVideoElement): Promise<string | null> {
  video.currentTime = video.duration * THUMBNAIL_POSITION_FRACTION;
  if (!(await waitForEvent(video, 'seeked'))) return null;
  const canvas = document.createElement('canvas');
  canvas.width = THUMBNAIL_WIDTH;
  canvas.height = (THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

/** expo-video's web player loads nothing without a view, and has no thumbnails. */
export async function probeBrowserMedia(uri: string): Promise<MediaInfo | null> {
  const video = Object.assign(document.createElement('video'), { preload: 'auto', src: uri });
  if (!(await waitForEvent(video, 'loadeddata')) || !Number.isFinite(video.duration)) return null;
  const hasVideo = video.videoWidth > 0;
  return {
    durationMs: Math.round(video.duration * 1000),
    hasVideo,
    thumbnailUri: hasVideo ? await captureThumbnail(video) : null,
  };
}
