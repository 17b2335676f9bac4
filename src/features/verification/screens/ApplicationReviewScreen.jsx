import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  Checkbox,
  DetailCardSkeleton,
  FooterNote,
  Notice,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SkeletonList,
  useSheet,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ApplicationDetails } from '../components/ApplicationDetails';
import { DecisionSheet } from '../components/DecisionSheet';
import { VerificationBadge } from '../components/VerificationBadge';
import { useApplicationQuery } from '../hooks/useVerifierQueries';
import { hasAllFiles } from '../utils/applicationProgress';

export function ApplicationReviewScreen({ route }) {
  const { t } = useTranslation('verification');
  const isOnline = useIsOnline();
  const applicationQuery = useApplicationQuery(route.params.lawyerId);
  const decisionSheet = useSheet();
  const [pendingDecision, setPendingDecision] = useState(null);
  // The checkbox belongs to one version, so it clears when the applicant changes anything.
  const [checkedVersion, setCheckedVersion] = useState(null);
  const application = applicationQuery.data;
  const isSubmitted = application?.verification === 'submitted';
  const isChecked = checkedVersion === application?.version;

  function startDecision(action) {
    setPendingDecision({ action, application });
    decisionSheet.open();
  }

  const footer = isSubmitted && (
    <>
      {!isOnline && <FooterNote>{t('common:offline.action')}</FooterNote>}
      {isOnline && !isChecked && hasAllFiles(application.files) && (
        <FooterNote>{t('review.checkFirst')}</FooterNote>
      )}
      <ButtonRow>
        <Button
          variant="dangerOutline"
          label={t('reject.action')}
          disabled={!isOnline}
          onPress={() => startDecision('reject')}
        />
        <Button
          label={t('approve.action')}
          disabled={!isOnline || !isChecked}
          onPress={() => startDecision('approve')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('review.title')}
          trailing={
            application && (
              <VerificationBadge status={application.verification} />
            )
          }
        />
      }
      footer={footer}
      onRefresh={applicationQuery.refetch}
    >
      <QueryBoundary
        query={applicationQuery}
        skeleton={
          <>
            <SkeletonList count={1} />
            <DetailCardSkeleton rowCount={3} />
          </>
        }
      >
        {({ files, version, isRevocable }) => (
          <ApplicationDetails application={application}>
            {isSubmitted && hasAllFiles(files) && (
              <Card>
                <Checkbox
                  label={t('review.checked')}
                  checked={isChecked}
                  onChange={checked =>
                    setCheckedVersion(checked ? version : null)
                  }
                />
              </Card>
            )}
            {isSubmitted && !hasAllFiles(files) && (
              <Notice tone="warning">{t('review.filesMissing')}</Notice>
            )}
            {isRevocable && (
              <Button
                variant="dangerOutline"
                label={t('revoke.action')}
                disabled={!isOnline}
                onPress={() => startDecision('revoke')}
              />
            )}
          </ApplicationDetails>
        )}
      </QueryBoundary>
      {pendingDecision && (
        <DecisionSheet
          {...decisionSheet.props}
          {...pendingDecision}
          onClosed={() => setPendingDecision(null)}
        />
      )}
    </Screen>
  );
}
