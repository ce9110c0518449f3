import LabeledField from '../../../shared/components/LabeledField.jsx';
import OptionGroup from '../../../shared/components/OptionGroup.jsx';

export default function OptionField({ label, help, ...groupProps }) {
  return (
    <LabeledField label={label} help={help}>
      <OptionGroup label={label} {...groupProps} />
    </LabeledField>
  );
}
