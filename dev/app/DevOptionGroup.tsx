import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { SectionLabel } from '~/atoms/SectionLabel';
import { Touchable } from '~/atoms/Touchable';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';

interface DevOptionGroupProps<Option extends string> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function DevOptionGroup<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: DevOptionGroupProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <SectionLabel label={label} />
      <View style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === selectedOption}
            onPress={() => onSelect(option)}
            style={[styles.option, option === selectedOption && styles.selectedOption]}>
            <AppText color={option === selectedOption ? 'accent' : 'textMuted'}>{option}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
});
