import { REPORT_REASON_LABELS, REPORT_REASONS } from '@pizza/core/ratings/rating';
import { reportFieldsSchema } from '@pizza/core/ratings/rating-schema';
import type { ReactNode } from 'react';
import { usePostingObstacle } from '../account/use-member';
import { FormChoice, FormText } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useSavedForm } from '../forms/use-saved-form';
import type { ScreenProps } from '../navigation/params';
import { useFinish } from '../navigation/use-finish';

export function ReportRatingScreen({ route: { params } }: ScreenProps<'ReportRating'>): ReactNode {
  const form = useSavedForm({
    schema: reportFieldsSchema,
    initial: { note: '' },
    send: (api, body) => api('PUT /ratings/:id/report', { params, body }),
    onDone: useFinish('Thanks. A curator will look at it.'),
  });
  return (
    <FormScreen form={form} action="Send report" obstacle={usePostingObstacle()}>
      <FormChoice
        form={form}
        name="reason"
        label="What is wrong with it?"
        options={REPORT_REASONS}
        nameOf={(reason) => REPORT_REASON_LABELS[reason]}
      />
      <FormText
        form={form}
        name="note"
        label="Note"
        hint="Optional. Only curators see it, and the author is not told who reported them."
        multiline
      />
    </FormScreen>
  );
}
