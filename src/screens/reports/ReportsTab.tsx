import { Screen, type TabScreenProps } from '../../components/ui';

export function ReportsTab(screenProps: TabScreenProps) {
  return <Screen {...screenProps} />;
}
