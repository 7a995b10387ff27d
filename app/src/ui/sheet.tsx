import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { Heading } from './text';
import { space, themed, useIsWide } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the screen for as long as it is rendered: at the bottom of a phone, mid-screen at a desk. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // A browser's Back button changes the screen without asking the sheet.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, isWide && styles.middle]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.panel, isWide && styles.floating, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const CORNER = 18;

const useStyles = themed((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  middle: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '86%',
    backgroundColor: colors.ground,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
  },
  floating: { borderRadius: CORNER },
  header: { justifyContent: 'space-between', padding: space.sm, paddingLeft: space.lg },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
}));
