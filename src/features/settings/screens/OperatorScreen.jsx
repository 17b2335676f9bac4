import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  Notice,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Section,
  showToast,
  SkeletonList,
  Text,
} from '../../../components';
import { fetchOperator } from '../api/accountApi';

const FIELD_NAMES = ['name', 'email', 'address', 'kepAddress', 'mersisNumber'];

export function OperatorScreen() {
  const { t } = useTranslation('settings');
  const query = useQuery({ queryKey: ['operator'], queryFn: fetchOperator });

  function composeMail() {
    openURL(`mailto:${query.data.email}`).catch(() =>
      showToast(t('operator.noMailApp'), { tone: 'warning' }),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('operator.title')} />}
      footer={
        query.data && (
          <Button
            icon={Mail}
            label={t('operator.compose')}
            onPress={composeMail}
          />
        )
      }
    >
      <Text color="textMuted">{t('operator.description')}</Text>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={1} leading="none" />}
      >
        {operator => (
          <Section label={t('operator.label')}>
            <Card>
              {FIELD_NAMES.filter(name => operator[name]).map(name => (
                <Column key={name} gap="none">
                  <Text variant="caption" color="textMuted">
                    {t(`operator.fields.${name}`)}
                  </Text>
                  <Text selectable weight="medium">
                    {operator[name]}
                  </Text>
                </Column>
              ))}
            </Card>
            <Notice tone="info">{t('operator.notice')}</Notice>
          </Section>
        )}
      </QueryBoundary>
    </Screen>
  );
}
