import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCounters } from '../../api/impact';
import { CounterCard } from '../../components/impact/CounterCard';
import {
  Note,
  QueryScrollView,
  Screen,
  type TabScreenProps,
} from '../../components/ui';

export function CountersTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen {...screenProps}>
      <QueryScrollView query={useCounters()}>
        {({ items }) => (
          <>
            {items.map(counter => (
              <CounterCard
                key={counter.key}
                counter={counter}
                onEdit={() => navigation.navigate('CounterForm', { counter })}
              />
            ))}
            <Note message={t('impact.counters.explanation')} />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
