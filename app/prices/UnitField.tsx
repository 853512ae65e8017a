import { memo, useState, type ReactElement } from 'react';

import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useUnitOptions } from '@/hooks/prices/useUnitOptions';
import { MAX_UNIT_LENGTH } from '@/models/fields';

// Units are trimmed, so no unit equals this value.
const OTHER_UNIT = ' other';

interface UnitFieldProps {
  value: string;
  onChange: (unit: string) => void;
}

/** A picker of known units. "Other…" turns it into a text field for the user's own. */
export const UnitField = memo(function UnitField({
  value,
  onChange,
}: UnitFieldProps): ReactElement {
  const units = useUnitOptions(value.trim());
  // Null unless the text field is shown.
  const [unitBeforeTyping, setUnitBeforeTyping] = useState<string | null>(null);

  if (unitBeforeTyping !== null) {
    const stopTyping = (): void => {
      if (value.trim() === '') onChange(unitBeforeTyping);
      setUnitBeforeTyping(null);
    };
    return (
      <TextField
        label="Unit"
        value={value}
        onChange={onChange}
        onBlur={stopTyping}
        onSubmit={stopTyping}
        maxLength={MAX_UNIT_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  return (
    <SelectField
      label="Unit"
      value={value.trim()}
      options={[
        ...units.map((unit) => ({ value: unit, label: unit })),
        { value: '', label: 'None' },
        { value: OTHER_UNIT, label: 'Other…' },
      ]}
      onChange={(unit) => {
        if (unit === OTHER_UNIT) setUnitBeforeTyping(value);
        onChange(unit === OTHER_UNIT ? '' : unit);
      }}
    />
  );
});
