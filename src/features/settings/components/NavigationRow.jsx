import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components';

export function NavigationRow({ screen, params, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      onPress={() => navigation.navigate(screen, params)}
      {...rowProps}
    />
  );
}
