import { Screen, type TabScreenProps } from '../../components/ui';

export function ArchiveTab(screenProps: TabScreenProps) {
  return <Screen {...screenProps} />;
}
