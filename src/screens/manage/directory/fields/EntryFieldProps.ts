import type { ControlProps } from '../../../../components/Form/ControlProps';
import type { EntryFormValues } from '../../../../domain/entryForm';

export type EntryFieldProps = Pick<ControlProps<EntryFormValues>, 'control'>;
