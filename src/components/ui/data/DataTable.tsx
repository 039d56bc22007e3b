import type { PropsWithChildren, ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { createStyles, spacing } from '../../../constants/theme';
import { ScrollContent } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ListState, QueryList, type ListProps } from './QueryList';
import { getVisibleData } from './QueryState';

type TableColumn<Item> = {
  title: string;
  /** The least width. Columns widen with the text size and to fill a tablet. */
  width: number;
  isNumeric?: boolean;
  /** A string is shown as table text. */
  render(item: Item): ReactNode;
};

export type TableColumns<Item> = [
  pinned: TableColumn<Item>,
  ...scrolling: TableColumn<Item>[],
];

type Props<Item> = ListProps<Item> & {
  columns: TableColumns<Item>;
  /** Makes the pinned cell open the row's record. */
  onOpen?(item: Item): void;
};

const MAX_PINNED_FRACTION = 0.5;

/** A `QueryList` as a table whose header and first column stay in view. */
export function DataTable<Item>({
  columns,
  onOpen,
  ...listProps
}: Props<Item>) {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollX.value = event.contentOffset.x;
  });

  if (!getVisibleData(listProps.query)?.length) {
    return (
      <ScrollContent>
        <ListState {...listProps} />
      </ScrollContent>
    );
  }

  const [pinnedColumn, ...otherColumns] = columns;
  const scale = Math.max(
    fontScale,
    windowWidth / columns.reduce((sum, column) => sum + column.width, 0),
  );
  const pinnedWidth = Math.min(
    pinnedColumn.width * scale,
    windowWidth * MAX_PINNED_FRACTION,
  );
  const tableWidth = otherColumns.reduce(
    (sum, column) => sum + column.width * scale,
    pinnedWidth,
  );

  function renderRow(
    renderCell: (column: TableColumn<Item>) => ReactNode,
    rowStyle: ViewStyle,
    onPress?: () => void,
  ) {
    return (
      <View style={[styles.row, rowStyle]}>
        <PinnedCell
          scrollX={scrollX}
          style={[styles.pinned, rowStyle, { width: pinnedWidth }]}
        >
          {onPress ? (
            <Touchable
              onPress={onPress}
              style={[styles.cell, styles.pinnedContent]}
            >
              {renderCell(pinnedColumn)}
            </Touchable>
          ) : (
            <View style={[styles.cell, styles.pinnedContent]}>
              {renderCell(pinnedColumn)}
            </View>
          )}
        </PinnedCell>
        {otherColumns.map(column => (
          <View
            key={column.title}
            style={[
              styles.cell,
              column.isNumeric && styles.numeric,
              { width: column.width * scale },
            ]}
          >
            {renderCell(column)}
          </View>
        ))}
      </View>
    );
  }

  const renderTitle = (column: TableColumn<Item>) => (
    <Text
      variant="caption"
      weight="semibold"
      color="textSecondary"
      style={styles.title}
    >
      {column.title}
    </Text>
  );

  function renderValue(item: Item, column: TableColumn<Item>) {
    const value = column.render(item);
    const isPinned = column === pinnedColumn;
    return typeof value === 'string' ? (
      <Text
        variant="small"
        weight={isPinned ? 'medium' : 'regular'}
        color={isPinned ? 'textPrimary' : 'textBody'}
        isNumeric={column.isNumeric}
        numberOfLines={2}
      >
        {value}
      </Text>
    ) : (
      value
    );
  }

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      scrollEventThrottle={16}
    >
      <View style={{ width: tableWidth }}>
        {renderRow(renderTitle, styles.headerRow)}
        <QueryList
          {...listProps}
          renderItem={item =>
            renderRow(
              column => renderValue(item, column),
              styles.bodyRow,
              onOpen && (() => onOpen(item)),
            )
          }
        />
      </View>
    </Animated.ScrollView>
  );
}

type PinnedCellProps = PropsWithChildren<{
  scrollX: SharedValue<number>;
  style: StyleProp<ViewStyle>;
}>;

function PinnedCell({ scrollX, style, children }: PinnedCellProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.value }],
  }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row' },
  headerRow: { minHeight: 36, backgroundColor: colors.background },
  bodyRow: { minHeight: 48, backgroundColor: colors.surface },
  pinned: { zIndex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  pinnedContent: { flexGrow: 1, paddingLeft: spacing.lg },
  cell: {
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  numeric: { alignItems: 'flex-end' },
  title: { textTransform: 'uppercase' },
}));
