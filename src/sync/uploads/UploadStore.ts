import { ApiException } from '../../api/apiError';
import type { Attachment } from '../../api/generated';
import { selectIsOwnerSaved } from '../../redux/uploads/selectors';
import {
  selectUploads,
  uploadConfirmed,
  uploadDeleted,
  uploadsStored,
  type Upload,
} from '../../redux/uploads/slice';
import { SerialQueue } from '../SerialQueue';
import type { SyncContext } from '../SyncContext';
import { getCachePath, getStorageKey } from './attachmentFiles';

const KEY_PREFIX = 'uploads/';

/**
 * Keeps the queued uploads and their files on the device, and mirrors them in Redux. An entry is
 * written before its file arrives and removed after its file leaves, so a kill at any point leaves
 * at worst an entry without a file, which `load` drops.
 */
export class UploadStore {
  private readonly operations = new SerialQueue();

  constructor(private readonly context: SyncContext) {}

  list(): Upload[] {
    return selectUploads(this.context.store.getState());
  }

  async load(): Promise<void> {
    const { services, store, workStorage } = this.context;
    const uploads = [...(await workStorage.readAll<Upload>(KEY_PREFIX)).values()];
    const storedKeys = new Set(await services.fileStorage.listStoredKeys());
    const hasFile = (upload: Upload) => storedKeys.has(getStorageKey(upload));
    const staleKeys = uploads.filter(upload => !hasFile(upload)).map(({ id }) => KEY_PREFIX + id);
    await workStorage.commit({}, staleKeys);
    store.dispatch(uploadsStored(uploads.filter(hasFile)));
  }

  insert(upload: Upload, sourceUri: string): Promise<void> {
    const { services, store, workStorage } = this.context;
    return this.operations.run(async () => {
      await workStorage.write(KEY_PREFIX + upload.id, upload);
      try {
        await services.fileStorage.storeFile(sourceUri, getStorageKey(upload));
      } catch (error) {
        throw new ApiException({ kind: 'storage' }, `store file ${sourceUri}: ${String(error)}`);
      }
      store.dispatch(uploadsStored([upload]));
    });
  }

  update(id: string, changes: Partial<Upload>) {
    return this.runIfQueued(id, async upload => {
      const updatedUpload = { ...upload, ...changes, progress: undefined };
      // Redux comes first, so that the attempt limit also holds while storage is full.
      this.context.store.dispatch(uploadsStored([updatedUpload]));
      await this.context.workStorage.write(KEY_PREFIX + id, updatedUpload);
    });
  }

  async markSavedOwners(): Promise<void> {
    const state = this.context.store.getState();
    const uploads = this.list().filter(
      upload => !upload.isOwnerSaved && selectIsOwnerSaved(state, upload.owner),
    );
    await Promise.all(uploads.map(({ id }) => this.update(id, { isOwnerSaved: true })));
  }

  /** The file moves to the cache, so its author can still open it without a connection. */
  confirm(attachment: Attachment): Promise<void> {
    const { services, store, workStorage } = this.context;
    return this.runIfQueued(attachment.id, async upload => {
      await services.fileStorage.moveToCache(getStorageKey(upload), getCachePath(upload));
      store.dispatch(uploadConfirmed(attachment));
      await workStorage.remove(KEY_PREFIX + upload.id);
    });
  }

  delete(id: string): Promise<void> {
    const { services, store, workStorage } = this.context;
    return this.runIfQueued(id, async upload => {
      await services.fileStorage.deleteStoredFile(getStorageKey(upload));
      store.dispatch(uploadDeleted(id));
      await workStorage.remove(KEY_PREFIX + id);
    });
  }

  close(): Promise<void> {
    return this.operations.close();
  }

  /** The user may have removed an upload while it was being sent. */
  private runIfQueued(id: string, operation: (upload: Upload) => Promise<void>): Promise<void> {
    return this.operations.run(async () => {
      const upload = this.list().find(queuedUpload => queuedUpload.id === id);
      if (upload) {
        await operation(upload);
      }
    });
  }
}
