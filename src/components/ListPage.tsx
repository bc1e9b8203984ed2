import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { HomeBarSpacer } from './HomeBarSpacer';
import { PageFrame } from './PageFrame';
import { PageHeader } from './PageHeader';
import { useIsScrolled } from './useIsScrolled';

/** FlashList would otherwise scroll to keep the old first row in view when a filter changes. */
const KEEP_SCROLL_OFFSET = { disabled: true };

interface ListPageProps<Item> {
  title: string;
  /** Shows the small title without scrolling, for a header that has no large one. */
  isTitlePinned?: boolean;
  onBack?: () => void;
  /** Scrolls with the rows, inside the page margins. */
  header: ReactNode;
  items: readonly Item[];
  renderItem: FlashListProps<Item>['renderItem'];
  emptyState: ReactNode;
}

/** A screen of recycled full-width rows. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>) {
  const { title, isTitlePinned = false, onBack, header, items, renderItem, emptyState } = props;
  const { isScrolled, onScroll } = useIsScrolled();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  // The header's height changes with `isTitlePinned`, which would move its controls off the screen.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [isTitlePinned]);

  return (
    <PageFrame>
      <PageHeader title={title} onBack={onBack} isTitleVisible={isScrolled || isTitlePinned} />
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          ListHeaderComponent={
            <View style={[styles.header, isTitlePinned && styles.headerUnderDivider]}>{header}</View>
          }
          ListFooterComponent={HomeBarSpacer}
          ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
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
  emptyState: { paddingHorizontal: spacing.page },
  content: { paddingBottom: spacing.lg },
});
