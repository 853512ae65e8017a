import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { space } from '@/styles/tokens';
import type { Focusable } from '@/hooks/core/useFieldControls';
import { MAX_DIMENSION_LENGTH, type Measurement } from '@/models/measurement';
import type { MeasurementPart } from '@/rules/measure';

// Feet and inches need ' and ", which number pads lack.
const SYSTEM_PROPS: Record<
  Measurement['system'],
  Pick<TextInputProps, 'placeholder' | 'keyboardType'>
> = {
  metric: { placeholder: 'm', keyboardType: 'decimal-pad' },
  imperial: {
    placeholder: `ft' in"`,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  },
};

interface MeasurePartRowProps extends Pick<Measurement, 'kind' | 'system'> {
  part: MeasurementPart;
  lengthError?: string;
  widthError?: string;
  onChange: (part: MeasurementPart) => void;
  /** Omitted for the only part. */
  onRemove?: () => void;
}

export function MeasurePartRow({
  part,
  kind,
  system,
  lengthError,
  widthError,
  onChange,
  onRemove,
}: MeasurePartRowProps): ReactElement {
  const widthInput = useRef<Focusable | null>(null);
  const inputProps = {
    ...SYSTEM_PROPS[system],
    maxLength: MAX_DIMENSION_LENGTH,
    autoCorrect: false,
  };
  return (
    <Inline gap="xs" align="flex-start">
      <Column fill>
        <FieldRow minFieldWidth={100}>
          <TextField
            {...inputProps}
            label={part.subtract ? 'Opening length' : 'Length'}
            autoFocus={part.length === ''}
            value={part.length}
            error={lengthError}
            onChange={(length) => onChange({ ...part, length })}
            onNext={kind === 'area' ? () => widthInput.current?.focus() : undefined}
          />
          {kind === 'area' && (
            <TextField
              {...inputProps}
              label={part.subtract ? 'Opening width' : 'Width'}
              value={part.width}
              error={widthError}
              onChange={(width) => onChange({ ...part, width })}
              inputRef={(input) => {
                widthInput.current = input;
              }}
            />
          )}
        </FieldRow>
      </Column>
      {onRemove && (
        <View style={styles.belowLabel}>
          <IconButton icon="close" tone="muted" label="Remove this size" onPress={onRemove} />
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ belowLabel: { paddingTop: space.xxl } });
