import { appearance } from './appearance';
import { appLock } from './appLock';
import { calendar } from './calendar';
import { callAudio } from './callAudio';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { downloadAdapter } from './downloadAdapter';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { localNotifications } from './localNotifications';
import { network } from './network';
import { passkeys } from './passkeys';
import { PdfView } from './PdfView';
import { QrScanner } from './QrScanner';
import { secureStore } from './secureStore';
import { webrtc } from './webrtc';
import { WebView } from './WebView';

/** Browser stand-ins for the adapters in src/platform. */
export const previewPlatform = {
  appearance,
  appLock,
  calendar,
  callAudio,
  DatePicker,
  documentPicker,
  downloadAdapter,
  files,
  haptics,
  imagePicker,
  localNotifications,
  network,
  passkeys,
  PdfView,
  QrScanner,
  secureStore,
  webrtc,
  WebView,
};
