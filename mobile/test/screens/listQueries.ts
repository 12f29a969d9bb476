import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

export function listProjectLabels() {
  return screen.queryAllByLabelText(/, 핀 \d+개$/).map(row => row.props.accessibilityLabel);
}

export function getListProps() {
  return screen.UNSAFE_root.findAll(node => 'onEndReached' in node.props)[0].props;
}

/** Pulls down the most recently mounted list. */
export function pullToRefresh() {
  screen.UNSAFE_getAllByType(RefreshControl).pop()!.props.onRefresh();
}
