import type { ReactNode } from 'react';
import { RADIUS, space, TOUCH, useColors } from '../../ui/theme';
import type { DatePickerProps } from '../platform';

export function WebDatePicker({
  label,
  value,
  earliest,
  latest,
  onChange,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={earliest}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH,
        paddingInline: space.md,
        font: '1rem -apple-system, "Segoe UI", Roboto, sans-serif',
        color: colors.ink,
        background: colors.surface,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS,
      }}
    />
  );
}
