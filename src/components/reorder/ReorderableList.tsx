import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, radius } from '../../constants/theme';
import { useIsOnline } from '../../offline/connectivity';
import { QueryList } from '../ui';
import { findCell, getScrollStep, type Cell, type Point } from './dragGeometry';
import { moveToIndex, type Identified } from './useReorder';

const HOLD_DURATION_MS = 350;
const FRAME_MS = 16;

type Props<Item> = Omit<
  ComponentProps<typeof QueryList<Item>>,
  'getKey' | 'listRef'
> & {
  onMove(id: string, index: number): void;
  /** Only this many leading items can be dragged. The default is all. */
  movableCount?: number;
};

type Drag<Item> = { item: Item; origin: Cell; index: number };

/** A `QueryList` whose items can be held and dragged. It stays virtualised during a drag. */
export function ReorderableList<Item extends Identified>({
  query,
  renderItem,
  onMove,
  movableCount = Infinity,
  ...listProps
}: Props<Item>) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [drag, setDrag] = useState<Drag<Item> | null>(null);
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const point = useSharedValue<Point>({ x: 0, y: 0 });
  const isDragging = drag !== null;

  const items = useMemo(
    () =>
      drag && query.data
        ? moveToIndex(query.data, drag.item.id, drag.index)
        : query.data,
    [drag, query.data],
  );

  function findMovableCell(position: Point) {
    const cell =
      listRef.current && findCell(listRef.current, frame.width, position);
    return cell && cell.index < movableCount ? cell : null;
  }

  function startDrag(position: Point) {
    const origin = findMovableCell(position);
    const item = origin && items?.[origin.index];
    if (origin && item) {
      setDrag({ item, origin, index: origin.index });
    }
  }

  function endDrag(position: Point, isDropped: boolean) {
    if (drag && isDropped) {
      onMove(drag.item.id, findMovableCell(position)?.index ?? drag.index);
    }
    setDrag(null);
  }

  // Runs on a timer, since the list must keep scrolling while the finger rests at an edge.
  const followPointer = useEffectEvent(() => {
    const list = listRef.current;
    const position = point.get();
    const step = getScrollStep(startPoint.get().y, position.y, frame.height);
    if (list && step !== 0) {
      const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
      list.scrollToOffset({ offset, animated: false });
    }
    const cell = findMovableCell(position);
    if (drag && cell && cell.index !== drag.index) {
      setDrag(current => current && { ...current, index: cell.index });
    }
  });

  useEffect(() => {
    if (isDragging) {
      const timer = setInterval(() => followPointer(), FRAME_MS);
      return () => clearInterval(timer);
    }
  }, [isDragging]);

  const gesture = Gesture.Pan()
    .enabled(isOnline)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(({ x, y }) => {
      startPoint.set({ x, y });
      point.set({ x, y });
      scheduleOnRN(startDrag, { x, y });
    })
    .onUpdate(({ x, y }) => point.set({ x, y }))
    .onEnd(({ x, y }, isDropped) => scheduleOnRN(endDrag, { x, y }, isDropped));

  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: point.get().x - startPoint.get().x },
      { translateY: point.get().y - startPoint.get().y },
    ],
  }));

  function renderCell(item: Item) {
    const isDragged = item.id === drag?.item.id;
    // The key remounts the dragged item, so that releasing it does not also press it.
    return (
      <View
        key={String(isDragged)}
        style={[styles.cell, isDragged && styles.gap]}
      >
        {renderItem(item)}
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        <QueryList
          {...listProps}
          listRef={listRef}
          query={{ ...query, data: items }}
          getKey={item => item.id}
          renderItem={renderCell}
        />
        {drag && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Animated.View
              testID="dragged-item"
              style={[styles.lifted, drag.origin.bounds, followStyle]}
            >
              {renderItem(drag.item)}
            </Animated.View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(colors => ({
  frame: { flex: 1, overflow: 'hidden' },
  cell: { flexGrow: 1 },
  gap: { opacity: 0.25 },
  lifted: {
    position: 'absolute',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
}));
