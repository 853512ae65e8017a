import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { FormSubmission } from '@/hooks/account/useAccountForm';
import { space } from '@/styles/tokens';

interface AccountFormScreenProps {
  title: string;
  introduction: string;
  form: FormSubmission;
  /** Defaults to `title`. */
  submitLabel?: string;
  destructive?: boolean;
  /** Buttons shown under the card. */
  links?: ReactNode;
  /** The fields. */
  children: ReactNode;
}

export function AccountFormScreen({
  title,
  introduction,
  form,
  submitLabel = title,
  destructive,
  links,
  children,
}: AccountFormScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <ScrollArea>
        <View style={styles.column}>
          <Card>
            <View role="form" style={styles.form}>
              <AppText tone="muted">{introduction}</AppText>
              {children}
              {form.formError !== null && <Banner kind="error" message={form.formError} />}
              <AppButton
                label={submitLabel}
                variant={destructive ? 'danger' : 'primary'}
                isBusy={form.isBusy}
                onPress={form.submitRequest}
              />
            </View>
          </Card>
          <Column gap="xs">{links}</Column>
        </View>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: space.sm },
  form: { gap: space.lg, paddingVertical: space.xs },
});
