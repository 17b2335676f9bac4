import { HomeScreen } from './screens/HomeScreen';

export const homeTabs = { Home: HomeScreen };
