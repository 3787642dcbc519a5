import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type SourceLoadEventPayload, type VideoPlayer } from 'expo-video';

const LOAD_TIMEOUT_MS = 20_000;
const THUMBNAIL_WIDTH = 640;
/** Many videos open on a black frame. */
const THUMBNAIL_POSITION_FRACTION = 0.1;

export interface MediaInfo {
  durationMs: number;
  hasVideo: boolean;
  /** A temporary JPEG of one frame. */
  thumbnailUri: string | null;
}

/** Resolves to null on an error or a timeout. The two events arrive in either order. */
function waitUntilPlayable(player: VideoPlayer): Promise<SourceLoadEventPayload | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
    let source: SourceLoadEventPayload | null = null;

    function checkStatus() {
      const hasFailed = player.status === 'error';
      if (!hasFailed && !(source && player.status === 'readyToPlay')) return;
      clearTimeout(timer);
      resolve(hasFailed ? null : source);
    }

    player.addListener('statusChange', checkStatus);
    player.addListener('sourceLoad', (payload) => {
      source = payload;
      checkStatus();
    });
  });
}

async function saveThumbnail(player: VideoPlayer): Promise<string | null> {
  const [frame] = await player.generateThumbnailsAsync(
    [player.duration * THUMBNAIL_POSITION_FRACTION],
    { maxWidth: THUMBNAIL_WIDTH },
  );
  if (!frame) return null;
  const image = await ImageManipulator.manipulate(frame).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

/** Loads an audio or video file in a player without a view. Returns null if the phone cannot play it. */
export async function probeMedia(uri: string): Promise<MediaInfo | null> {
  const player = createVideoPlayer(uri);
  try {
    const source = await waitUntilPlayable(player);
    if (!source || !(player.duration > 0)) return null;
    const hasVideo = source.availableVideoTracks.length > 0;
    return {
      durationMs: Math.round(player.duration * 1000),
      hasVideo,
      // A video whose frames cannot be extracted still plays, and gets an icon instead.
      thumbnailUri: hasVideo ? await saveThumbnail(player).catch(() => null) : null,
    };
  } finally {
    player.release();
  }
}
