import { AREAS, nearestTown, type Area } from '@pizza/core/county/areas';
import { matchesSearch } from '@pizza/core/search';
import { useState, type ReactNode } from 'react';
import { usePreference } from '../runtime/runtime';
import { Button } from '../ui/button';
import { ChoiceChips } from '../ui/choice';
import { Field, SearchField } from '../ui/field';
import { RuledPanel } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useWhereabouts } from './location-provider';

export const RADII = [null, 1, 3, 5, 10];

export const describeRadius = (miles: number | null): string =>
  miles === null ? 'Any distance' : `${miles} mi`;

const MAX_MATCHES = 6;

const describeArea = (area: Area): string | undefined =>
  /^\d/.test(area.name) ? `Near ${nearestTown(area).name}` : undefined;

export function LocationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { device, locate } = useWhereabouts();
  const [areaName, setAreaName] = usePreference('areaName');
  const [radiusMiles, setRadiusMiles] = usePreference('radiusMiles');
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';
  const matches = AREAS.filter(({ name }) => isSearching && matchesSearch(name, search))
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MAX_MATCHES);

  function choose(name: string | null): void {
    setAreaName(name);
    onClose();
  }

  return (
    <Sheet title="Where are you?" onClose={onClose}>
      <SearchField
        label="ZIP code or town"
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => matches.length > 0 && choose(matches[0].name)}
      />
      {matches.length > 0 && (
        <RuledPanel>
          {matches.map((area) => (
            <ListRow
              key={area.name}
              icon="pin"
              title={area.name}
              detail={describeArea(area)}
              onPress={() => choose(area.name)}
            />
          ))}
        </RuledPanel>
      )}
      {isSearching && matches.length === 0 && (
        <Notice>No ZIP code or town in Fairfax County matches that.</Notice>
      )}

      <Button
        label="Use my location"
        icon="locate"
        isBusy={device === 'locating'}
        onPress={() => void locate().then((isFound) => isFound && choose(null))}
      />
      {device === 'denied' && (
        <Notice kind="warning">
          Location is turned off for this app. Allow it in your settings, or type a ZIP code.
        </Notice>
      )}
      {device === 'failed' && (
        <Notice kind="warning">Your location could not be found. Type a ZIP code instead.</Notice>
      )}

      <Field label="How far will you go?">
        <ChoiceChips
          label="How far will you go?"
          options={RADII}
          nameOf={describeRadius}
          value={radiusMiles}
          onChange={setRadiusMiles}
        />
      </Field>
      <Text variant="caption" tone="muted">
        Distances are worked out on this device. Your location is never sent to us.
      </Text>
      {areaName && (
        <Button
          variant="quiet"
          label={`Stop measuring from ${areaName}`}
          onPress={() => choose(null)}
        />
      )}
    </Sheet>
  );
}
