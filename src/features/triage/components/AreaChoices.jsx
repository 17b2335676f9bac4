import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { AREAS } from '../../../config/areas';
import { listAlternativeAreas } from '../utils/issueDraft';
import { AreaCardList } from './AreaCardList';
import { AreaPicker } from './AreaPicker';

/** The alternatives to a draft's area, or every area when it has none. `actions` is from `useDraftActions`. */
export function AreaChoices({ draft, actions }) {
  const { t } = useTranslation('triage');

  if (draft.area === null) {
    return (
      <>
        <Button
          label={t('result.undecided.addDetail')}
          icon={Pencil}
          variant="secondary"
          onPress={actions.openEditor}
        />
        <AreaCardList
          label={t('areas.choose')}
          areas={[...new Set([...draft.altAreas, ...AREAS])]}
          onSelect={actions.continueWithArea}
        />
      </>
    );
  }
  return (
    <>
      <AreaCardList
        label={t('result.alternatives')}
        areas={listAlternativeAreas(draft)}
        onSelect={actions.continueWithArea}
      />
      <AreaPicker value={draft.area} onChange={actions.changeArea} />
    </>
  );
}
