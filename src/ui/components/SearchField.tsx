import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { commonText } from '@/i18n/common';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (query: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField({ trailing, ...inputProps }: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = inputProps;
  return (
    <Input
      role="searchbox"
      isLabelHidden
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} />}
      trailing={
        <>
          {value !== '' && (
            <IconButton icon={X} label={commonText.clearSearch} onPress={() => onChangeText('')} />
          )}
          {trailing}
        </>
      }
      {...inputProps}
    />
  );
}
