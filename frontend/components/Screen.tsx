import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { spacing } from '../styles/tokens';
import { Column, Row } from './Flex';
import { Header } from './Header';
import { OfflineBar } from './OfflineBar';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` leaves both to them, for a virtualized list or a map. */
  layout?: 'scroll' | 'fill';
  /** The main actions, laid out in a row that stays above the keyboard. */
  footer?: ReactNode;
  /** Set it on screens that need a connection. */
  hasOfflineBar?: boolean;
}

/** The frame of every screen that is not a full-screen map. Outside the tabs it has a back button. */
export function Screen({ title, children, layout = 'scroll', footer, hasOfflineBar }: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} onBack={isTab ? undefined : navigation.goBack} />
      {hasOfflineBar && <OfflineBar />}
      {layout === 'scroll' ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom: spacing.lg + bottomInset }]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column isFlexible>{children}</Column>
      )}
      {footer ? (
        <View
          style={[styles.footer, !isTab && styles.raisedFooter, { paddingBottom: Math.max(bottomInset, spacing.md) }]}
        >
          <Row>{footer}</Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  raisedFooter: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
}));
