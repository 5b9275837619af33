import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Resource } from '../../store/use-resource';
import { layoutStyles } from '../../theme';
import { useIsTextLarge } from '../../utilities/use-is-text-large';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ResourcePlaceholder } from '../resource-views';
import { ActionRow, type ActionRowProps } from '../rows';
import { FieldFrame, SearchField } from '../TextField';

export const MAX_PICKER_RESULTS = 6;

interface SearchPickerProps {
  label: string;
  valueText: string;
  resource: Resource<unknown>;
  results: ActionRowProps[];
  onSearch: (searchText: string) => void;
}

/** A form control that chooses one entry of a long list. */
export const SearchPicker = ({
  label,
  valueText,
  resource,
  results,
  onSearch,
}: SearchPickerProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const isTextLarge = useIsTextLarge();

  const selectResult = ({ onPress }: ActionRowProps): void => {
    onPress();
    setIsOpen(false);
  };

  return (
    <View style={layoutStyles.stack}>
      <FieldFrame label={label}>
        <View style={[layoutStyles.fill, isTextLarge ? styles.stackedValue : layoutStyles.row]}>
          <AppText variant="input" style={isTextLarge ? styles.fullWidth : layoutStyles.fill}>
            {valueText}
          </AppText>
          <Button
            variant="link"
            label={isOpen ? 'Keep' : 'Change'}
            objectName={label}
            onPress={() => setIsOpen(!isOpen)}
          />
        </View>
      </FieldFrame>
      {isOpen && (
        <Card>
          <SearchField label="Search" onSearch={onSearch} />
          {!resource.data && <ResourcePlaceholder resource={resource} />}
          <View>
            {results.map((result, index) => (
              <ActionRow key={index} {...result} onPress={() => selectResult(result)} />
            ))}
          </View>
          <AppText color="detail">
            {resource.data !== undefined && results.length === 0 && 'Nothing matches that search.'}
          </AppText>
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stackedValue: { alignItems: 'flex-start' },
  fullWidth: { width: '100%' },
});
