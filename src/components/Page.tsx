import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSize } from '@/lib/layout';
import { colors, radius, shadows, space } from '@/styles';
import { SheetHost } from './BottomSheet';
import { PageInsetContext, ShellContext } from './page-context';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { scrollStyles } from './scroll-styles';
import { Column } from './Stack';
import { useRefreshControl } from './use-refresh-control';
import { useScrollMemory } from './use-scroll-memory';

const WIDTHS = { form: 720, wide: 1180, full: 1760 };
const ASIDE_WIDTH = 320;
const TAB_BAR_CLEARANCE = 84;

export type PageProps = PageHeaderProps & {
  width?: keyof typeof WIDTHS;
  /** Stays under the title while the content scrolls: search, tabs, progress. */
  toolbar?: ReactNode;
  /** The main action, docked at the bottom. */
  footer?: ReactNode;
  /** A column beside the content. Give it only on desktop widths. */
  aside?: ReactNode;
  /** False when the content scrolls itself, as `PageList` does, or fills the page, as a map does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
  children: ReactNode;
};

/** The frame of every signed-in screen. It alone deals with safe areas, the keyboard, the tab bar and width. */
export function Page({
  width = 'wide',
  toolbar,
  footer,
  aside,
  scroll = true,
  scrollRef,
  children,
  ...header
}: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isPhone = useSize() === 'phone';
  const shell = use(ShellContext);
  const refreshControl = useRefreshControl();
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scroller.current);
  const memory = useScrollMemory('page', (y) => scroller.current?.scrollTo({ y, animated: false }));

  const tabBar = isPhone && !header.back && !footer && shell.tabBar;
  const gutter = isPhone ? space.xl : 24;
  const column = [styles.column, { maxWidth: WIDTHS[width] + 2 * gutter, paddingHorizontal: gutter }];
  const hasHeader = header.title !== undefined;
  const paddingBottom = gutter + (footer ? 0 : insets.bottom) + (tabBar ? TAB_BAR_CLEARANCE : 0);
  const content = [column, { paddingTop: hasHeader ? space.xs : gutter, paddingBottom }];
  const safe = { paddingTop: insets.top, paddingLeft: isPhone ? insets.left : 0, paddingRight: insets.right };

  return (
    <SheetHost>
      <KeyboardAvoidingView behavior="padding" style={[styles.page, safe]}>
        {shell.banner}
        <View style={styles.columns}>
          <View style={[styles.main, aside ? { maxWidth: WIDTHS[width] + 2 * gutter } : null]}>
            {hasHeader && (
              <Column style={[column, styles.top, !isPhone && styles.roomyTop]}>
                <PageHeader {...header} />
                {toolbar}
              </Column>
            )}
            {scroll ? (
              <ScrollView
                ref={scroller}
                {...memory}
                refreshControl={width === 'form' ? undefined : refreshControl}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                style={scrollStyles.view}
                contentContainerStyle={[content, scrollStyles.content, styles.blocks]}
              >
                {children}
              </ScrollView>
            ) : (
              <PageInsetContext value={content}>{children}</PageInsetContext>
            )}
            {footer && (
              <View style={!isPhone && column}>
                <Column style={[styles.footer, { paddingBottom: space.lg + insets.bottom }]}>{footer}</Column>
              </View>
            )}
          </View>
          {aside && (
            <ScrollView style={styles.aside} contentContainerStyle={styles.asideContent}>
              {aside}
            </ScrollView>
          )}
        </View>
        {tabBar}
      </KeyboardAvoidingView>
    </SheetHost>
  );
}

/** The page's gutters, for content of a `scroll={false}` page that is not a `PageList`. */
export function PageBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column fill style={use(PageInsetContext)}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  main: { flex: 1 },
  column: { width: '100%', marginHorizontal: 'auto' },
  top: { paddingTop: space.md, paddingBottom: space.sm },
  roomyTop: { paddingTop: space.xl, paddingBottom: space.md },
  blocks: { gap: space.lg },
  footer: {
    paddingHorizontal: space.xl,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.docked,
  },
  aside: { flexGrow: 0, flexShrink: 0, width: ASIDE_WIDTH + 24 },
  asideContent: { gap: space.lg, paddingVertical: 24, paddingRight: 24 },
});
