import { CommonActions } from '@react-navigation/native';
import { useRootNavigation } from '../../navigation/useRootNavigation';

/**
 * Returns a function that selects a day in Project detail and in the full-screen map. Both routes
 * are updated at once, because the system's back gesture passes no parameters. The caller must be
 * in a screen of the root stack, not in a tab.
 */
export function useDateSelection(): (localDate: string | null) => void {
  const navigation = useRootNavigation();
  return localDate => {
    // A remaining `screen` parameter would select its tab again.
    const action = CommonActions.setParams({ localDate, screen: undefined });
    for (const { key, name } of navigation.getState().routes) {
      if (name === 'ProjectDetail' || name === 'FullScreenMap')
        navigation.dispatch({ ...action, source: key });
    }
  };
}
