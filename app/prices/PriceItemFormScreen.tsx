import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { LINE_TYPE_OPTIONS } from '@/app/estimates/labels';
import type { ScreenProps } from '@/app/navigation/types';
import { IconButton } from '@/components/buttons/IconButton';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { MissingScreen } from '@/components/layout/MissingScreen';
import { useDialog } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { useFormState } from '@/hooks/core/useFormState';
import { useRow } from '@/hooks/core/useRows';
import { priceItemFieldsSchema, type PriceItem } from '@/models/priceItem';
import { DEFAULT_UNITS, getTypeChange } from '@/rules/units';
import { createPriceItem, deletePriceItem, updatePriceItem } from '@/services/entities/priceItem';
import { createNumberTextSchema, formatNumberText } from '@/services/numberText';

import { UnitField } from './UnitField';

const priceItemFormSchema = z.extend(priceItemFieldsSchema, {
  defaultPrice: createNumberTextSchema('price'),
});

function getInitialValues(item: PriceItem | undefined): z.input<typeof priceItemFormSchema> {
  if (!item) return { name: '', type: 'material', unit: DEFAULT_UNITS.material, defaultPrice: '' };
  return { ...item, defaultPrice: formatNumberText(item.defaultPrice, 'price') };
}

export function PriceItemFormScreen({
  navigation,
  route,
}: ScreenProps<'PriceItemForm'>): ReactElement {
  const priceItemId = route.params?.priceItemId;
  const store = useLocalStore();
  const dialog = useDialog();
  const item = useRow('priceItems', priceItemId);
  const form = useFormState(getInitialValues(item), `priceItem:${priceItemId ?? 'new'}`);
  if (priceItemId && !item)
    return <MissingScreen itemName="Price item" onBack={navigation.goBack} />;

  function saveItem(): Promise<boolean> {
    return form.submitForm(priceItemFormSchema, (values, editedValues) =>
      item ? updatePriceItem(store, item.id, editedValues) : createPriceItem(store, values),
    );
  }

  async function confirmDeletion({ id, name }: PriceItem): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete this price item?',
      message: `Estimates that already use “${name}” stay as they are.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deletePriceItem(store, id);
    form.discardChanges();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={item ? 'Edit price item' : 'New price item'}
      form={form}
      onSave={saveItem}
      onClose={navigation.goBack}
      actions={
        item && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label="Delete price item"
            onPress={() => confirmDeletion(item)}
          />
        )
      }
    >
      <TextField label="Name" autoFocus={!item} {...form.bindField('name', 'defaultPrice')} />
      <FieldRow>
        <SelectField
          label="Type"
          options={LINE_TYPE_OPTIONS}
          value={form.values.type}
          onChange={(type) => form.setValues(item ? { type } : getTypeChange(form.values, type))}
        />
        <UnitField value={form.values.unit} onChange={(unit) => form.setValues({ unit })} />
      </FieldRow>
      <NumberField
        label="Default price"
        kind="price"
        hint="Before tax. A change applies to lines that you add from now on."
        {...form.bindField('defaultPrice')}
      />
    </FormScreen>
  );
}
