import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { colors, radius, sizes, spacing, typography } from '../../theme';

interface SearchFieldProps {
  /** Null until the field is focused, and again after Cancel. */
  query: string | null;
  onChange: (query: string) => void;
  onCancel: () => void;
}

export function SearchField({ query, onChange, onCancel }: SearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const text = query ?? '';

  function clearText() {
    inputRef.current?.focus();
    onChange('');
  }

  return (
    <View style={styles.row}>
      <View style={[styles.field, query !== null && styles.activeField]}>
        <Icon name="search" size={sizes.smallIcon} />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('handbook.searchPlaceholder')}
          placeholder={t('handbook.searchPlaceholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.text}
          value={text}
          onChangeText={onChange}
          onFocus={() => onChange(text)}
          autoCapitalize="none"
          autoComplete="off"
          // iOS would replace unaccented words. Android keeps its default, as Telex input can rely on suggestions.
          autoCorrect={Platform.select({ ios: false })}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={sizes.smallIcon}
            label={t('handbook.clearSearch')}
            onPress={clearText}
          />
        )}
      </View>
      {query !== null && (
        <PressableScale aria-label={t('common.cancel')} onPress={onCancel} style={styles.cancel}>
          <AppText variant="labelStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('common.cancel')}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  activeField: { borderColor: colors.text, backgroundColor: colors.page },
  // No lineHeight: iOS draws a single-line input off centre when it has one.
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The field's border already shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  cancel: { minWidth: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
});
