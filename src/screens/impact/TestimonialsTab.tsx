import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  testimonialStatusValues,
  type TestimonialStatus,
} from '../../api/schema';
import { useTestimonialCounts, useTestimonials } from '../../api/testimonials';
import { TestimonialCard } from '../../components/impact/TestimonialCard';
import {
  ChoiceChips,
  IconButton,
  icons,
  QueryList,
  Screen,
  useColumnCount,
  type TabScreenProps,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';

export function TestimonialsTab(screenProps: TabScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<TestimonialStatus>('pending');
  const counts = useTestimonialCounts().data;
  const options = testimonialStatusValues.map(value => {
    const name = t(`testimonials.statuses.${value}`);
    const label = counts ? `${name} ${formatNumber(counts[value])}` : name;
    return { value, label };
  });
  const addAction = {
    label: t('testimonials.add'),
    onPress: () => navigation.navigate('TestimonialForm'),
  };
  return (
    <Screen
      {...screenProps}
      actions={
        <IconButton
          icon={icons.Plus}
          variant="primary"
          requiresOnline
          {...addAction}
        />
      }
    >
      <View style={styles.filter}>
        <ChoiceChips
          isScrollable
          options={options}
          value={status}
          onChange={setStatus}
        />
      </View>
      <QueryList
        key={status}
        query={useTestimonials(status)}
        layout="cards"
        columnCount={useColumnCount(340)}
        getKey={testimonial => testimonial.id}
        renderItem={testimonial => (
          <TestimonialCard testimonial={testimonial} />
        )}
        empty={{
          icon: icons.Quote,
          title: t(`testimonials.empty.${status}`),
          message: t('testimonials.emptyHint'),
          action: addAction,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingTop: spacing.sm } });
