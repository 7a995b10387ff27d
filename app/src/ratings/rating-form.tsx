import type { Api } from '@pizza/core/api/client';
import { plainDollars, readDollars } from '@pizza/core/money';
import {
  FULFILLMENT_LABELS,
  FULFILLMENT_METHODS,
  MAX_COMMENT_LENGTH,
  SCORE_LABELS,
  SCORES,
  visitDateRange,
} from '@pizza/core/ratings/rating';
import { ratingFieldsSchema, type RatingFields } from '@pizza/core/ratings/rating-schema';
import { counted } from '@pizza/core/words';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';
import { usePostingObstacle } from '../account/use-member';
import { AS_DOLLARS } from '../forms/field-kinds';
import { FormChoice, FormDate, FormText, type Bound } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { shown, typed } from '../forms/typed';
import { useSavedForm } from '../forms/use-saved-form';
import { IconButton } from '../ui/button';
import { Field } from '../ui/field';
import { Columns, Row } from '../ui/layout';
import { Heading } from '../ui/text';
import { textRoom } from '../ui/theme';

const schema = ratingFieldsSchema.extend({
  amountPaidCents: typed(readDollars, ratingFieldsSchema.shape.amountPaidCents),
});

function Stars({
  form,
  name,
  label,
}: Bound<z.input<typeof schema>, (typeof SCORES)[number]>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row gap="none" role="radiogroup" aria-label={label}>
        {[1, 2, 3, 4, 5].map((stars) => (
          <IconButton
            key={stars}
            role="radio"
            aria-checked={stars === field.value}
            label={`${label}: ${counted(stars, 'star')}`}
            icon="star"
            size={30}
            tone={stars <= field.value ? 'gold' : 'outline'}
            isFilled={stars <= field.value}
            onPress={() => field.onChange(stars)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface Props {
  placeName: string;
  rating: Partial<RatingFields>;
  send: (api: Api, fields: RatingFields) => Promise<unknown>;
  onDone: () => void;
  /** More at the foot of the form. It is given a way to leave without being asked about changes. */
  children?: (leave: () => void) => ReactNode;
}

export function RatingForm({ placeName, rating, send, onDone, children }: Props): ReactNode {
  const [days] = useState(() => visitDateRange(Date.now()));
  const form = useSavedForm({
    schema,
    initial: {
      comment: '',
      visitDate: days.latest,
      ...rating,
      amountPaidCents: shown(rating.amountPaidCents, plainDollars),
    },
    send,
    onDone,
  });

  function leave(): void {
    form.finish();
    onDone();
  }

  return (
    <FormScreen form={form} action="Save rating" obstacle={usePostingObstacle()}>
      <Heading variant="title">{placeName}</Heading>
      <Columns least={230} gap="sm">
        {SCORES.map((score) => (
          <Stars key={score} form={form} name={score} label={SCORE_LABELS[score]} />
        ))}
      </Columns>
      <FormChoice
        form={form}
        name="fulfillmentMethod"
        label="How did you get it?"
        options={FULFILLMENT_METHODS}
        nameOf={(method) => FULFILLMENT_LABELS[method]}
      />
      <Columns least={textRoom(160)}>
        <FormText
          {...AS_DOLLARS}
          form={form}
          name="amountPaidCents"
          label="Amount paid"
          hint="The final total, with tax and fees."
        />
        <FormDate form={form} name="visitDate" label="Visit date" {...days} />
      </Columns>
      <FormText
        form={form}
        name="comment"
        label="Comment"
        hint={`Optional, up to ${MAX_COMMENT_LENGTH} characters.`}
        multiline
      />
      {children?.(leave)}
    </FormScreen>
  );
}
