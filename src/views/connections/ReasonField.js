import {REPORT_REASONS} from '@earshot/contract/report';
import {useController} from 'react-hook-form';
import MenuRow from '../parts/MenuRow';
import RowGroup from '../parts/RowGroup';

const ReasonField = ({form}) => {
  const {field} = useController({control: form.control, name: 'reason'});
  return (
    <RowGroup>
      {Object.entries(REPORT_REASONS).map(([reason, label]) => {
        const isChosen = field.value === reason;
        return (
          <MenuRow
            key={reason}
            role="radio"
            aria-checked={isChosen}
            icon={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
            tone={isChosen ? 'accent' : undefined}
            label={label}
            onPress={() => field.onChange(reason)}
          />
        );
      })}
    </RowGroup>
  );
};

export default ReasonField;
