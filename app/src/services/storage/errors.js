import { t } from '../../core/i18n.js';

export class StorageFullError extends Error {
  constructor(cause) {
    super(t('sync.storageFull'), { cause });
    this.name = 'StorageFullError';
  }
}

export class MissingFileError extends Error {
  constructor() {
    super(t('sync.fileMissing'));
    this.name = 'MissingFileError';
  }
}
