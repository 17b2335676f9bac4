import { useTranslation } from 'react-i18next';

import { confirmSignUp } from '../api/authApi';
import { AlternativeAction } from '../components/AlternativeAction';
import { CodeFormScreen } from '../components/CodeFormScreen';
import { useStartSession } from '../hooks/useStartSession';

export function ConfirmSignUpScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const startSession = useStartSession();

  return (
    <CodeFormScreen
      title={t('signUp.title')}
      headline={t('code.headline')}
      description={t('confirmSignUp.description')}
      pendingCode={route.params.pendingCode}
      onSubmit={async fields => startSession(await confirmSignUp(fields))}
    >
      <AlternativeAction
        question={t('confirmSignUp.mistyped')}
        label={t('confirmSignUp.changeContact')}
        onPress={() => navigation.goBack()}
      />
    </CodeFormScreen>
  );
}
