import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import type { ChoiceProps } from './Option';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

/** A card with one radio row for each option. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
            >
              <RowContent
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                tone={option.tone}
              >
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'link' : 'inputBorder'}
                  size={26}
                />
              </RowContent>
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}
