import { createFakeAppearance } from './appearance';
import { createFakeAppLock } from './appLock';
import { createFakeCalendar } from './calendar';
import { createFakeCallAudio } from './callAudio';
import { createFakeDatePicker } from './DatePicker';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeImagePicker } from './imagePicker';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakeNetwork } from './network';
import { createFakePasskeys } from './passkeys';
import { createFakePdfView } from './PdfView';
import { createFakeQrScanner } from './QrScanner';
import { createFakeSecureStore } from './secureStore';
import { createFakeWebrtc } from './webrtc';
import { createFakeWebView } from './WebView';

/** Creates fresh in-memory fakes of the adapters in src/platform. */
export function createFakePlatform() {
  return {
    appearance: createFakeAppearance(),
    appLock: createFakeAppLock(),
    calendar: createFakeCalendar(),
    callAudio: createFakeCallAudio(),
    DatePicker: createFakeDatePicker(),
    documentPicker: createFakeDocumentPicker(),
    // Without an adapter, mockApi answers the request.
    downloadAdapter: undefined,
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(),
    localNotifications: createFakeLocalNotifications(),
    network: createFakeNetwork(),
    passkeys: createFakePasskeys(),
    PdfView: createFakePdfView(),
    QrScanner: createFakeQrScanner(),
    secureStore: createFakeSecureStore(),
    webrtc: createFakeWebrtc(),
    WebView: createFakeWebView(),
  };
}
