import { useMutation } from '@tanstack/react-query';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice, useSheet } from '../../../components';
import { usePeerKey } from '../hooks/usePeerKey';
import { usePeerKeyStore } from '../hooks/usePeerKeyStore';
import { SafetyNumber } from './SafetyNumber';

/** Explains why nothing can be encrypted for the other participant, and lets the user accept a new key. */
export function PeerKeyNotice({ consultation, peerName }) {
  const { t } = useTranslation('encryption');
  const { status, peer } = usePeerKey(consultation);
  const peerKeyStore = usePeerKeyStore();
  const sheet = useSheet();
  // A snapshot, so that the accepted key is the one whose safety number was compared.
  const [reviewedPeer, setReviewedPeer] = useState(null);
  const acceptance = useMutation({
    mutationFn: () => peerKeyStore.acceptKey(reviewedPeer),
    onSuccess: sheet.close,
    meta: { showsOwnError: true },
  });
  const values = { peerName: peerName ?? t('peerKey.unnamedPeer') };

  function openReview() {
    setReviewedPeer(peer);
    sheet.open();
  }

  return (
    <>
      {status === 'missing' && peer && (
        <Notice>{t('peerKey.missing', values)}</Notice>
      )}
      {status === 'changed' && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={t('peerKey.changedTitle')}
          action={{ label: t('peerKey.review'), onPress: openReview }}
        >
          {t('peerKey.changedMessage')}
        </Notice>
      )}
      {reviewedPeer && (
        <ConfirmSheet
          {...sheet.props}
          title={t('peerKey.reviewTitle')}
          message={t('peerKey.reviewMessage', values)}
          confirmLabel={t('peerKey.accept')}
          cancelLabel={t('common:notNow')}
          onConfirm={acceptance.mutate}
          loading={acceptance.isPending}
          error={acceptance.error}
        >
          <SafetyNumber peerKey={reviewedPeer.key} />
        </ConfirmSheet>
      )}
    </>
  );
}
