import type { ComponentType } from 'react';

import type { SHARE_FILE_MIME_TYPE } from '@/domain/formats/share-file';
import type { IsoDate } from '@/domain/util/iso-date';
import type { PaperSize } from '@/lib/i18n/localization';
import type { PriceSource } from '@/market-data/price-source';

export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type CryptoService = {
  createUuid: () => string;
  hashSha256: (text: string) => Promise<string>;
};

export type NetworkService = {
  checkIsOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export type SharedFile = {
  fileName: string;
  mimeType: 'image/png' | 'application/json' | 'application/pdf' | typeof SHARE_FILE_MIME_TYPE;
  bytes: Uint8Array<ArrayBuffer>;
};

/** 'unknown' means that the platform does not report whether anything was sent. */
export type ShareResult = 'sent' | 'cancelled' | 'unknown';

export type ShareSheetService = {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
};

export type PrintDocument = { html: string; paperSize: PaperSize };

/** Both functions resolve on cancel: Android does not distinguish it from success. */
export type PrinterService = {
  printDocument(document: PrintDocument): Promise<void>;
  /** `baseName` is the file name without its extension. */
  sharePdf(document: PrintDocument, baseName: string): Promise<void>;
};

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type ViewfinderProps = {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onUnavailable: () => void;
};

export type ScannerService = {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /**
   * Resolves to the texts of the codes in an image that the user chooses, to null on cancel, and to
   * 'unsupported' on an Android device without the Play Store.
   */
  scanImage(): Promise<string[] | 'unsupported' | null>;
  Viewfinder: ComponentType<ViewfinderProps>;
};

export type PickedFile = { byteCount: number; readBytes: () => Promise<Uint8Array> };

export type DatePickerProps = {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  /** Called by a dialog when it closes, after any onChange. */
  onClose: () => void;
  /** Called instead of onClose when a dialog cannot open. */
  onError: () => void;
};

export type DatePickerService = {
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
};

/** Everything that differs between a phone, the browser preview and the tests. */
export type AppServices = {
  priceSource: PriceSource;
  storage: KeyValueStorage;
  crypto: CryptoService;
  network: NetworkService;
  shareSheet: ShareSheetService;
  printer: PrinterService;
  scanner: ScannerService;
  datePicker: DatePickerService;
  /** Resolves to null on cancel. */
  pickFile: () => Promise<PickedFile | null>;
  /** `uri` is the `content:` or `file:` URI with which another app opened this one. */
  openReceivedFile: (uri: string) => PickedFile;
  readClipboard: () => Promise<string>;
  getFontScale: () => number;
  /** Makes system dialogs, such as the date picker, follow the app's theme. */
  setDialogTheme: (theme: 'system' | 'light' | 'dark') => void;
};
