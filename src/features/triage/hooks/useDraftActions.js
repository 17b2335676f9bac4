import { useNavigation } from '@react-navigation/native';

import { useSaveIssueDraft } from './useIssueDrafts';

/** What the user can do next from the result of `draft`. */
export function useDraftActions(draft) {
  const navigation = useNavigation();
  const saveDraft = useSaveIssueDraft();

  const changeArea = area => saveDraft.mutate({ ...draft, area });
  const openLawyers = ({ area = draft.area, online = false } = {}) =>
    navigation.popTo('Tabs', { screen: 'Lawyers', params: { area, online } });

  return {
    changeArea,
    openLawyers,
    openEditor: () => navigation.navigate('IssueEdit', { draftId: draft.id }),
    continueWithArea(area) {
      changeArea(area);
      openLawyers({ area });
    },
  };
}
