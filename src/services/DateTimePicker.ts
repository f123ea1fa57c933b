export type DateTimePickerProps = {
  /** `time` changes the hour and minute of `value`; `date` changes its day. */
  mode: 'time' | 'date';
  value: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
};
