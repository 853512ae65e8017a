import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Column } from '@/components/layout/Column';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import type { DialogRequest } from '@/context/dialog';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

interface DialogBoxProps extends DialogRequest<string> {
  onAnswer: (value: string | null) => void;
}

export function DialogBox({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onAnswer,
}: DialogBoxProps): ReactElement {
  const styles = useStyles();
  const dismissDialog = (): void => onAnswer(null);
  return (
    <Overlay label={title} onRequestClose={dismissDialog}>
      <View style={styles.container}>
        <Backdrop onPress={dismissDialog} />
        <View style={styles.box}>
          <ScrollArea>
            <Column gap="sm">
              <AppText variant="section" role="heading" align="center">
                {title}
              </AppText>
              {message !== undefined && <AppText align="center">{message}</AppText>}
            </Column>
            <View style={choices.length > 1 ? styles.buttonColumn : styles.buttonRow}>
              {choices.map(({ value, label, variant }) => (
                <AppButton
                  key={value}
                  label={label}
                  variant={variant}
                  onPress={() => onAnswer(value)}
                  style={styles.button}
                />
              ))}
              <AppButton
                label={cancelLabel}
                variant={choices.length === 0 ? 'primary' : 'secondary'}
                onPress={dismissDialog}
                style={styles.button}
              />
            </View>
          </ScrollArea>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  box: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  buttonRow: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: space.sm },
  buttonColumn: { gap: space.sm },
  button: { flexGrow: 1 },
}));
