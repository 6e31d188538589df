import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button.tsx';
import { Field } from './field.tsx';
import { Icon } from './icon.tsx';
import { space } from './theme.ts';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  testID: string;
}

const styles = StyleSheet.create({ icon: { marginLeft: space.m, marginRight: -space.xs } });

export function SearchField({ label, value, onChange, testID }: Props): ReactElement {
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={80}
      returnKeyType="search"
      testID={testID}
      before={
        <View style={styles.icon}>
          <Icon glyph={Search} color="muted" size={18} />
        </View>
      }
      after={
        value !== '' && (
          <IconButton label="Clear the search" glyph={X} testID={`${testID}-clear`} onPress={() => onChange('')} />
        )
      }
    />
  );
}
