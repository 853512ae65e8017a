import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Icon } from '@/components/ui/Icon';
import { space } from '@/styles/tokens';

import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" size={20} tone="muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon="close" label="Clear search" tone="muted" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: space.md } });
