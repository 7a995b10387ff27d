import type { PriceEntry } from '@pizza/core/prices/price-entry';
import type { PriceList as Listing } from '@pizza/core/prices/price-list';
import { useScrollToTop } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, View } from 'react-native';
import { useStack } from '../navigation/use-stack';
import { PlaceRow } from '../places/place-row';
import { useQualityAverages } from '../ratings/use-ratings';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { KEYBOARD_MANNERS } from '../ui/screen';
import { space, themed } from '../ui/theme';
import { PlaceLine } from './place-line';
import { PriceRow } from './price-row';
import { useSettled } from './use-settled';

interface FoldProps {
  entry: PriceEntry;
  branchCount: number;
  /** The same price at each branch, nearest first, while the row is open. */
  branches: PriceEntry[] | null;
  averages: Partial<Record<string, number>>;
  onToggle: (id: number) => void;
}

const Fold = memo(function Fold({
  entry,
  branchCount,
  branches,
  averages,
  onToggle,
}: FoldProps): ReactNode {
  const styles = useStyles();
  const stack = useStack();
  const isFolded = branchCount > 1;
  const openPlace = ({ id, place }: PriceEntry): void =>
    stack.navigate('Place', { id: place.id, price: String(id) });
  return (
    <View testID="fold" style={styles.fold}>
      <PriceRow
        entry={entry}
        aria-expanded={isFolded ? branches !== null : undefined}
        onPress={() => (isFolded ? onToggle(entry.id) : openPlace(entry))}
      >
        <PlaceLine place={entry.place} quality={averages[entry.place.id]} branches={branchCount} />
      </PriceRow>
      {branches?.map((branch) => (
        <PlaceRow
          key={branch.id}
          place={branch.place}
          quality={averages[branch.place.id]}
          style={styles.branch}
          onPress={() => openPlace(branch)}
        />
      ))}
    </View>
  );
});

interface Props {
  listing: Listing;
  /** The list returns to its top when this changes, and keeps its place through any other change. */
  question: string;
  header: ReactElement;
  empty: ReactElement;
}

export function PriceList({ listing, question, header, empty }: Props): ReactNode {
  const list = useRef<FlatList<number>>(null);
  const averages = useQualityAverages();
  const [openId, setOpenId] = useState<number | null>(null);
  const toggle = useCallback((id: number) => setOpenId((open) => (open === id ? null : id)), []);
  const [scrolledFor, setScrolledFor] = useState('');
  useScrollToTop(list);
  const isScrolled = scrolledFor === question;
  const isAtRest = useSettled(question, '') === question;
  const mustReturn = scrolledFor !== '' && !isScrolled;
  useEffect(() => {
    if (mustReturn) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [mustReturn]);

  const { rows, entryAt, branchCountAt, branchesAt } = listing;
  return (
    <FlatList
      ref={list}
      testID="price-list"
      data={rows}
      // Keyed by position, a row is rewritten on each key that is typed, not torn down and rebuilt.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: row }) => (
        <Fold
          entry={entryAt(row)}
          branchCount={branchCountAt(row)}
          branches={entryAt(row).id === openId && branchCountAt(row) > 1 ? branchesAt(row) : null}
          averages={averages}
          onToggle={toggle}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      refreshControl={useRefreshControl()}
      // While the question is changing, only the rows in view are drawn, so that a key redraws few.
      initialNumToRender={7}
      windowSize={isScrolled ? 9 : isAtRest ? 4 : 1.2}
      onScroll={({ nativeEvent }) =>
        setScrolledFor(nativeEvent.contentOffset.y > 0 ? question : '')
      }
      {...KEYBOARD_MANNERS}
    />
  );
}

const useStyles = themed((colors) => ({
  fold: { borderBottomWidth: 1, borderColor: colors.line },
  branch: { paddingLeft: space.xl, backgroundColor: colors.sunken },
}));
