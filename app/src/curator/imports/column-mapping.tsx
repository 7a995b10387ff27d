import type { ImportReport } from '@pizza/core/api/imports';
import { COLUMNS, type ColumnName, type SheetKind } from '@pizza/core/imports/columns';
import type { ReactNode } from 'react';
import { MenuChip } from '../../ui/choice';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ShowMore } from '../../ui/show-more';

interface Props extends Pick<ImportReport, 'headings' | 'mapping'> {
  kind: SheetKind;
  onChange: (mapping: ImportReport['mapping']) => void;
}

export function ColumnMapping({ kind, headings, mapping, onChange }: Props): ReactNode {
  // Giving a column a meaning takes that meaning from whichever column had it.
  function assign(index: number, column: ColumnName | null): void {
    onChange(mapping.map((old, at) => (at === index ? column : old === column ? null : old)));
  }

  const columns = headings.map(({ text, example }, index) => ({
    title: text || `Column ${index + 1}`,
    example,
    index,
  }));
  return (
    <Section title="Columns">
      <ShowMore items={columns} first={10}>
        {({ title, example, index }) => (
          <ListRow
            key={index}
            title={title}
            detail={example}
            end={
              <MenuChip
                label={`“${title}” holds`}
                options={[null, ...COLUMNS[kind]]}
                nameOf={(column) => column ?? 'Ignored'}
                value={mapping[index]}
                isOn={mapping[index] !== null}
                onChange={(column) => assign(index, column)}
              />
            }
          />
        )}
      </ShowMore>
    </Section>
  );
}
