import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, GUTTER, MAX_WIDTH, radius, space } from '@/lib/theme';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';
import { Toasts } from './Toasts';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Holds its height, for a search whose results come and go. */
  tall?: boolean;
}

/** A task that rises from the bottom. Render it only while it is open. */
export function Sheet({ title, onClose, children, tall }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[{ minHeight: insets.top + space.xl }, !tall && styles.fill]}
        />
        <View style={[styles.sheet, tall && styles.fill, { paddingBottom: insets.bottom }]}>
          <Inline style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. */}
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: color.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: color.outline,
    backgroundColor: color.raised,
  },
  header: { paddingLeft: GUTTER, paddingRight: space.sm, paddingTop: space.sm },
  content: { gap: space.md, padding: GUTTER, paddingTop: space.sm },
});
