import { updateSettings } from '../../../commands/settings';
import ListGroup from '../../../components/ListGroup';
import RadioRow from '../../../components/RadioRow';
import { useCommand } from '../../../hooks/useCommand';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { getSettings } from '../../../queries/settings';

/** Radio rows for the setting `name`. An option is `{ value, label }`. */
const SettingOptions = ({ name, options }) => {
  const runCommand = useCommand();
  const settings = useLiveQuery(getSettings);

  return (
    <ListGroup>
      {options.map(({ value, label }) => (
        <RadioRow
          key={String(value)}
          label={label}
          isSelected={settings[name] === value}
          onPress={() => runCommand(updateSettings, { [name]: value })}
        />
      ))}
    </ListGroup>
  );
};

export default SettingOptions;
