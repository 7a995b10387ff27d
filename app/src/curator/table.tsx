import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { ShowMore } from '../ui/show-more';
import { Text } from '../ui/text';
import { space, themed, useIsWide } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export interface TableColumn<Item> {
  title: string;
  /** Its share of the width. */
  flex: number;
  textOf: (item: Item) => string;
}

interface Props<Item> {
  columns: TableColumn<Item>[];
  items: readonly Item[];
  keyOf: (item: Item) => string | number;
  onPress?: (item: Item) => void;
}

/** Columns at a desk. On a phone the first column is a row's title, and the rest its detail. */
export function Table<Item>({ columns, items, keyOf, onPress }: Props<Item>): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();

  function row(item: Item): ReactNode {
    const texts = columns.map(({ textOf }) => textOf(item));
    const press = onPress && ((): void => onPress(item));
    if (!isWide)
      return (
        <ListRow
          key={keyOf(item)}
          title={texts[0]}
          detail={`${texts[1]}\n${dotted(...texts.slice(2))}`.trim()}
          onPress={press}
        />
      );

    const cells = columns.map(({ title, flex }, index) => (
      <Text key={title} variant={index === 0 ? 'label' : 'small'} style={{ flex }}>
        {texts[index]}
      </Text>
    ));
    const props = { style: [styles.row, styles.body], children: cells };
    return press ? (
      <Touchable key={keyOf(item)} {...props} onPress={press} />
    ) : (
      <View key={keyOf(item)} {...props} />
    );
  }

  return (
    <Stack gap="none">
      {isWide && items.length > 0 && (
        <View style={styles.row}>
          {columns.map(({ title, flex }) => (
            <Text key={title} variant="caption" tone="muted" style={{ flex }}>
              {title}
            </Text>
          ))}
        </View>
      )}
      <ShowMore items={items} first={30}>
        {row}
      </ShowMore>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  body: { backgroundColor: colors.surface },
}));
