import { Screen, type TabScreenProps } from '../../components/ui';

export function DonorsTab(screenProps: TabScreenProps) {
  return <Screen {...screenProps} />;
}
