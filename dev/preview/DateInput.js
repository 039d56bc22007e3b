const style = {
  font: '18px sans-serif',
  padding: 12,
  colorScheme: 'light dark',
};

export function DateInput({ mode, value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={style}
    />
  );
}
