import type { Workspace } from '@pizza/core/api/curation';
import { formatPhone } from '@pizza/core/places/links';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useStack } from '../../navigation/use-stack';
import { WebLinkButton } from '../../places/link-buttons';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';

export function MenuHeading({ place }: Pick<Workspace, 'place'>): ReactNode {
  const stack = useStack();
  const { id } = place;
  return (
    <Stack gap="sm">
      <Heading variant="title">{place.name}</Heading>
      <Text tone="muted">
        {dotted(
          place.address,
          place.phone && formatPhone(place.phone),
          !place.active && 'Deactivated',
        )}
      </Text>
      <Row wrap>
        <WebLinkButton label="Open its menu" url={place.menuSourceUrl ?? place.orderUrl} />
        <Button
          icon="add"
          label="Add a price"
          onPress={() => stack.navigate('EditPrice', { id })}
        />
        <Button
          variant="quiet"
          label="Edit place"
          onPress={() => stack.navigate('EditPlace', { id })}
        />
        <Button
          variant="quiet"
          label="Size names"
          onPress={() => stack.navigate('SizeNames', { id })}
        />
      </Row>
    </Stack>
  );
}
