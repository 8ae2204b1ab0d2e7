import {REASONS_BY_KIND, REPORT_REASONS} from '@earshot/contract/report';
import {useController} from 'react-hook-form';
import Labelled from '../parts/Labelled';
import MenuRow from '../parts/MenuRow';
import RowGroup from '../parts/RowGroup';

const ReasonField = ({form, kind}) => {
  const {field, fieldState} = useController({
    control: form.control,
    name: 'reason',
  });
  return (
    <Labelled label="What is wrong?" error={fieldState.error?.message}>
      <RowGroup>
        {REASONS_BY_KIND[kind].map(reason => {
          const isChosen = field.value === reason;
          return (
            <MenuRow
              key={reason}
              role="radio"
              aria-checked={isChosen}
              icon={
                isChosen ? 'radio-button-checked' : 'radio-button-unchecked'
              }
              tone={isChosen ? 'accent' : undefined}
              label={REPORT_REASONS[reason]}
              onPress={() => field.onChange(reason)}
            />
          );
        })}
      </RowGroup>
    </Labelled>
  );
};

export default ReasonField;
