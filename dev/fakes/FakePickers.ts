import type {
  DocumentPicker,
  ImagePicker,
  ImagePickerResult,
  ImageSource,
  PickedDocument,
} from '../../mobile/src/device';
import type { ActivityTracker } from './ActivityTracker';
import type { FakeFileSystem } from './FakeFileSystem';
import type { Synchronous } from './FakeProcess';

/** The contents of the selected files, a failure status, or `pending` for a picker left open. */
type ImageSelection = Uint8Array[] | Exclude<ImagePickerResult['status'], 'picked'> | 'pending';

/** Like some galleries, it ignores `selectionLimit`. Without a queued selection, it is cancelled. */
export class FakeImagePicker implements Synchronous<ImagePicker> {
  readonly requests: { source: ImageSource; selectionLimit: number }[] = [];
  readonly selections: ImageSelection[] = [];

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly activity: ActivityTracker,
  ) {}

  enqueueSelection(selection: ImageSelection): void {
    this.selections.push(selection);
  }

  async pickImages(source: ImageSource, selectionLimit: number): Promise<ImagePickerResult> {
    this.requests.push({ source, selectionLimit });
    const selection = this.selections.shift() ?? 'cancelled';
    if (selection === 'pending')
      return this.activity.suspendOperation(new Promise(() => undefined));
    if (typeof selection === 'string') return { status: selection };
    const paths = selection.map(bytes => this.fileSystem.createCacheFile(bytes, 'jpg'));
    return { status: 'picked', images: paths.map(path => ({ path, takenAtMs: null })) };
  }
}

/** Like some providers, it ignores `mimeTypes`. Without a queued selection, it is cancelled. */
export class FakeDocumentPicker implements Synchronous<DocumentPicker> {
  readonly selections: { bytes: Uint8Array; fileName: string | null }[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  enqueueSelection(bytes: Uint8Array, fileName: string | null): void {
    this.selections.push({ bytes, fileName });
  }

  pickDocument(): PickedDocument | null {
    const selection = this.selections.shift();
    if (!selection) return null;
    const { bytes, fileName } = selection;
    return { path: this.fileSystem.createCacheFile(bytes, 'tmp'), fileName };
  }
}
