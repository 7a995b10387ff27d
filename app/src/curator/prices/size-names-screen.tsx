import { sizeNameSchema, type ScopedSizeName, type Workspace } from '@pizza/core/api/curation';
import { readDecimal } from '@pizza/core/imports/read-values';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { AS_DECIMAL } from '../../forms/field-kinds';
import { FormChoice, FormText } from '../../forms/fields';
import { Submit } from '../../forms/form-screen';
import { typed } from '../../forms/typed';
import { useSavedForm } from '../../forms/use-saved-form';
import type { ScreenProps } from '../../navigation/params';
import { LoadedFresh } from '../../runtime/loaded';
import { useRead } from '../../runtime/use-read';
import { useWrite } from '../../runtime/use-write';
import { IconButton } from '../../ui/button';
import { Columns, Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Failure } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ShowMore } from '../../ui/show-more';
import { Text } from '../../ui/text';
import { textRoom } from '../../ui/theme';

const schema = sizeNameSchema.extend({
  diameterIn: typed(readDecimal, sizeNameSchema.shape.diameterIn),
});

function SizeNames({ place, sizeNames }: Workspace): ReactNode {
  const params = { id: place.id };
  const describeScope = (scope: ScopedSizeName['scope']): string =>
    scope === 'chain' ? `Every ${place.chainName}` : 'This place';
  const form = useSavedForm({
    schema,
    initial: { name: '', diameterIn: '', scope: place.chainName ? 'chain' : 'place' },
    send(api, size) {
      const listed = sizeNames.find(
        ({ name, scope }) => scope === size.scope && name.toLowerCase() === size.name.toLowerCase(),
      );
      const body = { ...size, seenDiameterIn: listed?.diameterIn };
      return api('PUT /curator/places/:id/size-names', { params, body });
    },
    isReused: true,
  });
  const forget = useWrite({
    send: (api, size: ScopedSizeName) =>
      api('PUT /curator/places/:id/size-names', { params, body: { ...size, diameterIn: null } }),
  });

  return (
    <Screen width="form">
      <Text>{`Say what ${place.name} means by names such as “Large”, and its prices can be compared with everyone else’s. To change a name’s size, enter it again.`}</Text>
      <ShowMore items={sizeNames} first={20}>
        {(size) => (
          <ListRow
            key={size.scope + size.name}
            title={size.name}
            detail={dotted(`${size.diameterIn} inches`, describeScope(size.scope))}
            end={
              <IconButton
                icon="remove"
                label={`Forget ${size.name}`}
                onPress={() => forget.run(size)}
              />
            }
          />
        )}
      </ShowMore>
      <Failure message={forget.failure} />
      <Panel>
        <Columns least={textRoom(130)}>
          <FormText form={form} name="name" label="Size name" autoCapitalize="words" />
          <FormText {...AS_DECIMAL} form={form} name="diameterIn" label="Inches across" />
        </Columns>
        {place.chainName && (
          <FormChoice
            form={form}
            name="scope"
            label="Holds at"
            options={['chain', 'place']}
            nameOf={describeScope}
          />
        )}
        <Submit form={form} action="Save size name" />
      </Panel>
    </Screen>
  );
}

export function SizeNamesScreen({ route: { params } }: ScreenProps<'SizeNames'>): ReactNode {
  return (
    <LoadedFresh query={useRead('GET /curator/places/:id', { params })}>
      {(workspace) => <SizeNames {...workspace} />}
    </LoadedFresh>
  );
}
