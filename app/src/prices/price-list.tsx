import type { PriceEntry } from '@pizza/core/prices/price-entry';
import type { PriceList as Listing } from '@pizza/core/prices/price-list';
import { useScrollToTop } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';
import { useStack } from '../navigation/use-stack';
import { PlaceRow } from '../places/place-row';
import { useQualityAverages } from '../ratings/use-ratings';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { KEYBOARD_MANNERS } from '../ui/screen';
import { space, themed } from '../ui/theme';
import { PlaceLine } from './place-line';
import { PriceRow } from './price-row';

// Rough figures will do: a row that they leave out is only a frame late.
const HEIGHT_BESIDE_ROWS = 280;
const ROW_HEIGHT = 82;

function useOpenPlace(): (entry: PriceEntry) => void {
  const stack = useStack();
  return ({ id, place }) => stack.navigate('Place', { id: place.id, price: String(id) });
}

function Branches({ branches }: { branches: PriceEntry[] }): ReactNode {
  const styles = useStyles();
  const averages = useQualityAverages();
  const openPlace = useOpenPlace();
  return branches.map((branch) => (
    <PlaceRow
      key={branch.id}
      place={branch.place}
      quality={averages[branch.place.id]}
      style={styles.branch}
      onPress={() => openPlace(branch)}
    />
  ));
}

interface FoldProps {
  entry: PriceEntry;
  branchCount: number;
  /** The same price at each branch, nearest first, while the row is open. */
  branches: PriceEntry[] | null;
  quality: number | undefined;
  onToggle: (id: number) => void;
}

const Fold = memo(function Fold({
  entry,
  branchCount,
  branches,
  quality,
  onToggle,
}: FoldProps): ReactNode {
  const styles = useStyles();
  const openPlace = useOpenPlace();
  const isFolded = branchCount > 1;
  return (
    <View testID="fold" style={styles.fold}>
      <PriceRow
        entry={entry}
        aria-expanded={isFolded ? branches !== null : undefined}
        onPress={() => (isFolded ? onToggle(entry.id) : openPlace(entry))}
      >
        <PlaceLine place={entry.place} quality={quality} branches={branchCount} />
      </PriceRow>
      {branches && <Branches branches={branches} />}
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
  const list = useRef<VirtualizedList<number>>(null);
  const averages = useQualityAverages();
  const [openId, setOpenId] = useState<number | null>(null);
  const toggle = useCallback((id: number) => setOpenId((open) => (open === id ? null : id)), []);
  const [scrolledFor, setScrolledFor] = useState('');
  useScrollToTop(list);
  const isScrolled = scrolledFor === question;
  const mustReturn = scrolledFor !== '' && !isScrolled;
  useEffect(() => {
    if (mustReturn) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [mustReturn]);

  // A key redraws only the rows in view. Those below catch up once it has been painted.
  const { height } = useWindowDimensions();
  const rowsInView = Math.max(1, Math.ceil((height - HEIGHT_BESIDE_ROWS) / ROW_HEIGHT));
  const lagging = useDeferredValue(listing);
  function foldAt(at: number): ReactElement {
    const mayLag = !isScrolled && at >= rowsInView && at < lagging.length;
    const { entryAt, branchCountAt, branchesAt } = mayLag ? lagging : listing;
    const entry = entryAt(at);
    return (
      <Fold
        entry={entry}
        branchCount={branchCountAt(at)}
        branches={entry.id === openId && branchCountAt(at) > 1 ? branchesAt(at) : null}
        quality={averages[entry.place.id]}
        onToggle={toggle}
      />
    );
  }

  return (
    <VirtualizedList<number>
      ref={list}
      testID="price-list"
      data={listing}
      getItemCount={() => listing.length}
      getItem={(_, position) => position}
      // Keyed by position, a row is rewritten on each key that is typed, not torn down and rebuilt.
      keyExtractor={String}
      renderItem={({ index }) => foldAt(index)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      refreshControl={useRefreshControl()}
      initialNumToRender={rowsInView}
      windowSize={isScrolled ? 9 : 2.5}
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
