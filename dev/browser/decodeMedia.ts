import type {MediaMetadata} from '@/dev/fakes/fakeDevice';
import type {AssetRecord} from '@/dev/library/assetRecord';

async function decodeImage(fileUri: string): Promise<MediaMetadata> {
  const image = new Image();
  image.src = fileUri;
  await image.decode();
  return {
    uri: fileUri,
    width: image.naturalWidth,
    height: image.naturalHeight,
    durationMs: null,
  };
}

/** A phone's image loader draws a video's poster; a browser's needs a still. */
async function decodeVideo(fileUri: string): Promise<MediaMetadata> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = () =>
      reject(new Error(`Failed to decode fileUri=${fileUri}`));
    video.crossOrigin = 'anonymous';
    video.src = fileUri;
    video.currentTime = 0.01;
  });
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return {
    uri: canvas.toDataURL('image/jpeg'),
    videoUri: fileUri,
    width: canvas.width,
    height: canvas.height,
    durationMs: video.duration * 1000,
  };
}

export async function decodeMedia(
  fileUri: string,
  mediaType: AssetRecord['mediaType'],
): Promise<MediaMetadata> {
  const metadata = await (mediaType === 'video'
    ? decodeVideo(fileUri)
    : decodeImage(fileUri));
  const file = await (await fetch(fileUri)).blob();
  return {...metadata, fileSize: file.size};
}
