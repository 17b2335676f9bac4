import { ListRow, SelectSheet, useSheet } from '../../../components';

/** A row that shows the chosen option and opens a sheet of `options`. */
export function SelectRow({ icon, title, options, value, onChange }) {
  const sheet = useSheet();
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption.label}
        onPress={sheet.open}
      />
      <SelectSheet
        {...sheet.props}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
