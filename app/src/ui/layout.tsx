import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gradually } from './gradually';
import { Heading } from './text';
import { RADIUS, space, themed } from './theme';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes up whatever room its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...props }: FlowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]} {...props} />
  );
}

export function Row({ wrap, style, ...props }: FlowProps & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  return <Stack gap="sm" style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Equal columns that stack up when each would be narrower than `least`. */
export function Columns({ least, gap = 'md', children }: FlowProps & { least: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap={gap} style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: least }]}>{child}</View>,
      )}
    </Row>
  );
}

export function Panel({ style, ...props }: FlowProps): ReactNode {
  const styles = useStyles();
  return <Stack style={[styles.panel, styles.padded, style]} {...props} />;
}

const FIRST_ROWS = 6;

/** A panel of rows with a rule between them. */
export function RuledPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.ruled]}>
      <Gradually first={FIRST_ROWS}>{children}</Gradually>
    </View>
  );
}

/** One entry of a RuledPanel that needs more than a ListRow. */
export function PanelItem({ style, ...props }: FlowProps): ReactNode {
  const styles = useStyles();
  return <Stack gap="sm" style={[styles.item, style]} {...props} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row wrap style={styles.spread}>
        <Heading>{title}</Heading>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  columns: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1 },
  panel: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: space.lg },
  item: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.surface },
  // The rows are opaque, so the panel's own colour shows between them as rules.
  ruled: { backgroundColor: colors.line, gap: 1 },
}));
