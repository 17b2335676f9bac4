import { useNavigation } from '@react-navigation/native';

import { useUnclassifiedText } from '../hooks/useUnclassifiedText';
import { IssueForm } from './IssueForm';

/** Classifies a new issue and opens its result. */
export function NewIssueForm() {
  const navigation = useNavigation();
  const [text, setText] = useUnclassifiedText();

  function openResult(draft) {
    navigation.navigate('IssueResult', { draftId: draft.id });
    setText('');
  }

  return <IssueForm text={text} onChangeText={setText} onSaved={openResult} />;
}
