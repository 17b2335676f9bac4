export { MessageThread } from './components/MessageThread';
export { MessagingProvider } from './components/MessagingProvider';
export { UnreadBadge } from './components/UnreadBadge';
export { useExportMessages } from './hooks/useExportMessages';
export { useUnreadCount, useUnreadTotal } from './hooks/useUnreadThreads';
export { countUnsentMessages } from './state/outbox';
