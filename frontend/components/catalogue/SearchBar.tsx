import { MAX_SEARCH_LENGTH } from '@gym/domain/contracts/catalogue';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Stack';
import { radius } from '@/constants/theme';
import { changeFilters, useCatalogueFilters, type Shelf } from '@/stores/catalogueFilters';
import { sheetFilters } from './FilterSheet';

interface Props {
  shelf: Shelf;
  onOpenFilters: () => void;
}

export const SearchBar = memo(function SearchBar({ shelf, onOpenFilters }: Props): ReactNode {
  const q = useCatalogueFilters((state) => state[shelf].filters.q ?? '');
  const chosen = useCatalogueFilters((state) => sheetFilters(state[shelf].filters).length);
  return (
    <Stack row gap="sm" align="stretch">
      <Stack grow>
        <Field
          label="Search programs"
          labelHidden
          placeholder="Search by title"
          icon={Search}
          value={q}
          onChangeText={(typed) => changeFilters(shelf, { q: typed })}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          trailing={
            q !== '' && (
              <IconButton
                icon={X}
                label="Clear search"
                tone="secondary"
                ground="clear"
                onPress={() => changeFilters(shelf, { q: undefined })}
              />
            )
          }
        />
      </Stack>
      <Button
        compact
        kind={chosen > 0 ? 'primary' : 'secondary'}
        icon={SlidersHorizontal}
        label={chosen > 0 ? String(chosen) : 'Filters'}
        aria-label={chosen > 0 ? `Filters, ${chosen} chosen` : 'Filters'}
        onPress={onOpenFilters}
        style={styles.button}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  // Lower than a form's field, to leave the screen to the cards.
  input: { minHeight: 46, paddingRight: 0 },
  button: { borderRadius: radius.control, paddingHorizontal: 14 },
});
