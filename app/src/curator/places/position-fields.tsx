import { isInsideBox, isInsideOutline } from '@pizza/core/county/boundary';
import type { Point } from '@pizza/core/county/distance';
import { readDecimal } from '@pizza/core/imports/read-values';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '../../forms/fields';
import { AS_IF_TYPED } from '../../forms/use-saved-form';
import { MapFrame, NEIGHBORHOOD_SPAN, WHOLE_COUNTY } from '../../map/places-map';
import { useWrite } from '../../runtime/use-write';
import { Button } from '../../ui/button';
import { Columns, Section } from '../../ui/layout';
import { Failure, Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { textRoom } from '../../ui/theme';
import type { PlaceForm } from './place-form-schema';

const BY_HAND = 'Drop the pin on the map, or type the coordinates.';

// The decimal keypad has no minus sign, which every longitude here needs.
const AS_COORDINATE = { keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const;

function pointAt(latText: string, lngText: string): Point | null {
  const [lat, lng] = [readDecimal(latText), readDecimal(lngText)];
  const point = lat.ok && lng.ok ? { lat: lat.value, lng: lng.value } : null;
  return point && isInsideBox(point) ? point : null;
}

/** The address, and three ways to its coordinates: look-up, a pin on the map, and typing. */
export function PositionFields({ form }: { form: PlaceForm }): ReactNode {
  const [lat, lng, type] = useWatch({ control: form.control, name: ['lat', 'lng', 'type'] });
  const point = useMemo(() => pointAt(lat, lng), [lat, lng]);
  const pins = useMemo(
    () => (point ? [{ ...point, type, id: 'pin', name: 'This place' }] : []),
    [point, type],
  );
  const [isUnknown, setUnknown] = useState(false);

  function moveTo(to: Point): void {
    form.setValue('lat', to.lat.toFixed(5), AS_IF_TYPED);
    form.setValue('lng', to.lng.toFixed(5), AS_IF_TYPED);
    setUnknown(false);
  }

  const lookUp = useWrite({
    send: (api) => api('GET /curator/geocode', { query: { address: form.getValues('address') } }),
    onDone: ({ match }) => (match ? moveTo(match) : setUnknown(true)),
    describeOutage: () => `Address look-up is not answering. ${BY_HAND}`,
  });

  return (
    <Section title="Where it is">
      <FormText
        form={form}
        name="address"
        label="Address"
        autoCapitalize="words"
        onSubmitEditing={() => lookUp.run()}
      />
      <Button icon="search" label="Look up address" isBusy={lookUp.isBusy} onPress={lookUp.run} />
      <Failure message={lookUp.failure} />
      {isUnknown && <Notice kind="warning">{`That address was not found. ${BY_HAND}`}</Notice>}
      <MapFrame
        height={260}
        pins={pins}
        {...(point ? { center: point, span: NEIGHBORHOOD_SPAN } : WHOLE_COUNTY)}
        onPressMap={moveTo}
      />
      <Text variant="caption" tone="muted">
        Tap the map to drop the pin.
      </Text>
      <Columns least={textRoom(140)}>
        <FormText {...AS_COORDINATE} form={form} name="lat" label="Latitude" />
        <FormText {...AS_COORDINATE} form={form} name="lng" label="Longitude" />
      </Columns>
      {point && !isInsideOutline(point) && (
        <Notice kind="warning">
          This pin is outside the county’s outline. You can still save it.
        </Notice>
      )}
    </Section>
  );
}
