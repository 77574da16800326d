import { VideoImportError } from '~/services/video/VideoImportError';
import type {
  SourceVideo,
  Still,
  VideoInspector,
  VideoMetadata,
  VideoStorage,
} from '~/services/video/types';

const CACHE_DIRECTORY = 'file:///cache/';
const CAMERA_DIRECTORY = `${CACHE_DIRECTORY}Camera/`;
const DEFAULT_METADATA: VideoMetadata = { width: 720, height: 1280, durationMs: 3_000 };

/** A video's metadata, or the error that decoding it gives. */
type VideoContent = VideoMetadata | VideoImportError;

/** The phone's cache and documents directories, in memory. */
export class FakeVideoFiles implements VideoStorage, VideoInspector {
  /** The directory that the stored paths are relative to. iOS changes it with each update. */
  documentsDirectory = 'file:///container-1/Documents/';
  isDiskFull = false;
  /** By URI. An image has the content null. */
  readonly temporaryFiles = new Map<string, VideoContent | null>();
  /** By path, which is "<analysisId>/<name>". */
  readonly storedFiles = new Map<string, VideoContent | null>();
  recordingManifest: string | null = null;
  private temporaryFileCount = 0;

  /** Adds a file to the cache, as the picker does. */
  addSourceVideo(
    content: Partial<VideoMetadata> | VideoImportError = {},
    directory = CACHE_DIRECTORY
  ): SourceVideo {
    const video = content instanceof Error ? content : { ...DEFAULT_METADATA, ...content };
    return { uri: this.addTemporaryFile(directory, 'mp4', video) };
  }

  addCameraVideo(content?: Partial<VideoMetadata> | VideoImportError): SourceVideo {
    return this.addSourceVideo(content, CAMERA_DIRECTORY);
  }

  async storeVideo(analysisId: string, sourceUri: string): Promise<string> {
    const path = this.copyFile(sourceUri, `${analysisId}/video.mp4`);
    this.temporaryFiles.delete(sourceUri);
    return path;
  }

  async storeThumbnail(analysisId: string, sourceUri: string): Promise<string> {
    return this.copyFile(sourceUri, `${analysisId}/thumbnail.jpg`);
  }

  async resolveUri(path: string): Promise<string | null> {
    return this.storedFiles.has(path) ? this.documentsDirectory + path : null;
  }

  async findVideoPath(analysisId: string): Promise<string | null> {
    const path = `${analysisId}/video.mp4`;
    return this.storedFiles.has(path) ? path : null;
  }

  async listAnalysisIds(): Promise<string[]> {
    return [...new Set([...this.storedFiles.keys()].map((path) => path.split('/')[0]))];
  }

  async deleteAnalysisFiles(analysisId: string): Promise<void> {
    this.storedFiles.delete(`${analysisId}/video.mp4`);
    this.storedFiles.delete(`${analysisId}/thumbnail.jpg`);
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.temporaryFiles.delete(uri);
  }

  async purgeTemporaryFiles(): Promise<void> {
    [...this.temporaryFiles.keys()]
      .filter((uri) => !uri.startsWith(CAMERA_DIRECTORY))
      .forEach((uri) => this.temporaryFiles.delete(uri));
  }

  async findCameraVideo(): Promise<SourceVideo | null> {
    const uri = this.listCameraUris().at(0);
    return uri === undefined ? null : { uri };
  }

  async deleteCameraVideos(): Promise<void> {
    this.listCameraUris().forEach((uri) => this.temporaryFiles.delete(uri));
  }

  async writeRecordingManifest(json: string): Promise<void> {
    this.assertFreeSpace('the recording manifest');
    this.recordingManifest = json;
  }

  async readRecordingManifest(): Promise<string | null> {
    return this.recordingManifest;
  }

  async deleteRecordingManifest(): Promise<void> {
    this.recordingManifest = null;
  }

  async inspectVideo(videoUri: string): Promise<VideoMetadata> {
    const content = this.storedFiles.get(videoUri.replace(this.documentsDirectory, ''));
    if (!content || content instanceof Error) {
      throw content ?? new VideoImportError('corrupt', `No video exists at ${videoUri}.`);
    }
    return content;
  }

  async createThumbnail(): Promise<Still> {
    return this.createStill();
  }

  async createStills(_videoUri: string, timesMs: number[]): Promise<Still[]> {
    return timesMs.map(() => this.createStill());
  }

  private createStill(): Still {
    const uri = this.addTemporaryFile(CACHE_DIRECTORY, 'jpg', null);
    return { uri, release: () => this.temporaryFiles.delete(uri) };
  }

  private listCameraUris(): string[] {
    return [...this.temporaryFiles.keys()].filter((uri) => uri.startsWith(CAMERA_DIRECTORY));
  }

  private assertFreeSpace(fileName: string): void {
    if (this.isDiskFull) {
      throw new VideoImportError('storage_full', `No space is left for ${fileName}.`);
    }
  }

  private addTemporaryFile(
    directory: string,
    extension: string,
    content: VideoContent | null
  ): string {
    this.temporaryFileCount += 1;
    const uri = `${directory}${this.temporaryFileCount}.${extension}`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  private copyFile(sourceUri: string, path: string): string {
    const content = this.temporaryFiles.get(sourceUri);
    if (content === undefined) {
      throw new Error(`No file exists at sourceUri ${sourceUri}.`);
    }
    this.assertFreeSpace(path);
    this.storedFiles.set(path, content);
    return path;
  }
}
