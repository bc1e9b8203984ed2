import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { HomeBarSpacer } from './HomeBarSpacer';
import { PageFrame } from './PageFrame';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useIsScrolled } from './useIsScrolled';

interface ScrollPageProps extends Omit<PageHeaderProps, 'isTitleVisible'> {
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls inside the page margins. */
export function ScrollPage({ footer, children, ...headerProps }: ScrollPageProps) {
  const { isScrolled, scrollProps } = useIsScrolled();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <PageFrame footer={footer}>
      <PageHeader {...headerProps} isTitleVisible={isScrolled} />
      <ScrollView {...scrollProps} ref={scrollViewRef} contentContainerStyle={styles.content}>
        {children}
        {!footer && <HomeBarSpacer />}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.section },
});
