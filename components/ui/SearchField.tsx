import { View } from 'react-native';

import { buildSearchIndexes } from '@/domain/text/text-search';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Runs on focus, so that its indexes are built while the keyboard opens, not on a keystroke. */
  searchRecords: (query: string) => unknown;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  searchRecords,
  autoFocus,
}: SearchFieldProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-2xl border border-border bg-input pl-4 pr-1">
      <Icon name="search" color="muted" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => buildSearchIndexes(searchRecords)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="x"
          color="muted"
          accessibilityLabel="Clear text"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
