import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { RADIUS, space, textRoom, themed } from './theme';
import { useAnnouncement } from './use-announcement';

const LOOKS = {
  info: { icon: 'info', tone: 'muted' },
  good: { icon: 'check', tone: 'basil' },
  warning: { icon: 'warning', tone: 'amber' },
  error: { icon: 'warning', tone: 'tomato' },
} as const;

interface Props {
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  /** Runs from edge to edge, as under a header. */
  isBanner?: boolean;
  action?: ReactNode;
  children: string;
}

export function Notice({ kind = 'info', icon, isBanner, action, children }: Props): ReactNode {
  const styles = useStyles();
  const look = LOOKS[kind];
  return (
    <Row wrap style={[styles.notice, styles[kind], isBanner && styles.banner]}>
      <Icon name={icon ?? look.icon} size={16} tone={look.tone} />
      <Stack style={styles.words}>
        <Text variant="small" role={kind === 'error' ? 'alert' : 'status'} aria-live="polite">
          {children}
        </Text>
      </Stack>
      {action}
    </Row>
  );
}

/** What went wrong, if anything did. */
export function Failure({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? <Notice kind="error">{message}</Notice> : null;
}

/** Why something cannot be done offline, if that is so. */
export function Obstacle({ message }: { message: string | null | undefined }): ReactNode {
  return message ? (
    <Notice kind="warning" icon="offline">
      {message}
    </Notice>
  ) : null;
}

export function Tag({ kind = 'info', children }: Pick<Props, 'kind' | 'children'>): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="caption" tone={LOOKS[kind].tone} style={[styles.tag, styles[kind]]}>
      {children}
    </Text>
  );
}

const useStyles = themed((colors) => ({
  notice: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
  },
  banner: { paddingHorizontal: space.lg, borderRadius: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(110), paddingVertical: space.sm },
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
    fontWeight: '700',
  },
  info: { backgroundColor: colors.sunken },
  good: { backgroundColor: colors.basilWash },
  warning: { backgroundColor: colors.amberWash },
  error: { backgroundColor: colors.tomatoWash },
}));
