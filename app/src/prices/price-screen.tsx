import { formatCents } from '@pizza/core/money';
import { describeDeal } from '@pizza/core/prices/deal';
import { CATEGORY_LABELS, CONFIRM_TOTAL } from '@pizza/core/prices/price-entry';
import { describeValue } from '@pizza/core/value/portions';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { usePriceEntry } from '../catalog/catalog-provider';
import { PriceCheck } from '../checks/price-check';
import { FavoriteButton } from '../favorites/favorite-button';
import { NotInCatalog } from '../navigation/not-found-screen';
import type { ScreenProps } from '../navigation/params';
import { PlaceRow } from '../places/place-row';
import { Loaded } from '../runtime/loaded';
import { usePreference } from '../runtime/runtime';
import { useRead } from '../runtime/use-read';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { Row, RuledPanel, Section, Stack } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Heading, Text } from '../ui/text';
import { FreshnessLine } from './freshness-line';
import { PriceHistory } from './price-history';

export function PriceScreen({ route, navigation }: ScreenProps<'Price'>): ReactNode {
  const entry = usePriceEntry(route.params.id);
  const history = useRead('GET /prices/:id/history', { params: { id: Number(route.params.id) } });
  const [adultSlices] = usePreference('adultSlices');
  const refreshControl = useRefreshControl();
  if (!entry) return <NotInCatalog />;

  const { item, size, place, source } = entry;
  const value = describeValue(entry, adultSlices);
  const deal = describeDeal(entry.deal);
  return (
    <Screen refreshControl={refreshControl}>
      <Stack gap="xs">
        <Row>
          <Stack fill gap="none">
            <Heading variant="title">{item.name}</Heading>
            <Text tone="muted">{dotted(size.label, CATEGORY_LABELS[item.category])}</Text>
          </Stack>
          <FavoriteButton id={entry.id} name={item.name} />
        </Row>
        <Text variant="hero">{formatCents(entry.priceCents)}</Text>
        <Text variant="small">{dotted(value.portion, value.unit)}</Text>
        <FreshnessLine entry={entry} />
        <Text variant="caption" tone="muted">
          {dotted(source.note, CONFIRM_TOTAL)}
        </Text>
      </Stack>
      {deal !== '' && <Notice icon="deal">{deal}</Notice>}
      <RuledPanel>
        <PlaceRow
          place={place}
          onPress={() => navigation.navigate('Place', { id: place.id }, { pop: true })}
        />
      </RuledPanel>
      <PriceCheck entry={entry} />
      <Section title="Price history">
        <Loaded query={history}>{(observations) => <PriceHistory history={observations} />}</Loaded>
      </Section>
    </Screen>
  );
}
