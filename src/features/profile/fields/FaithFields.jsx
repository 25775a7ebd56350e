import { ChipField, MultiChipField } from '../../../components/fields/ChipField.jsx';
import { ChoiceCardField } from '../../../components/fields/ChoiceCardField.jsx';
import { OptionField } from './OptionField.jsx';
import { MAX_PRIORITY_COUNT } from '@wiama/common/limits.js';

export function FaithFields() {
  return (
    <>
      <OptionField name="practiceLevel" component={ChoiceCardField} />
      <OptionField name="prayer" component={ChipField} />
      <OptionField name="diet" component={ChipField} />
      <OptionField name="marriageTimeline" component={ChoiceCardField} />
      <OptionField name="priorities" component={MultiChipField} maxCount={MAX_PRIORITY_COUNT} />
    </>
  );
}
