/** Under the documents directory. It has one subdirectory for each analysis, named by its id. */
export const ANALYSES_DIRECTORY_NAME = 'analyses';

export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

/** AVFoundation selects its parser by extension; every other container is stored as "mp4". */
const PRESERVED_EXTENSION_PATTERN = /\.(mov|m4v|3gp)$/i;

const VIDEO_BASE_NAME = 'video';

/** The name is generated because expo-video on Android does not percent-decode file URIs. */
export function getVideoFileName(sourceUri: string): string {
  const extension = PRESERVED_EXTENSION_PATTERN.exec(sourceUri)?.[1] ?? 'mp4';
  return `${VIDEO_BASE_NAME}.${extension.toLowerCase()}`;
}

/** Selects the video among the names in an analysis's directory. Returns null when it has none. */
export function selectVideoPath(analysisId: string, fileNames: string[]): string | null {
  const fileName = fileNames.find((name) => name.startsWith(`${VIDEO_BASE_NAME}.`));
  return fileName === undefined ? null : getAnalysisFilePath(analysisId, fileName);
}

export function getAnalysisFilePath(analysisId: string, fileName: string): string {
  return `${ANALYSES_DIRECTORY_NAME}/${analysisId}/${fileName}`;
}
