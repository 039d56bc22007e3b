import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A list's selection mode. A row that leaves `items` leaves the selection. */
export function useSelection(
  items: { id: string }[] | undefined,
  maxCount: number,
) {
  const navigation = useNavigation();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const listedIds = items?.map(item => item.id) ?? [];
  const ids = chosenIds?.filter(id => listedIds.includes(id)) ?? [];
  const isActive = chosenIds !== null;
  const select = (newIds: string[]) => setChosenIds(newIds.slice(0, maxCount));

  useEffect(() => {
    if (isActive && Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setChosenIds(null);
        return navigation.isFocused();
      }).remove;
    }
  }, [isActive, navigation]);

  return {
    isActive,
    ids,
    start: () => select([]),
    selectAll: () => select(listedIds),
    /** Starts the mode if it is not active. */
    toggle: (id: string) =>
      select(
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    end: () => setChosenIds(null),
  };
}
