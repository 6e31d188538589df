import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from './button.tsx';
import { Field, type FieldProps } from './field.tsx';

interface Props extends FieldProps {
  onStep(direction: 1 | -1): void;
}

/** A figure that can be typed or stepped. Its arrows get `<testID>-down` and `<testID>-up`. */
export function Stepper({ onStep, ...field }: Props): ReactElement {
  const { label, testID } = field;
  return (
    <Field
      figure
      inputMode="decimal"
      selectTextOnFocus
      before={
        <IconButton
          repeats
          label={`Lower ${label}`}
          glyph={Minus}
          testID={testID && `${testID}-down`}
          onPress={() => onStep(-1)}
        />
      }
      after={
        <IconButton
          repeats
          label={`Raise ${label}`}
          glyph={Plus}
          testID={testID && `${testID}-up`}
          onPress={() => onStep(1)}
        />
      }
      {...field}
    />
  );
}
