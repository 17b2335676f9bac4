import { DocumentScreen } from './screens/DocumentScreen';

export { AttachmentSheet } from './components/AttachmentSheet';
export { DocumentLink } from './components/DocumentLink';
export { DocumentList } from './components/DocumentList';
export { TabFooter } from './components/TabFooter';
export { UnverifiedBadge } from './components/UnverifiedBadge';
export { UploadList } from './components/UploadList';
export { UploadProvider } from './components/UploadProvider';
export { useStaleConsultationReport } from './hooks/useStaleConsultationReport';
export { decryptDocumentName } from './utils/decryptDocumentName';

export const documentsScreens = { Document: DocumentScreen };
