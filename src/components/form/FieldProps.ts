import type { Control, FieldValues, Path } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
}
