import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ListRenderItem,
} from 'react-native';

import { spacing } from '../theme';
import { HomeBarSpacer } from './HomeBarSpacer';
import { PageFrame } from './PageFrame';
import { PageHeader } from './PageHeader';
import { useIsScrolled } from './useIsScrolled';

/** In screen heights. The default of 21 would keep about 200 images mounted. */
const RENDER_WINDOW_SIZE = 7;

interface ListPageProps<Item> {
  title: string;
  /** Shows the small title without scrolling, for a header that has no large one. */
  isTitlePinned?: boolean;
  onBack?: () => void;
  /** Scrolls with the rows, inside the page margins. */
  header: ReactNode;
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
  emptyState: ReactNode;
}

/**
 * A screen of virtualized full-width rows.
 *
 * It does not use FlashList, which throws when a search shortens the list before a row has reported its layout:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>) {
  const { title, isTitlePinned = false, onBack, header, items, renderItem, emptyState } = props;
  const { isScrolled, scrollProps } = useIsScrolled();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  // The header's height changes with `isTitlePinned`, which would move its controls off the screen.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isTitlePinned]);

  return (
    <PageFrame>
      <PageHeader title={title} onBack={onBack} isTitleVisible={isScrolled || isTitlePinned} />
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <FlatList
          {...scrollProps}
          ref={listRef}
          data={items}
          renderItem={renderItem}
          ListHeaderComponent={
            <View style={[styles.header, isTitlePinned && styles.headerUnderDivider]}>{header}</View>
          }
          ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
          ListFooterComponent={HomeBarSpacer}
          windowSize={RENDER_WINDOW_SIZE}
          // Android would detach a text field in the header, and drop its focus, when it scrolls out of view.
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => Keyboard.dismiss()}
          contentContainerStyle={styles.content}
        />
      </KeyboardAvoidingView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  headerUnderDivider: { paddingTop: spacing.md },
  emptyState: { flexGrow: 1, paddingHorizontal: spacing.page },
  content: { flexGrow: 1, paddingBottom: spacing.lg },
});
