import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddTile } from '@/components/buttons/AddTile';
import { AppButton } from '@/components/buttons/AppButton';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { useLocalStore } from '@/context/localStore';
import { createStylesHook } from '@/context/theme';
import { pickLibraryImage } from '@/device/imageLibrary';
import { useBusyState } from '@/hooks/core/useBusyState';
import type { FieldBinding } from '@/hooks/core/useFormState';
import { addLogo } from '@/services/media/logo';
import { radius, space } from '@/styles/tokens';

import { MediaImage } from './MediaImage';

/** `value` is the logo's media id. */
export function LogoField({ value, onChange }: FieldBinding<string | null>): ReactElement {
  const styles = useStyles();
  const store = useLocalStore();
  const [isSaving, runWhileSaving] = useBusyState();

  async function chooseLogo(): Promise<void> {
    const image = await pickLibraryImage();
    if (image) onChange(await runWhileSaving(() => addLogo(store, image)));
  }

  return (
    <Column gap="xs">
      <AppText variant="label">Logo</AppText>
      {value === null ? (
        <AddTile
          label="Choose logo"
          icon="add-photo-alternate"
          isBusy={isSaving}
          onPress={chooseLogo}
        />
      ) : (
        <Inline gap="md">
          <View style={styles.preview}>
            <MediaImage mediaId={value} fit="contain" label="Company logo" />
          </View>
          <Column gap="xs" fill>
            <AppButton
              label="Change logo"
              variant="tinted"
              isBusy={isSaving}
              onPress={chooseLogo}
            />
            <AppButton label="Remove logo" variant="dangerLink" onPress={() => onChange(null)} />
          </Column>
        </Inline>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: {
    width: 128,
    height: 100,
    padding: space.sm,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.card,
    backgroundColor: palette.paper,
  },
}));
